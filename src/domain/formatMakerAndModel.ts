import type { Watch } from './types';

/** Returns an empty string if the watch has neither. */
export function formatMakerAndModel({ maker, model }: Watch): string {
  return [maker, model].filter(part => part !== null).join(' ');
}
