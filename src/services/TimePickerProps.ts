export interface TimePickerProps {
  /** The selected time, in minutes after midnight. */
  minuteOfDay: number;
  use24h: boolean;
  onChange: (minuteOfDay: number) => void;
  /** Called when a picker that is a dialog, as on Android, has closed and should be unmounted. */
  onClose: () => void;
}
