import type { HostInstance } from 'react-native';

/** VoiceOver or TalkBack. Calls have no effect while it is off. */
export interface ScreenReader {
  /** Speaks `text` after whatever is being spoken. */
  announceText(text: string): void;
  moveFocus(view: HostInstance): void;
}
