import type { Tolerance } from '../../../domain/types';

interface TolerancePreset extends Tolerance {
  name: string;
}

/**
 * The COSC and the Seiko 4R and 6R figures are the ones that COSC and Seiko publish; the others come
 * from secondary sources. Sources conflict on the ETA and Sellita grades, so they have no preset.
 */
export const TOLERANCE_PRESETS: readonly TolerancePreset[] = [
  { name: 'COSC chronometer', minSecPerDay: -4, maxSecPerDay: 6 },
  { name: 'COSC, movement up to 20 mm', minSecPerDay: -5, maxSecPerDay: 8 },
  { name: 'METAS Master Chronometer', minSecPerDay: 0, maxSecPerDay: 5 },
  { name: 'Rolex Superlative Chronometer', minSecPerDay: -2, maxSecPerDay: 2 },
  { name: 'Grand Seiko, worn', minSecPerDay: -1, maxSecPerDay: 10 },
  { name: 'Seiko 4R', minSecPerDay: -35, maxSecPerDay: 45 },
  { name: 'Seiko 6R', minSecPerDay: -15, maxSecPerDay: 25 },
  { name: 'Miyota 9015', minSecPerDay: -10, maxSecPerDay: 30 },
  { name: 'Seiko NH35, Miyota 8215', minSecPerDay: -20, maxSecPerDay: 40 },
];
