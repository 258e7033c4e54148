import type {Trip} from '@tailspan/core/trips/trip';
import {useIntl} from 'react-intl';
import {LineChart} from '../../components/charts/LineChart';
import {Section} from '../../components/forms/Section';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {messages} from './messages';

/** Keeps a flat trip from looking hilly. */
const MIN_CHART_RANGE_M = 20;

interface ElevationChartProps {
  trip: Trip;
}

export const ElevationChart = ({
  trip: {elevationProfileM, distanceM},
}: ElevationChartProps) => {
  const intl = useIntl();
  const {formatDistance, formatElevation} = useUnitFormat();
  const stepM = distanceM / (elevationProfileM.length - 1);
  const lowestM = Math.min(...elevationProfileM);
  const highestM = Math.max(...elevationProfileM);
  const marginM = Math.max(0, MIN_CHART_RANGE_M - (highestM - lowestM)) / 2;
  const range = intl.formatMessage(messages.elevationRange, {
    lowest: formatElevation(lowestM),
    highest: formatElevation(highestM),
  });

  return (
    <Section title={intl.formatMessage(messages.elevation)} description={range}>
      <LineChart
        points={elevationProfileM.map((y, index) => ({x: index * stepM, y}))}
        yRange={{min: lowestM - marginM, max: highestM + marginM}}
        formatX={formatDistance}
        formatY={formatElevation}
        accessibilityLabel={range}
      />
    </Section>
  );
};
