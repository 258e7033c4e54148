import type {Contest} from '@tailspan/core/contests/contest';
import type {Leaderboard} from '@tailspan/core/contests/leaderboard';
import {getContestPhase} from '@tailspan/core/contests/phase';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {TableHeader} from '../../components/Table';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useAppNavigation} from '../../navigation/hooks';
import {ContestSummary} from '../contests/ContestSummary';
import {InviteCode} from './InviteCode';
import {messages} from './messages';
import {useLeaderboardColumns} from './useLeaderboardColumns';

const styles = StyleSheet.create({
  summary: {paddingHorizontal: PAGE_MARGIN, paddingVertical: 12},
});

interface LeaderboardHeaderProps {
  contest: Contest;
  firstPage: Leaderboard | undefined;
  nowMs: number;
}

export const LeaderboardHeader = ({
  contest,
  firstPage,
  nowMs,
}: LeaderboardHeaderProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const columns = useLeaderboardColumns();
  const isClosed = getContestPhase(contest, nowMs) === 'closed';

  return (
    <>
      <View style={styles.summary}>
        <ContestSummary contest={contest} nowMs={nowMs} />
      </View>
      {contest.inviteCode && !isClosed ? (
        <InviteCode contestName={contest.name} code={contest.inviteCode} />
      ) : null}
      {firstPage?.flaggedEntryCount ? (
        <Banner
          tone="warning"
          icon="flag"
          message={intl.formatMessage(messages.flaggedCount, {
            count: firstPage.flaggedEntryCount,
          })}
          action={{
            label: intl.formatMessage(messages.review),
            onPress: () =>
              navigation.navigate('FlaggedEntries', {contestId: contest.id}),
          }}
        />
      ) : null}
      {firstPage?.rankedAnglerCount ? <TableHeader columns={columns} /> : null}
    </>
  );
};
