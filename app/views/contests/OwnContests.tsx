import type {Contest, ContestRole} from '@tailspan/core/contests/contest';
import {
  type ContestPhase,
  getContestPhase,
} from '@tailspan/core/contests/phase';
import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';
import {EmptyState} from '../../components/states/EmptyState';
import {UnloadedState} from '../../components/states/UnloadedState';
import {useBottomPadding} from '../../helpers/useBottomPadding';
import {useSyncRefreshControl} from '../../helpers/useSyncRefreshControl';
import {useAccountContext, useSyncStatus} from '../../session/hooks';
import type {QueryResult} from '../../session/useObservable';
import {ContestRow} from './ContestRow';
import {contestErrorMessages} from './errorMessages';
import {messages} from './messages';
import {PodiumIllustration} from './PodiumIllustration';
import {useNowMs} from './useNowMs';

const PHASE_ORDER: ContestPhase[] = [
  'lateUploads',
  'open',
  'upcoming',
  'closed',
];

const EMPTY_MESSAGES = {
  organizer: {
    title: messages.mineEmptyTitle,
    message: messages.mineEmptyMessage,
  },
  member: {
    title: messages.joinedEmptyTitle,
    message: messages.joinedEmptyMessage,
  },
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});

/** Orders by phase, then by how near the end is to nowMs. */
const sortContests = (contests: Contest[], nowMs: number): Contest[] => {
  const getPhaseIndex = (contest: Contest) =>
    PHASE_ORDER.indexOf(getContestPhase(contest, nowMs));
  const getEndDistanceMs = ({endAt}: Contest) =>
    Math.abs(Date.parse(endAt) - nowMs);
  return [...contests].sort(
    (left, right) =>
      getPhaseIndex(left) - getPhaseIndex(right) ||
      getEndDistanceMs(left) - getEndDistanceMs(right),
  );
};

interface OwnContestsProps {
  contestRole: ContestRole;
  /** The contests in the phone's database, which are available offline. */
  query: QueryResult<Contest[]>;
}

export const OwnContests = ({contestRole, query}: OwnContestsProps) => {
  const intl = useIntl();
  const nowMs = useNowMs();
  const bottomPadding = useBottomPadding();
  const refreshControl = useSyncRefreshControl();
  const {sync} = useAccountContext();
  const {hasDownloaded, lastFailure} = useSyncStatus();
  const {data: contests, error, retry} = query;

  if (!contests) {
    return (
      <UnloadedState
        error={error}
        errorMessages={contestErrorMessages}
        onRetry={retry}
      />
    );
  }
  const emptyState = hasDownloaded ? (
    <EmptyState
      illustration={<PodiumIllustration />}
      title={intl.formatMessage(EMPTY_MESSAGES[contestRole].title)}
      message={intl.formatMessage(EMPTY_MESSAGES[contestRole].message)}
    />
  ) : (
    <UnloadedState
      error={lastFailure}
      errorMessages={contestErrorMessages}
      onRetry={sync.syncNow}
    />
  );
  return (
    <FlatList
      data={sortContests(
        contests.filter(({role}) => role === contestRole),
        nowMs,
      )}
      renderItem={({item}) => (
        <ContestRow
          contest={item}
          caption={intl.formatMessage(messages[item.visibility])}
          nowMs={nowMs}
        />
      )}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, bottomPadding]}
      windowSize={5}
      refreshControl={refreshControl}
    />
  );
};
