import type { IsoDateTime } from './types';

export function formatIsoDateTime(epochMs: number): IsoDateTime {
  return new Date(epochMs).toISOString();
}
