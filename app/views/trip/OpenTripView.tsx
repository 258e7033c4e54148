import {getDurationMs} from '@tailspan/core/trips/openTrip';
import {splitSegments} from '@tailspan/core/trips/route';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip, type ChipProps} from '../../components/Chip';
import {Screen} from '../../components/Screen';
import {PAGE_MARGIN} from '../../helpers/theme';
import type {LiveTrip} from '../../tracking/tripTracker';
import {MAP_CONTROL_MARGIN} from '../map/MapFrame';
import {messages} from './messages';
import {RecordingBanner} from './RecordingBanner';
import {getRecordingStatus, type RecordingStatus} from './recordingStatus';
import {TripControls} from './TripControls';
import {TripFigures} from './TripFigures';
import {TripMap} from './TripMap';
import {useTripCatches} from './useTripCatches';

const STATUS_CHIPS: Record<RecordingStatus, Omit<ChipProps, 'label'>> = {
  recording: {tone: 'verified', icon: 'aim'},
  paused: {tone: 'figure', icon: 'pause'},
  searching: {tone: 'progress', icon: 'search'},
  weakSignal: {tone: 'progress', icon: 'warning'},
  noLocation: {tone: 'figure', icon: 'stop'},
};

const styles = StyleSheet.create({
  map: {flexGrow: 1, minHeight: 132},
  status: {
    position: 'absolute',
    top: MAP_CONTROL_MARGIN,
    left: MAP_CONTROL_MARGIN,
  },
  figures: {paddingHorizontal: PAGE_MARGIN, paddingVertical: 12},
});

interface OpenTripViewProps {
  liveTrip: LiveTrip;
  now: number;
}

export const OpenTripView = ({liveTrip, now}: OpenTripViewProps) => {
  const intl = useIntl();
  const {trip, route, latestFix} = liveTrip;
  const catches = useTripCatches(trip.id);
  const segments = useMemo(() => splitSegments(route), [route]);
  const status = getRecordingStatus(liveTrip, now);

  return (
    <Screen
      padded={false}
      footer={<TripControls isPaused={trip.state === 'paused'} />}>
      <RecordingBanner liveTrip={liveTrip} now={now} />
      <TripMap
        segments={segments}
        catches={catches}
        currentPosition={latestFix}
        style={styles.map}>
        <View aria-live="polite" style={styles.status}>
          <Chip
            {...STATUS_CHIPS[status]}
            label={intl.formatMessage(messages[status])}
          />
        </View>
      </TripMap>
      <View style={styles.figures}>
        <TripFigures
          totals={liveTrip}
          durationMs={getDurationMs(trip, now)}
          catchCount={catches.length}
        />
      </View>
    </Screen>
  );
};
