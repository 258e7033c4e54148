import type {SharedEntry} from '@tailspan/core/contests/entry';
import {sumScores} from '@tailspan/core/contests/scoring';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet, View} from 'react-native';
import {contestsApi} from '../../api/contestsApi';
import {Figure} from '../../components/Figure';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {UnloadedState} from '../../components/states/UnloadedState';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {useRefetchWhenVisible} from '../../helpers/useRefetchWhenVisible';
import {useRouteParams} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {useAccountContext} from '../../session/hooks';
import {contestErrorMessages} from '../contests/errorMessages';
import {useContest} from '../contests/useContest';
import {useContestFormat} from '../contests/useContestFormat';
import {FollowButton} from '../follows/FollowButton';
import {messages as leaderboardMessages} from '../leaderboard/messages';
import {EntryPicture} from './EntryPicture';
import {messages} from './messages';
import {RejectButton} from './RejectButton';

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    padding: PAGE_MARGIN,
  },
  entry: {paddingBottom: 16},
  actions: {paddingHorizontal: PAGE_MARGIN},
});

/** The entries that make up one angler's score. */
export const CountedFish = () => {
  const intl = useIntl();
  const bottomPadding = useBottomPadding();
  const {formatScore} = useContestFormat();
  const {accountId} = useAccountContext();
  const {contestId, anglerId, displayName} = useRouteParams<'CountedFish'>();
  const contestQuery = useContest(contestId);
  const entriesQuery = contestsApi.useGetCountedEntriesQuery({
    contestId,
    anglerId,
  });
  useRefetchWhenVisible(entriesQuery.refetch);
  const {contest} = contestQuery;
  const entries = entriesQuery.data?.entries;

  if (!contest || !entries) {
    const {error, refetch} = contest ? entriesQuery : contestQuery;
    return (
      <Screen>
        <TopBar title={displayName} />
        <UnloadedState
          error={error}
          errorMessages={contestErrorMessages}
          onRetry={refetch}
        />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <Figure
        label={intl.formatMessage(leaderboardMessages.fishCount, {
          count: entries.length,
          maxCounted: contest.maxCounted,
        })}
        value={formatScore(
          contest.scoring,
          sumScores(entries.map(({score}) => score)),
        )}
      />
      {contest.role !== null && anglerId !== accountId && (
        <FollowButton anglerId={anglerId} displayName={displayName} />
      )}
    </View>
  );

  const renderEntry = ({item: entry}: {item: SharedEntry}) => (
    <View style={styles.entry}>
      <EntryPicture entry={entry} />
      {contest.role === 'organizer' && (
        <View style={styles.actions}>
          <RejectButton contestId={contestId} entryId={entry.id} />
        </View>
      )}
    </View>
  );

  return (
    <Screen scrollable={false}>
      <TopBar title={displayName} />
      <FlatList
        data={entries}
        renderItem={renderEntry}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="picture"
            title={intl.formatMessage(messages.emptyTitle)}
            message={intl.formatMessage(messages.emptyMessage)}
          />
        }
        contentContainerStyle={[styles.content, bottomPadding]}
        initialNumToRender={2}
        windowSize={3}
      />
    </Screen>
  );
};
