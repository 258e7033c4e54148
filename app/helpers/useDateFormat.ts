import {addMinutes} from 'date-fns/addMinutes';
import {useMemo} from 'react';
import {useIntl, type FormatDateOptions, type IntlShape} from 'react-intl';

type Instant = Date | string | number;

const DATE_OPTIONS: FormatDateOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
};
const TIME_OPTIONS: FormatDateOptions = {hour: 'numeric', minute: '2-digit'};

const createFormatter =
  (intl: IntlShape, options: FormatDateOptions) =>
  (instant: Instant, utcOffsetMinutes?: number): string =>
    utcOffsetMinutes === undefined
      ? intl.formatDate(instant, options)
      : intl.formatDate(addMinutes(instant, utcOffsetMinutes), {
          ...options,
          timeZone: 'UTC',
        });

/** Each formatter uses utcOffsetMinutes when given, and otherwise the phone's time zone. */
export const useDateFormat = () => {
  const intl = useIntl();
  return useMemo(
    () => ({
      formatDate: createFormatter(intl, DATE_OPTIONS),
      formatTime: createFormatter(intl, TIME_OPTIONS),
      formatDateTime: createFormatter(intl, {...DATE_OPTIONS, ...TIME_OPTIONS}),
    }),
    [intl],
  );
};
