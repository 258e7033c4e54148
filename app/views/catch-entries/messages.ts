import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'catchEntries.title', defaultMessage: 'Contests'},
  explanation: {
    id: 'catchEntries.explanation',
    defaultMessage:
      'Entering shows this picture and its measurements to other anglers, never the place.',
  },
  noContests: {
    id: 'catchEntries.noContests',
    defaultMessage: 'You’re not in a contest that this fish could enter.',
  },
  findContest: {
    id: 'catchEntries.findContest',
    defaultMessage: 'Find a contest',
  },
  enter: {id: 'catchEntries.enter', defaultMessage: 'Enter'},
  enterLabel: {
    id: 'catchEntries.enterLabel',
    defaultMessage: 'Enter in {name}',
  },
  withdraw: {id: 'catchEntries.withdraw', defaultMessage: 'Withdraw'},
  withdrawLabel: {
    id: 'catchEntries.withdrawLabel',
    defaultMessage: 'Withdraw from {name}',
  },
  withdrawTitle: {
    id: 'catchEntries.withdrawTitle',
    defaultMessage: 'Withdraw from {name}?',
  },
  withdrawMessage: {
    id: 'catchEntries.withdrawMessage',
    defaultMessage:
      'The fish comes off the leaderboard. You can enter it again only until the contest closes.',
  },
  entered: {
    id: 'catchEntries.entered',
    defaultMessage: 'Entered · scores {score}',
  },
  submitting: {
    id: 'catchEntries.submitting',
    defaultMessage: 'Waiting to be sent. It has to arrive by {time}.',
  },
  withdrawing: {
    id: 'catchEntries.withdrawing',
    defaultMessage: 'Waiting to be withdrawn',
  },
  rejected: {
    id: 'catchEntries.rejected',
    defaultMessage: 'Rejected by the organizer: {reason}',
  },
});
