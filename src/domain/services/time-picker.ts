/**
 * The picker is mounted below its row while it is open. A dialog picker calls onClose when it is
 * confirmed or dismissed; an inline picker calls only onChange.
 */
export type TimePickerProps = {
  /** "HH:mm". */
  timeOfDay: string;
  is24HourClock: boolean;
  accentColor: string;
  onChange(timeOfDay: string): void;
  onClose(): void;
};
