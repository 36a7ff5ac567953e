import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import { TOLERANCE_PRESETS } from './tolerancePresets';
import type { WatchForm } from './useWatchForm';
import { Card } from '../../../ui/Card';
import { ChipGroup } from '../../../ui/ChipGroup';
import { FormTextField } from '../../../ui/FormTextField';
import type { SelectionOption } from '../../../ui/SelectionProps';
import { Text } from '../../../ui/Text';

interface LimitTexts {
  minimum: string;
  maximum: string;
}

const PRESET_OPTIONS: SelectionOption<LimitTexts>[] = [
  { title: 'None', value: { minimum: '', maximum: '' } },
  ...TOLERANCE_PRESETS.map(({ name, minSecPerDay, maxSecPerDay }) => ({
    title: name,
    value: { minimum: String(minSecPerDay), maximum: String(maxSecPerDay) },
  })),
];

/** iOS's numeric keypad has no minus key. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function ToleranceFields({
  form: { control, setValue, clearErrors },
}: {
  form: WatchForm;
}): ReactNode {
  const [minimum, maximum] = useWatch({ control, name: ['minSecPerDay', 'maxSecPerDay'] });
  const selectedOption = PRESET_OPTIONS.find(
    ({ value }) => value.minimum === minimum && value.maximum === maximum,
  );

  function applyPreset(limits: LimitTexts): void {
    setValue('minSecPerDay', limits.minimum, { shouldDirty: true });
    setValue('maxSecPerDay', limits.maximum, { shouldDirty: true });
    clearErrors(['minSecPerDay', 'maxSecPerDay']);
  }

  return (
    <Card>
      <Text role="heading" variant="headline">
        Tolerance
      </Text>
      <Text variant="caption" color="textMuted">
        The daily rate that the maker allows. Pick a preset, or enter your own range.
      </Text>
      <ChipGroup
        accessibilityLabel="Tolerance preset"
        options={PRESET_OPTIONS}
        value={selectedOption?.value}
        onChange={applyPreset}
      />
      <FormTextField
        control={control}
        name="minSecPerDay"
        dependentName="maxSecPerDay"
        label="Minimum (s/d)"
        keyboardType={SIGNED_NUMBER_KEYBOARD}
      />
      <FormTextField
        control={control}
        name="maxSecPerDay"
        dependentName="minSecPerDay"
        label="Maximum (s/d)"
        keyboardType={SIGNED_NUMBER_KEYBOARD}
      />
    </Card>
  );
}
