import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'contestMembers.title', defaultMessage: 'Anglers'},
  search: {id: 'contestMembers.search', defaultMessage: 'Search anglers'},
  organizer: {id: 'contestMembers.organizer', defaultMessage: 'Organizer'},
  joinedAt: {id: 'contestMembers.joinedAt', defaultMessage: 'Joined {date}'},
  removeTitle: {
    id: 'contestMembers.removeTitle',
    defaultMessage: 'Remove {name}?',
  },
  removeMessage: {
    id: 'contestMembers.removeMessage',
    defaultMessage:
      'Their entries are deleted, and they can’t join again. If the contest is private, replace its invite code too.',
  },
});
