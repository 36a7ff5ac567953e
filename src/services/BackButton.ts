/** Android's back button and back gesture. */
export interface BackButton {
  /** Calls `listener` on each press, in place of navigation. Returns the unsubscribe function. */
  intercept(listener: () => void): () => void;
}
