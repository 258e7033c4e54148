import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {DateInput} from '../../components/forms/DateInput';
import {Section} from '../../components/forms/Section';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectJournalFilter, setDayRange} from '../../store/journalFilter';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  field: {flex: 1},
});

const formatDay = (date: Date) => formatISO(date, {representation: 'date'});

export const DayRangeFilter = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const {fromDay, toDay} = useAppSelector(selectJournalFilter);
  const fromDate = fromDay ? parseISO(fromDay) : undefined;
  const toDate = toDay ? parseISO(toDay) : undefined;
  const placeholder = intl.formatMessage(messages.anyDay);

  return (
    <Section title={intl.formatMessage(messages.dates)}>
      <View style={styles.row}>
        <View style={styles.field}>
          <DateInput
            mode="date"
            label={intl.formatMessage(messages.fromDay)}
            placeholder={placeholder}
            value={fromDate ?? null}
            maximumDate={toDate}
            onChange={date =>
              dispatch(setDayRange({fromDay: formatDay(date), toDay}))
            }
            onClear={() => dispatch(setDayRange({toDay}))}
          />
        </View>
        <View style={styles.field}>
          <DateInput
            mode="date"
            label={intl.formatMessage(messages.toDay)}
            placeholder={placeholder}
            value={toDate ?? null}
            minimumDate={fromDate}
            onChange={date =>
              dispatch(setDayRange({fromDay, toDay: formatDay(date)}))
            }
            onClear={() => dispatch(setDayRange({fromDay}))}
          />
        </View>
      </View>
    </Section>
  );
};
