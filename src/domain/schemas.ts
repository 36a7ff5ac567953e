import { type InferType, number, type NumberSchema, object, ref, string } from 'yup';

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OFFSET_SEC,
  MAX_RATE_LIMIT_SEC_PER_DAY,
} from './limits';
import { createNumberField, createOptionalTextField } from './schemaFields';
import { POSITIONS } from './types';

const MIN_SERVICE_THRESHOLD = 5;

const nameField = createOptionalTextField(MAX_NAME_LENGTH);
const noteField = createOptionalTextField(MAX_NOTE_LENGTH);

const TOLERANCE_RANGE_MESSAGE = `Enter a number from −${MAX_RATE_LIMIT_SEC_PER_DAY} to ${MAX_RATE_LIMIT_SEC_PER_DAY}`;

/** A tolerance has both limits or neither. */
function createToleranceLimitField(otherLimitName: string): NumberSchema<number | null> {
  return createNumberField()
    .min(-MAX_RATE_LIMIT_SEC_PER_DAY, TOLERANCE_RANGE_MESSAGE)
    .max(MAX_RATE_LIMIT_SEC_PER_DAY, TOLERANCE_RANGE_MESSAGE)
    .test(
      'has-both-limits',
      'Enter both limits, or neither',
      (limit, context) => limit !== null || context.resolve(ref(otherLimitName)) === null,
    );
}

function createThresholdField(minimum: number): NumberSchema<number> {
  const message = `Enter a whole number from ${minimum} to ${MAX_RATE_LIMIT_SEC_PER_DAY}`;
  return createNumberField()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(minimum, message)
    .max(MAX_RATE_LIMIT_SEC_PER_DAY, message);
}

export const watchFormSchema = object({
  name: nameField.required('Enter a name'),
  maker: nameField,
  model: nameField,
  movement: nameField,
  notes: noteField,
  minSecPerDay: createToleranceLimitField('maxSecPerDay'),
  maxSecPerDay: createToleranceLimitField('minSecPerDay').test(
    'is-above-minimum',
    'Enter a number above the minimum',
    (maximum, context) => {
      const minimum = context.resolve(ref<number | null>('minSecPerDay'));
      return !(maximum !== null && minimum !== null && maximum <= minimum);
    },
  ),
});

export type WatchFormOutput = InferType<typeof watchFormSchema>;

export const runFormSchema = object({ label: nameField });

export const measurementFormSchema = object({
  position: string().oneOf(POSITIONS).required(),
  note: noteField,
});

export const offsetSecSchema = number().required().min(-MAX_OFFSET_SEC).max(MAX_OFFSET_SEC);

export const thresholdsSchema = object({
  goodThreshold: createThresholdField(1),
  fairThreshold: createThresholdField(1).test(
    'is-at-least-good',
    "Fair can't be lower than good",
    (fair, context) => !(fair < context.resolve(ref<number>('goodThreshold'))),
  ),
  serviceThreshold: createThresholdField(MIN_SERVICE_THRESHOLD),
});
