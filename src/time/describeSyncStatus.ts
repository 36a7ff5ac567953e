import { getSyncLevel, type ReferenceTime, type SyncLevel } from './computeReferenceTime';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../domain/timeUnits';

const DISPLAY_RESOLUTION_MS = 10;

export interface SyncDescription {
  text: string;
  /** Null unless the latest finished sync failed. */
  failureText: string | null;
  level: SyncLevel;
}

export function describeSyncStatus(reference: ReferenceTime, hasFailed: boolean): SyncDescription {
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

/** Returns the uncertainty as it is displayed: rounded up, so that it remains a bound. */
export function roundUncertaintyMs(uncertaintyMs: number): number {
  return Math.ceil(uncertaintyMs / DISPLAY_RESOLUTION_MS) * DISPLAY_RESOLUTION_MS;
}

export function formatUncertainty(uncertaintyMs: number): string {
  return `±${(roundUncertaintyMs(uncertaintyMs) / MS_PER_SECOND).toFixed(2)} s`;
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
