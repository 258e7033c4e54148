import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  mine: {id: 'contests.mine', defaultMessage: 'Mine'},
  joined: {id: 'contests.joined', defaultMessage: 'Joined'},
  public: {id: 'contests.public', defaultMessage: 'Public'},
  private: {id: 'contests.private', defaultMessage: 'Private'},
  create: {id: 'contests.create', defaultMessage: 'Create'},
  createLabel: {id: 'contests.createLabel', defaultMessage: 'Create a contest'},
  enterCode: {id: 'contests.enterCode', defaultMessage: 'Enter code'},
  search: {id: 'contests.search', defaultMessage: 'Search public contests'},
  mineEmptyTitle: {
    id: 'contests.mineEmptyTitle',
    defaultMessage: 'Run your own contest',
  },
  mineEmptyMessage: {
    id: 'contests.mineEmptyMessage',
    defaultMessage:
      'Set the rules and invite your friends. Tailspan measures, scores and ranks every fish.',
  },
  joinedEmptyTitle: {
    id: 'contests.joinedEmptyTitle',
    defaultMessage: 'You haven’t joined a contest',
  },
  joinedEmptyMessage: {
    id: 'contests.joinedEmptyMessage',
    defaultMessage: 'Enter a friend’s invite code, or find one under Public.',
  },
  publicEmptyTitle: {
    id: 'contests.publicEmptyTitle',
    defaultMessage: 'No public contests right now',
  },
  publicEmptyMessage: {
    id: 'contests.publicEmptyMessage',
    defaultMessage: 'Create one, and any angler can join.',
  },
  noMatchesTitle: {id: 'contests.noMatchesTitle', defaultMessage: 'No matches'},
  noMatchesMessage: {
    id: 'contests.noMatchesMessage',
    defaultMessage: 'Check the spelling, or try a shorter name.',
  },
  upcoming: {id: 'contests.upcoming', defaultMessage: 'Upcoming'},
  open: {id: 'contests.open', defaultMessage: 'Live'},
  lateUploads: {id: 'contests.lateUploads', defaultMessage: 'Late uploads'},
  closed: {id: 'contests.closed', defaultMessage: 'Ended'},
  startsAt: {id: 'contests.startsAt', defaultMessage: 'Starts {time}'},
  endsAt: {id: 'contests.endsAt', defaultMessage: 'Ends {time}'},
  uploadsUntil: {id: 'contests.uploadsUntil', defaultMessage: 'Until {time}'},
  lengthSummary: {
    id: 'contests.lengthSummary',
    defaultMessage:
      '{count, plural, one {Longest fish} other {Total length of the best #}}',
  },
  percentSummary: {
    id: 'contests.percentSummary',
    defaultMessage:
      '{count, plural, one {Best percent of record} other {Percent of record, best #}}',
  },
  allSpecies: {id: 'contests.allSpecies', defaultMessage: 'All species'},
  speciesCount: {
    id: 'contests.speciesCount',
    defaultMessage: '{count, plural, one {# species} other {# species}}',
  },
  anglerCount: {
    id: 'contests.anglerCount',
    defaultMessage: '{count, plural, one {# angler} other {# anglers}}',
  },
});
