import type { UseFormReturn } from 'react-hook-form';

import { type WatchFormOutput, watchFormSchema } from '../../../domain/schemas';
import type { WatchDetails } from '../../../domain/types';
import { useSchemaForm } from '../../../ui/useSchemaForm';

export type WatchForm = UseFormReturn<
  Record<keyof WatchFormOutput, string>,
  unknown,
  WatchFormOutput
>;

export function useWatchForm(details?: WatchDetails): WatchForm {
  return useSchemaForm(watchFormSchema, {
    name: details?.name ?? '',
    maker: details?.maker ?? '',
    model: details?.model ?? '',
    movement: details?.movement ?? '',
    notes: details?.notes ?? '',
    minSecPerDay: String(details?.tolerance?.minSecPerDay ?? ''),
    maxSecPerDay: String(details?.tolerance?.maxSecPerDay ?? ''),
  });
}

export function convertToWatchDetails({
  minSecPerDay,
  maxSecPerDay,
  ...texts
}: WatchFormOutput): WatchDetails {
  const hasTolerance = minSecPerDay !== null && maxSecPerDay !== null;
  return { ...texts, tolerance: hasTolerance ? { minSecPerDay, maxSecPerDay } : null };
}
