import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'flaggedEntries.title', defaultMessage: 'Flagged entries'},
  explanation: {
    id: 'flaggedEntries.explanation',
    defaultMessage: 'These entries count unless you reject them.',
  },
  emptyTitle: {
    id: 'flaggedEntries.emptyTitle',
    defaultMessage: 'Nothing to review',
  },
  emptyMessage: {
    id: 'flaggedEntries.emptyMessage',
    defaultMessage:
      'Entries appear here when the species, length, picture or time looks unusual.',
  },
  caughtAt: {id: 'flaggedEntries.caughtAt', defaultMessage: 'Caught {time}'},
  speciesNotSuggested: {
    id: 'flaggedEntries.speciesNotSuggested',
    defaultMessage:
      'The angler chose a species that Tailspan didn’t suggest. It suggested: {suggestions}.',
  },
  overRecord: {
    id: 'flaggedEntries.overRecord',
    defaultMessage: 'This fish is longer than the record for its species.',
  },
  lookAlike: {
    id: 'flaggedEntries.lookAlike',
    defaultMessage: 'This looks like the same fish as another entry.',
  },
  clockAhead: {
    id: 'flaggedEntries.clockAhead',
    defaultMessage: 'The phone’s clock was {minutes, number} min fast.',
  },
  clockBehind: {
    id: 'flaggedEntries.clockBehind',
    defaultMessage: 'The phone’s clock was {minutes, number} min slow.',
  },
  lookAlikeTitle: {
    id: 'flaggedEntries.lookAlikeTitle',
    defaultMessage: 'Compare with this entry from {name}',
  },
  approve: {id: 'flaggedEntries.approve', defaultMessage: 'Approve'},
  approved: {id: 'flaggedEntries.approved', defaultMessage: 'Entry approved'},
});
