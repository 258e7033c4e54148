import type {TripTotals} from '@tailspan/core/trips/trip';
import {useIntl} from 'react-intl';
import {Figure, FigureGrid} from '../../components/Figure';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {formatDuration} from './formatDuration';
import {messages} from './messages';

interface TripFiguresProps {
  totals: TripTotals;
  durationMs: number;
  catchCount: number;
}

export const TripFigures = ({
  totals,
  durationMs,
  catchCount,
}: TripFiguresProps) => {
  const intl = useIntl();
  const {formatDistance, formatElevation} = useUnitFormat();
  return (
    <FigureGrid>
      <Figure
        label={intl.formatMessage(messages.distance)}
        value={formatDistance(totals.distanceM)}
        testID="trip-distance"
      />
      <Figure
        label={intl.formatMessage(messages.duration)}
        value={formatDuration(durationMs)}
        testID="trip-duration"
      />
      <Figure
        label={intl.formatMessage(messages.elevationGain)}
        value={formatElevation(totals.elevationGainM)}
        testID="trip-elevation-gain"
      />
      <Figure
        label={intl.formatMessage(messages.catches)}
        value={intl.formatNumber(catchCount)}
        testID="trip-catch-count"
      />
    </FigureGrid>
  );
};
