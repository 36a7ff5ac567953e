import { yupResolver } from '@hookform/resolvers/yup';
import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { ObjectSchema } from 'yup';

/** Returns a form that holds `Values` as the user types them, and submits `schema`'s `Output`. */
export function useSchemaForm<
  Values extends Record<keyof Output, unknown>,
  Output extends FieldValues,
>(schema: ObjectSchema<Output>, defaultValues: Values): UseFormReturn<Values, unknown, Output> {
  return useForm({
    defaultValues: defaultValues as DefaultValues<Values>,
    // yup types a schema by its output alone, although it casts text to numbers and nulls.
    resolver: yupResolver(schema) as unknown as Resolver<Values, unknown, Output>,
  });
}
