import type {FlaggedEntry} from '@tailspan/core/contests/entry';
import {useIntl} from 'react-intl';
import {contestsApi} from '../../api/contestsApi';
import {Banner} from '../../components/Banner';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {useRouteParams} from '../../navigation/hooks';
import {contestErrorMessages} from '../contests/errorMessages';
import {FlaggedEntryItem} from './FlaggedEntryItem';
import {messages} from './messages';

const getEntryKey = ({id}: FlaggedEntry) => id;

export const FlaggedEntries = () => {
  const intl = useIntl();
  const {contestId} = useRouteParams<'FlaggedEntries'>();
  const query = contestsApi.useListFlaggedEntriesInfiniteQuery(contestId);
  useRefetchWhenVisible(query.refetch);
  const hasEntries = query.data?.pages.some(({items}) => items.length > 0);

  return (
    <Screen scrollable={false}>
      <PagedList
        query={query}
        errorMessages={contestErrorMessages}
        getKey={getEntryKey}
        renderItem={entry => (
          <FlaggedEntryItem contestId={contestId} entry={entry} />
        )}
        initialItemCount={2}
        header={
          hasEntries && (
            <Banner message={intl.formatMessage(messages.explanation)} />
          )
        }
        emptyState={
          <EmptyState
            icon="check-circle"
            title={intl.formatMessage(messages.emptyTitle)}
            message={intl.formatMessage(messages.emptyMessage)}
          />
        }
      />
    </Screen>
  );
};
