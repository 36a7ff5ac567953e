import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ClockDial } from './ClockDial';
import { MinutePulseSwitch } from './MinutePulseSwitch';
import { useSyncStatus } from '../../time/useSyncStatus';
import { ButtonRow } from '../../ui/ButtonRow';
import type { RootNavigation } from '../../ui/routes';
import { SyncStatus } from '../../ui/SyncStatus';
import { SPACING } from '../../ui/theme';

export function ClockScreen(): ReactNode {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ClockDial />
        <SyncStatus hasSyncButton />
        <MinutePulseSwitch />
      </ScrollView>
      <ClockActions />
    </>
  );
}

function ClockActions(): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { isSyncing, startSync } = useSyncStatus(false);
  return (
    <ButtonRow
      secondary={{
        title: isSyncing ? 'Syncing…' : 'Sync',
        isDisabled: isSyncing,
        onPress: startSync,
      }}
      primary={{ title: 'Set a watch', onPress: () => navigation.navigate('SetWatch') }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
