import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../services/Haptics';

export const haptics: Haptics = {
  playImpact(strength) {
    trigger(strength === 'heavy' ? 'impactHeavy' : 'impactLight');
  },
};
