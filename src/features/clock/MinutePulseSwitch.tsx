import type { ReactNode } from 'react';

import { MinutePulse } from './MinutePulse';
import { useSettings } from '../../queries/useSettings';
import { useUpdateSettings } from '../../queries/useUpdateSettings';
import { Card } from '../../ui/Card';
import { SaveError } from '../../ui/SaveError';
import { SwitchRow } from '../../ui/SwitchRow';

export function MinutePulseSwitch(): ReactNode {
  const { isMinutePulseEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Card>
      <SwitchRow
        title="Pulse before each minute"
        description="Five light pulses, then a strong one on the minute"
        value={isMinutePulseEnabled}
        onChange={isEnabled => updateSettings.mutate({ isMinutePulseEnabled: isEnabled })}
      />
      {isMinutePulseEnabled && <MinutePulse />}
      {updateSettings.isError && <SaveError />}
    </Card>
  );
}
