import { MS_PER_SECOND } from '../domain/timeUnits';

const DISPLAY_RESOLUTION_MS = 10;

/** Returns the uncertainty as it is displayed: rounded up, so that it remains a bound. */
export function roundUncertaintyMs(uncertaintyMs: number): number {
  return Math.ceil(uncertaintyMs / DISPLAY_RESOLUTION_MS) * DISPLAY_RESOLUTION_MS;
}

export function formatUncertainty(uncertaintyMs: number): string {
  return `±${(roundUncertaintyMs(uncertaintyMs) / MS_PER_SECOND).toFixed(2)} s`;
}
