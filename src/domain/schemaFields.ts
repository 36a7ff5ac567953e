import { number, type NumberSchema, string, type StringSchema } from 'yup';

/** Trims the text, and casts an empty one to null. */
export function createOptionalTextField(maxLength: number): StringSchema<string | null> {
  return string()
    .trim()
    .transform((text: string | null) => (text === '' ? null : text))
    .max(maxLength, `Use at most ${maxLength} characters`)
    .defined()
    .nullable();
}

/** Accepts a decimal comma and a typographic minus, and casts an empty text to null. */
export function createNumberField(): NumberSchema<number | null> {
  return number()
    .transform((value: number, input: unknown) => {
      if (typeof input !== 'string') {
        return value;
      }
      return input.trim() === '' ? null : Number(input.replace(',', '.').replace(/[−–]/, '-'));
    })
    .typeError('Enter a number')
    .defined()
    .nullable();
}
