import { hex as computeContrast } from 'wcag-contrast';

import { PALETTES } from './theme';

const TEXT_COLORS = ['text', 'textMuted', 'accent', 'success', 'warning', 'error'] as const;

const COLOR_PAIRS = [
  ...TEXT_COLORS.map(color => [color, 'background'] as const),
  ...TEXT_COLORS.map(color => [color, 'surface'] as const),
  ['text', 'border'],
  ['onAccent', 'accent'],
  ['success', 'successSurface'],
  ['warning', 'warningSurface'],
  ['error', 'errorSurface'],
] as const;

describe.each(Object.entries(PALETTES))('in the %s palette', (_, palette) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of 4.5 or more', (foreground, background) => {
    expect(computeContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
