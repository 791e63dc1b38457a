/** Every day is a `YYYY-MM-DD` string. */
export type DayPickerProps = {
  /** The accessible name. The field around the picker shows the visible label. */
  label: string;
  value: string | null;
  min?: string;
  max?: string;
  onChange: (day: string | null) => void;
  /** The button's text on a phone: the formatted day, or a prompt while there is none. */
  display: string;
  invalid?: boolean;
  /** Adds a button with this text that empties the value. */
  clearLabel?: string;
};
