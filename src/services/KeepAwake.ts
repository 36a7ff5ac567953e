export interface KeepAwake {
  /** Sets one device-wide flag: calls are not counted. */
  setEnabled(isEnabled: boolean): void;
}
