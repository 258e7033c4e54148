import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'leaderboard.title', defaultMessage: 'Leaderboard'},
  rank: {id: 'leaderboard.rank', defaultMessage: 'Rank'},
  angler: {id: 'leaderboard.angler', defaultMessage: 'Angler'},
  bestFish: {id: 'leaderboard.bestFish', defaultMessage: 'Best fish'},
  score: {id: 'leaderboard.score', defaultMessage: 'Score'},
  ownName: {id: 'leaderboard.ownName', defaultMessage: '{name} (you)'},
  ownRank: {
    id: 'leaderboard.ownRank',
    defaultMessage: 'Rank {rank} of {count}',
  },
  fishCount: {
    id: 'leaderboard.fishCount',
    defaultMessage: '{count} of {maxCounted} fish',
  },
  rowLabel: {
    id: 'leaderboard.rowLabel',
    defaultMessage: 'Rank {rank}, {name}, score {score}',
  },
  emptyTitle: {
    id: 'leaderboard.emptyTitle',
    defaultMessage: 'No fish entered yet',
  },
  emptyMessage: {
    id: 'leaderboard.emptyMessage',
    defaultMessage: 'Standings appear here as soon as the first fish is in.',
  },
  closedEmptyTitle: {
    id: 'leaderboard.closedEmptyTitle',
    defaultMessage: 'No fish were entered',
  },
  notRanked: {
    id: 'leaderboard.notRanked',
    defaultMessage: 'You’re not on the board yet. Open a catch to enter it.',
  },
  openJournal: {id: 'leaderboard.openJournal', defaultMessage: 'Journal'},
  join: {id: 'leaderboard.join', defaultMessage: 'Join contest'},
  flaggedCount: {
    id: 'leaderboard.flaggedCount',
    defaultMessage:
      '{count, plural, one {# entry needs} other {# entries need}} a look',
  },
  review: {id: 'leaderboard.review', defaultMessage: 'Review'},
  inviteCode: {id: 'leaderboard.inviteCode', defaultMessage: 'Invite code'},
  invitation: {
    id: 'leaderboard.invitation',
    defaultMessage:
      'Join “{name}” on Tailspan. Open Contests, tap Enter code and type {code}',
  },
  unavailableTitle: {
    id: 'leaderboard.unavailableTitle',
    defaultMessage: 'Contest not available',
  },
});
