import {useIntl} from 'react-intl';
import {BarChart} from '../../components/charts/BarChart';
import {Figure, FigureGrid} from '../../components/Figure';
import {Section} from '../../components/forms/Section';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useStatistics} from '../../session/queryHooks';
import {messages} from './messages';
import {PersonalBests} from './PersonalBests';

/** Month and hour labels are formatted from dates in an arbitrary year. */
const LABEL_YEAR = 2001;

const getPeakIndex = (counts: number[]) => counts.indexOf(Math.max(...counts));

export const Statistics = () => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const {data: statistics, error, retry} = useStatistics();

  if (error) {
    return <ErrorState message={formatError(error)} onRetry={retry} />;
  }
  if (!statistics) {
    return <LoadingState />;
  }
  if (statistics.catchCount === 0) {
    return (
      <EmptyState
        icon="bar-chart"
        title={intl.formatMessage(messages.emptyTitle)}
        message={intl.formatMessage(messages.emptyMessage)}
      />
    );
  }

  const {catchCount, speciesBests, countsByMonth, countsByHour} = statistics;
  const formatMonth = (monthIndex: number, month: 'short' | 'long') =>
    intl.formatDate(Date.UTC(LABEL_YEAR, monthIndex), {month, timeZone: 'UTC'});
  const formatHour = (hour: number, minute?: '2-digit') =>
    intl.formatDate(Date.UTC(LABEL_YEAR, 0, 1, hour), {
      hour: 'numeric',
      minute,
      timeZone: 'UTC',
    });
  const monthBars = countsByMonth.map((count, monthIndex) => ({
    count,
    label: formatMonth(monthIndex, 'short'),
  }));
  const hourBars = countsByHour.map((count, hour) => ({
    count,
    label: formatHour(hour),
  }));

  return (
    <Screen>
      <FigureGrid>
        <Figure
          label={intl.formatMessage(messages.catchCount)}
          value={intl.formatNumber(catchCount)}
          testID="catch-count"
        />
        <Figure
          label={intl.formatMessage(messages.species)}
          value={intl.formatNumber(speciesBests.length)}
        />
        <Figure
          label={intl.formatMessage(messages.bestMonth)}
          value={formatMonth(getPeakIndex(countsByMonth), 'long')}
        />
        <Figure
          label={intl.formatMessage(messages.bestHour)}
          value={formatHour(getPeakIndex(countsByHour), '2-digit')}
        />
      </FigureGrid>
      {speciesBests.length > 0 && <PersonalBests bests={speciesBests} />}
      <Section title={intl.formatMessage(messages.byMonth)}>
        <BarChart bars={monthBars} />
      </Section>
      <Section title={intl.formatMessage(messages.byHour)}>
        <BarChart bars={hourBars} />
      </Section>
    </Screen>
  );
};
