import type { ReactNode } from 'react';

import { ToleranceFields } from './ToleranceFields';
import type { WatchForm } from './useWatchForm';
import { FormTextField } from '../../../ui/FormTextField';

const SINGLE_LINE_FIELDS = [
  { name: 'name', label: 'Name', placeholder: 'Required', nextName: 'maker' },
  { name: 'maker', label: 'Maker', placeholder: 'Optional', nextName: 'model' },
  { name: 'model', label: 'Model', placeholder: 'Optional', nextName: 'movement' },
  { name: 'movement', label: 'Movement', placeholder: 'Optional', nextName: 'notes' },
] as const;

interface WatchFieldsProps {
  form: WatchForm;
  shouldFocusName?: boolean;
}

export function WatchFields({ form, shouldFocusName = false }: WatchFieldsProps): ReactNode {
  return (
    <>
      {SINGLE_LINE_FIELDS.map(({ nextName, ...field }) => (
        <FormTextField
          key={field.name}
          control={form.control}
          autoFocus={shouldFocusName && field.name === 'name'}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(nextName)}
          {...field}
        />
      ))}
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
      <ToleranceFields form={form} />
    </>
  );
}
