import { AppState } from 'react-native';

import type { Lifecycle } from '../services/Lifecycle';

export const lifecycle: Lifecycle = {
  isForeground() {
    // On iOS the app is still visible while `inactive`, as it is under a system prompt.
    return AppState.currentState !== 'background';
  },

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
