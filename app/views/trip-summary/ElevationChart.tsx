import type {Trip} from '@tailspan/core/trips/trip';
import {useIntl} from 'react-intl';
import {LineChart} from '../../components/charts/LineChart';
import {Section} from '../../components/forms/Section';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {messages} from './messages';

interface ElevationChartProps {
  trip: Trip;
}

export const ElevationChart = ({
  trip: {elevationProfileM, distanceM},
}: ElevationChartProps) => {
  const intl = useIntl();
  const {formatDistance, formatElevation} = useUnitFormat();
  const stepM = distanceM / (elevationProfileM.length - 1);
  const range = intl.formatMessage(messages.elevationRange, {
    lowest: formatElevation(Math.min(...elevationProfileM)),
    highest: formatElevation(Math.max(...elevationProfileM)),
  });

  return (
    <Section title={intl.formatMessage(messages.elevation)} description={range}>
      <LineChart
        points={elevationProfileM.map((y, index) => ({x: index * stepM, y}))}
        formatX={formatDistance}
        formatY={formatElevation}
        accessibilityLabel={range}
      />
    </Section>
  );
};
