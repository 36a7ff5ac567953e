import type { ReactNode } from 'react';

import { thresholdsSchema } from '../../domain/schemas';
import { useSettings } from '../../queries/useSettings';
import { useUpdateSettings } from '../../queries/useUpdateSettings';
import { FormScreen } from '../../ui/FormScreen';
import { FormTextField } from '../../ui/FormTextField';
import { Text } from '../../ui/Text';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { useSchemaForm } from '../../ui/useSchemaForm';

const FIELDS = [
  { name: 'goodThreshold', label: 'Good threshold (s/d)', dependentName: 'fairThreshold' },
  { name: 'fairThreshold', label: 'Fair threshold (s/d)' },
  { name: 'serviceThreshold', label: 'Service threshold (s/d)' },
] as const;

export function ThresholdsScreen(): ReactNode {
  const { goodThreshold, fairThreshold, serviceThreshold } = useSettings();
  const form = useSchemaForm(thresholdsSchema, {
    goodThreshold: String(goodThreshold),
    fairThreshold: String(fairThreshold),
    serviceThreshold: String(serviceThreshold),
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const updateSettings = useUpdateSettings();

  const saveThresholds = form.handleSubmit(thresholds =>
    updateSettings.mutate(thresholds, { onSuccess: () => leaveGuard.leaveScreen() }),
  );

  return (
    <FormScreen
      title="Thresholds"
      onSave={saveThresholds}
      saveStatus={updateSettings.status}
      dialog={leaveGuard.dialog}
    >
      <Text color="textMuted">
        A watch is tagged with the lowest threshold that its rate is within. Beyond the service
        threshold, the tag is “Consider service”.
      </Text>
      {FIELDS.map(field => (
        <FormTextField
          key={field.name}
          control={form.control}
          keyboardType="number-pad"
          {...field}
        />
      ))}
    </FormScreen>
  );
}
