export interface Haptics {
  playTapFeedback(): void;
  /** Plays a time signal that the user has asked for, so it ignores silent mode. */
  playPulse(strength: 'light' | 'heavy'): void;
}
