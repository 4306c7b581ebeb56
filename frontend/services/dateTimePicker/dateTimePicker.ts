export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** The IANA zone in which the picker shows `value`. Defaults to the phone's. */
  timeZone?: string;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called by a picker that is a dialog. An inline picker stays until it is unmounted. */
  onClose: () => void;
}
