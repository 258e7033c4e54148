import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {observeTrips} from '../../database/tables/trips';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useDatabaseQuery} from '../../session/queryHooks';
import type {JournalFilter} from '../../store/journalFilter';
import {hasLocation} from './catchClusters';
import {JournalMap} from './JournalMap';
import {MapEmptyState} from './MapEmptyState';
import {messages} from './messages';
import {filterTrips} from './routeLines';
import {useMapCatches} from './useMapCatches';

interface MapContentProps {
  filter: JournalFilter;
  onShowList: () => void;
}

export const MapContent = ({filter, onShowList}: MapContentProps) => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const catchQuery = useMapCatches(filter);
  const tripQuery = useDatabaseQuery(observeTrips);
  const catches = catchQuery.data;
  const trips = useMemo(
    () =>
      catches && tripQuery.data && filterTrips(tripQuery.data, filter, catches),
    [catches, tripQuery.data, filter],
  );

  const failedQuery = [catchQuery, tripQuery].find(({error}) => error);
  if (failedQuery) {
    return (
      <ErrorState
        message={formatError(failedQuery.error)}
        onRetry={failedQuery.retry}
      />
    );
  }
  if (!catches || !trips) {
    return <LoadingState />;
  }
  if (catches.some(hasLocation) || trips.length > 0) {
    return (
      <>
        {catches.length === 0 && (
          <Banner
            message={intl.formatMessage(
              filter.fromDay || filter.toDay
                ? messages.noCatchesInRange
                : messages.emptyTitle,
            )}
          />
        )}
        <JournalMap catches={catches} trips={trips} filter={filter} />
      </>
    );
  }
  return catches.length === 0 ? (
    <MapEmptyState />
  ) : (
    <EmptyState
      icon="environment"
      title={intl.formatMessage(messages.noPinsTitle)}
      message={intl.formatMessage(messages.noPinsMessage, {
        count: catches.length,
      })}
      action={{
        label: intl.formatMessage(messages.showCatches),
        onPress: onShowList,
      }}
    />
  );
};
