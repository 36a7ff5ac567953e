import { getSyncLevel, type ReferenceTimeEstimate, type SyncLevel } from './computeReferenceTime';
import { formatUncertainty } from './formatUncertainty';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../domain/timeUnits';

export interface SyncDescription {
  text: string;
  /** Null unless the latest finished sync failed. */
  failureText: string | null;
  level: SyncLevel;
}

export function describeSyncStatus(
  reference: ReferenceTimeEstimate,
  hasFailed: boolean,
): SyncDescription {
  if (reference.syncState === 'unsynced') {
    return {
      text: 'Unsynced – device clock',
      failureText: hasFailed ? "Couldn't reach time server – using device clock" : null,
      level: 'unsynced',
    };
  }
  const age = formatAge(reference.syncAgeMs);
  return {
    text: `Synced ${formatUncertainty(reference.uncertaintyMs)}, ${age}`,
    failureText: hasFailed ? `Couldn't reach time server – using the sync from ${age}` : null,
    level: getSyncLevel(reference),
  };
}

function formatAge(ageMs: number): string {
  if (ageMs < MS_PER_MINUTE) {
    return 'just now';
  }
  if (ageMs < MS_PER_HOUR) {
    return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  }
  return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
}
