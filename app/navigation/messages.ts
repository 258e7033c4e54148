import {defineMessages} from '../i18n/defineMessages';

export const messages = defineMessages({
  journal: {id: 'navigation.journal', defaultMessage: 'Journal'},
  map: {id: 'navigation.map', defaultMessage: 'Map'},
  trip: {id: 'navigation.trip', defaultMessage: 'Trip'},
  contests: {id: 'navigation.contests', defaultMessage: 'Contests'},
  posts: {id: 'navigation.posts', defaultMessage: 'Posts'},
  capture: {id: 'navigation.capture', defaultMessage: 'Capture'},
  settings: {id: 'navigation.settings', defaultMessage: 'Settings'},
  crashTitle: {
    id: 'navigation.crashTitle',
    defaultMessage: 'This screen stopped working',
  },
  crashMessage: {
    id: 'navigation.crashMessage',
    defaultMessage: 'Your catches are safe on this phone.',
  },
  goBack: {id: 'navigation.goBack', defaultMessage: 'Go back'},
  unreadableTitle: {
    id: 'navigation.unreadableTitle',
    defaultMessage: 'Tailspan couldn’t open your journal',
  },
  unreadableMessage: {
    id: 'navigation.unreadableMessage',
    defaultMessage: 'Nothing is lost. Unlock your phone and try again.',
  },
  signInAgain: {id: 'navigation.signInAgain', defaultMessage: 'Sign in again'},
  alreadySignedIn: {
    id: 'navigation.alreadySignedIn',
    defaultMessage:
      'You’re already signed in. To use another account, sign out first.',
  },
});
