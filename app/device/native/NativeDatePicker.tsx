import DatePicker from 'react-native-date-picker';
import type {DatePickerProps} from '../datePicker';

export const NativeDatePicker = ({
  value,
  colorScheme,
  onChange,
  ...pickerProps
}: DatePickerProps) => (
  <DatePicker
    {...pickerProps}
    date={value}
    theme={colorScheme}
    onDateChange={onChange}
  />
);
