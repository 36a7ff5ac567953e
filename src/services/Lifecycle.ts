export interface Lifecycle {
  isForeground: () => boolean;
  /** Calls `listener` when `isForeground()` may have changed. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
