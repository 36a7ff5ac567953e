import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../services/ScreenReader';

export const screenReader: ScreenReader = {
  announceText: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveFocus: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
