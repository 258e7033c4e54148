import type {ContestDetails} from '@tailspan/core/contests/contest';
import {useIntl} from 'react-intl';
import {contestsApi} from '../../api/contestsApi';
import {SearchInput} from '../../components/forms/SearchInput';
import {PagedList} from '../../components/PagedList';
import {EmptyState} from '../../components/states/EmptyState';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {ContestRow} from './ContestRow';
import {contestErrorMessages} from './errorMessages';
import {messages} from './messages';
import {NoMatches} from './NoMatches';
import {useNowMs} from './useNowMs';
import {useSearchText} from './useSearchText';

const getContestId = ({id}: ContestDetails) => id;

export const PublicContests = () => {
  const intl = useIntl();
  const nowMs = useNowMs();
  const {searchText, setSearchText, search} = useSearchText();
  const query = contestsApi.useListPublicContestsInfiniteQuery({search});
  useRefetchWhenVisible(query.refetch);

  const formatCaption = ({role, memberCount, organizerName}: ContestDetails) =>
    [
      ...(role ? [intl.formatMessage(messages.joined)] : []),
      intl.formatMessage(messages.anglerCount, {count: memberCount}),
      organizerName,
    ].join(' · ');

  return (
    <>
      <SearchInput
        label={intl.formatMessage(messages.search)}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={query}
        errorMessages={contestErrorMessages}
        getKey={getContestId}
        renderItem={contest => (
          <ContestRow
            contest={contest}
            caption={formatCaption(contest)}
            nowMs={nowMs}
          />
        )}
        initialItemCount={7}
        emptyState={
          search ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="global"
              title={intl.formatMessage(messages.publicEmptyTitle)}
              message={intl.formatMessage(messages.publicEmptyMessage)}
            />
          )
        }
      />
    </>
  );
};
