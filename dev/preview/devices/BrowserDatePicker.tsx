import {format, isValid, max, min, parse} from 'date-fns';
import {useState, type ChangeEvent} from 'react';
import type {DatePickerProps} from '../../../app/device/datePicker';

const INPUT_FORMATS = {
  date: {type: 'date', pattern: 'yyyy-MM-dd'},
  datetime: {type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm"},
};

export const BrowserDatePicker = ({
  value,
  mode,
  minimumDate,
  maximumDate,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DatePickerProps) => {
  const {type, pattern} = INPUT_FORMATS[mode];
  // Half-typed text stays in the input until it loses focus.
  const [draftText, setDraftText] = useState<string | null>(null);

  const changeDate = ({target}: ChangeEvent<HTMLInputElement>) => {
    setDraftText(target.value);
    const date = parse(target.value, pattern, value);
    if (isValid(date)) {
      const lowerBounded = max([date, minimumDate ?? date]);
      onChange(min([lowerBounded, maximumDate ?? lowerBounded]));
    }
  };

  return (
    <input
      className="date-picker"
      style={{colorScheme}}
      type={type}
      aria-label={accessibilityLabel}
      value={draftText ?? format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={changeDate}
      onBlur={() => setDraftText(null)}
    />
  );
};
