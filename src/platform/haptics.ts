import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../services/Haptics';

/** `impactLight` is too faint on Android: a tick at 30% strength. */
const PULSE_EFFECTS = { light: 'impactMedium', heavy: 'impactHeavy' } as const;

export const haptics: Haptics = {
  playTapFeedback: () => trigger('impactHeavy'),
  playPulse: strength => trigger(PULSE_EFFECTS[strength], { ignoreAndroidSystemSettings: true }),
};
