export interface Haptics {
  playImpact(strength: 'light' | 'heavy'): void;
}
