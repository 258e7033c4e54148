import {
  LEADERBOARD_POLL_INTERVAL_MS,
  type LeaderboardRow,
} from '@tailspan/core/contests/leaderboard';
import {getContestPhase} from '@tailspan/core/contests/phase';
import {useIntl} from 'react-intl';
import {contestsApi} from '../../api/contestsApi';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {UnloadedState} from '../../components/states/UnloadedState';
import {useIsScreenVisible} from '../../helpers/useIsScreenVisible';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {useAppNavigation, useRouteParams} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {useAccountContext} from '../../session/hooks';
import {messages as detailsMessages} from '../contest-details/messages';
import {contestErrorMessages} from '../contests/errorMessages';
import {useContest} from '../contests/useContest';
import {useNowMs} from '../contests/useNowMs';
import {JoinButton} from './JoinButton';
import {LeaderboardHeader} from './LeaderboardHeader';
import {messages} from './messages';
import {PinnedFooter} from './PinnedFooter';
import {StandingRow} from './StandingRow';
import {UnavailableContest} from './UnavailableContest';

const getAnglerId = ({anglerId}: LeaderboardRow) => anglerId;

export const Leaderboard = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const isVisible = useIsScreenVisible();
  const {accountId} = useAccountContext();
  const {contestId} = useRouteParams<'Leaderboard'>();
  const {contest, error, refetch} = useContest(contestId);
  const query = contestsApi.useGetLeaderboardInfiniteQuery(contestId, {
    pollingInterval: isVisible ? LEADERBOARD_POLL_INTERVAL_MS : 0,
  });
  useRefetchWhenVisible(query.refetch);

  if (query.error?.code === 'contest_not_found') {
    return <UnavailableContest />;
  }
  if (!contest) {
    return (
      <Screen>
        <UnloadedState
          error={error}
          errorMessages={contestErrorMessages}
          onRetry={refetch}
        />
      </Screen>
    );
  }

  const firstPage = query.data?.pages[0];
  const phase = getContestPhase(contest, nowMs);
  const {maxCounted} = contest;
  const {scoring} = firstPage ?? contest;

  const renderRow = (row: LeaderboardRow) => (
    <StandingRow
      contestId={contestId}
      scoring={scoring}
      row={row}
      caption={
        maxCounted > 1
          ? intl.formatMessage(messages.fishCount, {
              count: row.countedEntryCount,
              maxCounted,
            })
          : undefined
      }
      isOwn={row.anglerId === accountId}
      testID="leaderboard-row"
    />
  );

  const renderOwnPosition = () => {
    if (firstPage?.ownRow) {
      const {ownRow, rankedAnglerCount: count} = firstPage;
      return (
        <StandingRow
          contestId={contestId}
          scoring={scoring}
          row={ownRow}
          caption={intl.formatMessage(messages.ownRank, {
            rank: ownRow.rank,
            count,
          })}
          isOwn
          testID="own-row"
        />
      );
    }
    if (phase === 'closed') {
      return null;
    }
    if (contest.role === null) {
      return <JoinButton contestId={contestId} onJoined={refetch} />;
    }
    return firstPage && phase !== 'upcoming' ? (
      <Banner
        icon="trophy"
        message={intl.formatMessage(messages.notRanked)}
        action={{
          label: intl.formatMessage(messages.openJournal),
          onPress: () => navigation.popTo('Tabs', {screen: 'Journal'}),
        }}
      />
    ) : null;
  };

  const emptyState =
    phase === 'closed' ? (
      <EmptyState
        icon="trophy"
        title={intl.formatMessage(messages.closedEmptyTitle)}
      />
    ) : (
      <EmptyState
        icon="trophy"
        title={intl.formatMessage(messages.emptyTitle)}
        message={intl.formatMessage(messages.emptyMessage)}
      />
    );

  return (
    <Screen scrollable={false}>
      <TopBar title={contest.name}>
        <IconButton
          icon="ellipsis"
          color="white"
          label={intl.formatMessage(detailsMessages.title)}
          onPress={() => navigation.navigate('ContestDetails', {contestId})}
        />
      </TopBar>
      <PagedList
        query={query}
        errorMessages={contestErrorMessages}
        getKey={getAnglerId}
        renderItem={renderRow}
        initialItemCount={11}
        header={
          <LeaderboardHeader
            contest={contest}
            firstPage={firstPage}
            nowMs={nowMs}
          />
        }
        emptyState={emptyState}
      />
      <PinnedFooter>{renderOwnPosition()}</PinnedFooter>
    </Screen>
  );
};
