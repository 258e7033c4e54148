import {useIntl} from 'react-intl';
import {MeasuredFish} from '../../components/illustrations/MeasuredFish';
import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useAccountContext, useSyncStatus} from '../../session/hooks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  clearJournalFilter,
  selectActiveFilterCount,
} from '../../store/journalFilter';
import {messages} from './messages';

export const JournalEmptyState = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const formatError = useErrorFormat();
  const {sync} = useAccountContext();
  const {hasDownloaded, isSyncing, lastFailure} = useSyncStatus();
  const filterCount = useAppSelector(selectActiveFilterCount);

  if (filterCount > 0) {
    return (
      <EmptyState
        icon="filter"
        title={intl.formatMessage(messages.noMatchesTitle)}
        message={intl.formatMessage(messages.noMatchesMessage)}
        action={{
          label: intl.formatMessage(messages.clearFilters),
          variant: 'secondary',
          onPress: () => dispatch(clearJournalFilter()),
        }}
      />
    );
  }
  if (hasDownloaded) {
    return (
      <EmptyState
        illustration={<MeasuredFish />}
        title={intl.formatMessage(messages.emptyTitle)}
        message={intl.formatMessage(messages.emptyMessage)}
      />
    );
  }
  return lastFailure && !isSyncing ? (
    <ErrorState message={formatError(lastFailure)} onRetry={sync.syncNow} />
  ) : (
    <LoadingState message={intl.formatMessage(messages.downloading)} />
  );
};
