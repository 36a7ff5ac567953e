import { BackHandler } from 'react-native';

import type { BackButton } from '../services/BackButton';

export const backButton: BackButton = {
  intercept(listener) {
    // BackHandler calls the newest listener first, and stops at the first that returns true.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
