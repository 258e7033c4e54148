import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {useRowStyles} from '../../components/rows/useRowStyles';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {LocalTrip} from '../../database/tables/trips';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {useAppNavigation} from '../../navigation/hooks';
import {formatDuration} from './formatDuration';
import {messages} from './messages';
import {RouteThumbnail} from './RouteThumbnail';
import {useTripCatches} from './useTripCatches';

const styles = StyleSheet.create({
  texts: {flex: 1, gap: 2},
});

interface TripRowProps {
  trip: LocalTrip;
}

export const TripRow = ({trip}: TripRowProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const rowStyles = useRowStyles();
  const {formatDateTime} = useDateFormat();
  const {formatDistance} = useUnitFormat();
  const catches = useTripCatches(trip.id);

  return (
    <Touchable
      feedback="highlight"
      onPress={() => navigation.navigate('TripSummary', {tripId: trip.id})}
      style={rowStyles.row}
      testID="trip-row">
      <RouteThumbnail trip={trip} />
      <View style={styles.texts}>
        <Text bold>
          {formatDateTime(trip.startedAt, trip.utcOffsetMinutes)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(messages.rowDetails, {
            distance: formatDistance(trip.distanceM),
            duration: formatDuration(trip.durationMs),
            count: catches.length,
          })}
        </Text>
        {trip.refusal && (
          <Chip
            tone="failure"
            label={intl.formatMessage(messages.syncRefused)}
          />
        )}
      </View>
      <Icon name="right" color="secondaryText" size={16} />
    </Touchable>
  );
};
