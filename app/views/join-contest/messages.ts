import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'joinContest.title', defaultMessage: 'Join a contest'},
  heading: {id: 'joinContest.heading', defaultMessage: 'Got an invite code?'},
  explanation: {
    id: 'joinContest.explanation',
    defaultMessage:
      'The organizer of a private contest can send you its 6-character code.',
  },
  code: {id: 'joinContest.code', defaultMessage: 'Invite code'},
  join: {id: 'joinContest.join', defaultMessage: 'Join'},
  privacy: {
    id: 'joinContest.privacy',
    defaultMessage:
      'Anglers in the contest see your name and the fish you enter, never where you caught them.',
  },
});
