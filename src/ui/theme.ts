import { createTheme } from '@rneui/themed';

export interface Palette {
  background: string;
  surface: string;
  text: string;
  textMuted: string;
  border: string;
  accent: string;
  onAccent: string;
  success: string;
  warning: string;
  error: string;
  /** The backgrounds of tags. */
  successSurface: string;
  warningSurface: string;
  errorSurface: string;
  /** Dims the screen beneath a dialog or a sheet. */
  scrim: string;
}

declare module '@rneui/themed' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface Colors extends Readonly<Palette> {}
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    background: '#F5F4F0',
    surface: '#FFFFFF',
    text: '#16191F',
    textMuted: '#5C636E',
    border: '#E1DFD8',
    accent: '#1F4FB8',
    onAccent: '#FFFFFF',
    success: '#1B7046',
    warning: '#8A5A00',
    error: '#B3261E',
    successSurface: '#DFECE5',
    warningSurface: '#F0E8D9',
    errorSurface: '#F6E2E0',
    scrim: '#00000073',
  },
  dark: {
    background: '#0E1116',
    surface: '#191E26',
    text: '#EEF0F3',
    textMuted: '#9AA3B0',
    border: '#2A313C',
    accent: '#8AB0FF',
    onAccent: '#0B1B3D',
    success: '#62D29A',
    warning: '#F0BD5B',
    error: '#FF8F86',
    successSurface: '#233736',
    warningSurface: '#37342D',
    errorSurface: '#392E33',
    scrim: '#00000099',
  },
};

export const THEMES = {
  light: createTheme({
    mode: 'light',
    lightColors: { ...PALETTES.light, primary: PALETTES.light.accent },
  }),
  dark: createTheme({
    mode: 'dark',
    darkColors: { ...PALETTES.dark, primary: PALETTES.dark.accent },
  }),
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { control: 14, card: 16, chip: 22, sheet: 28 } as const;

export const MIN_TOUCH_SIZE = 44;

export const TYPOGRAPHY = {
  display: { fontSize: 44, fontWeight: '700' },
  figure: { fontSize: 24, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 16, fontWeight: '400' },
  label: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 13, fontWeight: '400' },
  tag: { fontSize: 12, fontWeight: '600' },
} as const;

/** Headers and tabs grow less than content with the system's text size, as the system's own do. */
export const MAX_BAR_FONT_SCALE = 1.3;
