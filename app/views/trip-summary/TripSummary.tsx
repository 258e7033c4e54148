import type {Database} from '@nozbe/watermelondb';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {tripTable} from '../../database/tables/trips';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation, useRouteParams} from '../../navigation/hooks';
import {useDatabaseQuery} from '../../session/queryHooks';
import {CatchList} from '../journal/CatchList';
import {messages} from './messages';
import {TripActions} from './TripActions';
import {TripOverview} from './TripOverview';

export const TripSummary = () => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const navigation = useAppNavigation();
  const {tripId} = useRouteParams<'TripSummary'>();
  const {
    data: trip,
    error,
    retry,
  } = useDatabaseQuery(
    useCallback(
      (database: Database) => tripTable.observeById(database, tripId),
      [tripId],
    ),
  );

  if (error) {
    return <ErrorState message={formatError(error)} onRetry={retry} />;
  }
  if (trip === undefined) {
    return <LoadingState />;
  }
  if (trip === null) {
    return (
      <EmptyState
        icon="delete"
        title={intl.formatMessage(messages.deleted)}
        action={{
          label: intl.formatMessage(commonMessages.back),
          onPress: navigation.goBack,
        }}
      />
    );
  }
  return (
    <Screen scrollable={false} footer={<TripActions trip={trip} />}>
      <CatchList filter={{tripId}} header={<TripOverview trip={trip} />} />
    </Screen>
  );
};
