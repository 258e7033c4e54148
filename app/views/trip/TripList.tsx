import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {
  FlatList,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {observeTrips} from '../../database/tables/trips';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useSyncRefreshControl} from '../../helpers/useSyncRefreshControl';
import {useDatabaseQuery} from '../../session/queryHooks';
import {messages} from './messages';
import {TripIllustration} from './TripIllustration';
import {TripRow} from './TripRow';

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});

interface TripListProps {
  /** Shown only above a list that has rows. */
  header?: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

export const TripList = ({header, contentStyle}: TripListProps) => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const refreshControl = useSyncRefreshControl();
  const {data: trips, error, retry} = useDatabaseQuery(observeTrips);

  if (error) {
    return <ErrorState message={formatError(error)} onRetry={retry} />;
  }
  if (!trips) {
    return <LoadingState />;
  }
  return (
    <FlatList
      data={trips}
      renderItem={({item}) => <TripRow trip={item} />}
      ListHeaderComponent={trips.length > 0 ? header : undefined}
      ListEmptyComponent={
        <EmptyState
          illustration={<TripIllustration />}
          title={intl.formatMessage(messages.emptyTitle)}
          message={intl.formatMessage(messages.emptyMessage)}
        />
      }
      contentContainerStyle={[styles.content, contentStyle]}
      windowSize={5}
      refreshControl={refreshControl}
    />
  );
};
