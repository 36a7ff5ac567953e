import { type ReactNode, useState } from 'react';

import { DataCard } from './DataCard';
import { ReminderCard } from './ReminderCard';
import { useDeleteAllData } from '../../queries/useDeleteAllData';
import { useSettings } from '../../queries/useSettings';
import { useUpdateSettings } from '../../queries/useUpdateSettings';
import { Card } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { RootScreenProps } from '../../ui/routes';
import { SaveError } from '../../ui/SaveError';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { ValueRow } from '../../ui/ValueRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const settings = useSettings();
  const { mutate: updateSettings, isError: hasSaveFailed } = useUpdateSettings();
  const deleteAllData = useDeleteAllData();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const deletionDialog = isConfirmingDeletion && (
    <ConfirmDialog
      title="Delete all data?"
      message="Every watch, measurement and setting is deleted from this phone. This can't be undone, so export first if you want a copy."
      action={{
        title: 'Delete everything',
        variant: 'destructive',
        onPress: () => deleteAllData.mutate(undefined, { onSuccess: () => navigation.popToTop() }),
      }}
      mutation={deleteAllData}
      onCancel={() => setIsConfirmingDeletion(false)}
    />
  );

  return (
    <Screen dialog={deletionDialog}>
      <ScreenHeader title="Settings" backTitle="Close" />
      {hasSaveFailed && <SaveError />}
      <ScrollContent>
        <Card title="Appearance">
          <SegmentedControl
            accessibilityLabel="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={appearance => updateSettings({ appearance })}
          />
        </Card>
        <Card title="Time">
          <SwitchRow
            title="24-hour clock"
            value={settings.use24h}
            onChange={use24h => updateSettings({ use24h })}
          />
          <SwitchRow
            title="Auto-sync on open"
            value={settings.autoSync}
            onChange={autoSync => updateSettings({ autoSync })}
          />
        </Card>
        <Card title="Status tags">
          <ValueRow
            title="Thresholds"
            value={`±${settings.goodThreshold}, ±${settings.fairThreshold}, ±${settings.serviceThreshold} s/d`}
            onPress={() => navigation.navigate('Thresholds')}
          />
        </Card>
        <ReminderCard onChange={updateSettings} />
        <DataCard onDeleteAll={() => setIsConfirmingDeletion(true)} />
      </ScrollContent>
    </Screen>
  );
}
