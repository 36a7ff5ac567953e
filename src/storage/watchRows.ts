import type { Watch } from '../domain/types';

export interface WatchRow extends Omit<Watch, 'tolerance' | 'archived'> {
  toleranceMinSecPerDay: number | null;
  toleranceMaxSecPerDay: number | null;
  archived: number;
}

export function encodeWatch({ tolerance, archived, ...fields }: Watch): WatchRow {
  return {
    ...fields,
    toleranceMinSecPerDay: tolerance?.minSecPerDay ?? null,
    toleranceMaxSecPerDay: tolerance?.maxSecPerDay ?? null,
    archived: Number(archived),
  };
}

export function decodeWatch({
  toleranceMinSecPerDay: minSecPerDay,
  toleranceMaxSecPerDay: maxSecPerDay,
  archived,
  ...fields
}: WatchRow): Watch {
  return {
    ...fields,
    tolerance:
      minSecPerDay === null || maxSecPerDay === null ? null : { minSecPerDay, maxSecPerDay },
    archived: Boolean(archived),
  };
}
