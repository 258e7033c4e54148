/** An inline picker in the phone's time zone. Render it inside the app's own dialog. */
export interface DatePickerProps {
  value: Date;
  mode: 'date' | 'datetime';
  minimumDate?: Date;
  maximumDate?: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (value: Date) => void;
}
