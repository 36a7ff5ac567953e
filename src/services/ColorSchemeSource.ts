import type { Appearance } from '../domain/types';

export type ColorScheme = 'light' | 'dark';

export interface ColorSchemeSource {
  /** Returns the scheme in effect: the system's, unless `setAppearance` has overridden it. */
  getColorScheme: () => ColorScheme;
  /** Applies `appearance` to native views too: the keyboard, pickers and the share sheet. */
  setAppearance: (appearance: Appearance) => void;
  /** Calls `listener` when the scheme may have changed. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
