import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Section} from '../../components/forms/Section';
import type {LocalTrip} from '../../database/tables/trips';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useDateFormat} from '../../helpers/useDateFormat';
import {getTripRoute} from '../map/routeLines';
import {messages as tripMessages} from '../trip/messages';
import {TripFigures} from '../trip/TripFigures';
import {TripMap} from '../trip/TripMap';
import {useTripCatches} from '../trip/useTripCatches';
import {ElevationChart} from './ElevationChart';
import {messages} from './messages';
import {TripRefusalBanner} from './TripRefusalBanner';

const styles = StyleSheet.create({
  map: {width: '100%', aspectRatio: 4 / 3, maxHeight: 360},
  sections: {gap: 24, padding: PAGE_MARGIN},
});

interface TripOverviewProps {
  trip: LocalTrip;
}

/** Everything above the list of a trip's catches. */
export const TripOverview = ({trip}: TripOverviewProps) => {
  const intl = useIntl();
  const {formatDate, formatTime, formatDateTime} = useDateFormat();
  const catches = useTripCatches(trip.id);
  const {startedAt, endedAt, utcOffsetMinutes} = trip;
  const startDate = formatDate(startedAt, utcOffsetMinutes);
  const formatEnd =
    formatDate(endedAt, utcOffsetMinutes) === startDate
      ? formatTime
      : formatDateTime;

  return (
    <>
      {trip.refusal && (
        <TripRefusalBanner tripId={trip.id} refusal={trip.refusal} />
      )}
      {trip.route.length > 0 ? (
        <TripMap
          segments={getTripRoute(trip).segments}
          catches={catches}
          style={styles.map}
        />
      ) : (
        <Banner message={intl.formatMessage(messages.noRoute)} />
      )}
      <View style={styles.sections}>
        <Section
          title={startDate}
          description={intl.formatMessage(messages.timeRange, {
            start: formatTime(startedAt, utcOffsetMinutes),
            end: formatEnd(endedAt, utcOffsetMinutes),
          })}>
          <TripFigures
            totals={trip}
            durationMs={trip.durationMs}
            catchCount={catches.length}
          />
        </Section>
        {trip.elevationProfileM.length > 1 && <ElevationChart trip={trip} />}
        <Section
          title={intl.formatMessage(tripMessages.catches)}
          description={
            catches.length === 0
              ? intl.formatMessage(messages.noCatches)
              : undefined
          }
        />
      </View>
    </>
  );
};
