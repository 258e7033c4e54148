import type {Trip} from '@tailspan/core/trips/trip';
import {convertElevation} from '@tailspan/core/units/quantities';
import {useIntl} from 'react-intl';
import {LineChart} from '../../components/charts/LineChart';
import {Section} from '../../components/forms/Section';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {useUnitSystem} from '../../helpers/useUnitSystem';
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
  // Plotting in the displayed unit puts the axis ticks on round numbers.
  const unitsPerMeter = convertElevation(1000, useUnitSystem()).value / 1000;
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
        points={elevationProfileM.map((altM, index) => ({
          x: index * stepM,
          y: altM * unitsPerMeter,
        }))}
        yRange={{
          min: (lowestM - marginM) * unitsPerMeter,
          max: (highestM + marginM) * unitsPerMeter,
        }}
        formatX={formatDistance}
        formatY={y => formatElevation(y / unitsPerMeter)}
        accessibilityLabel={range}
      />
    </Section>
  );
};
