export interface TimePickerProps {
  /** Spoken, not shown. */
  label: string;
  /** HH:mm */
  time: string;
  onChange: (time: string) => void;
}
