/** The picker is open while it is mounted. Values are wall-clock text, so no time zone or calendar applies. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A Gregorian `YYYY-MM-DD` in date mode; `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
