import { Appearance } from 'react-native';

import type { ColorSchemeSource } from '../services/ColorSchemeSource';

export const colorScheme: ColorSchemeSource = {
  getColorScheme() {
    return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
  },

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },

  subscribe(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
};
