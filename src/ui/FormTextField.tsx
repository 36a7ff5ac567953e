import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  useFormState,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Another field whose validity depends on this one. */
  dependentName?: FieldPathByValue<Values, string>;
}

/** A TextField bound to a form. A failed submission focuses the first invalid one. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { isSubmitted } = useFormState({ control });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: isSubmitted ? dependentName : undefined } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
      {...props}
    />
  );
}
