import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'manageProducts.title', defaultMessage: 'Manage Products'},
  markers: {id: 'manageProducts.markers', defaultMessage: 'Your markers'},
  noMarkers: {
    id: 'manageProducts.noMarkers',
    defaultMessage:
      'No marker yet. You can still capture: your catches wait, and are measured once you register one.',
  },
  register: {
    id: 'manageProducts.register',
    defaultMessage: 'Register a marker',
  },
  active: {id: 'manageProducts.active', defaultMessage: 'In use'},
  use: {id: 'manageProducts.use', defaultMessage: 'Use'},
  useMarker: {
    id: 'manageProducts.useMarker',
    defaultMessage: 'Use {name} {serial}',
  },
  removeTitle: {
    id: 'manageProducts.removeTitle',
    defaultMessage: 'Remove this marker?',
  },
  removeMessage: {
    id: 'manageProducts.removeMessage',
    defaultMessage:
      '{name} {serial}. Catches that it measured keep their measurements.',
  },
  registrationRefused: {
    id: 'manageProducts.registrationRefused',
    defaultMessage: '{serial} couldn’t be registered.',
  },
  removalRefused: {
    id: 'manageProducts.removalRefused',
    defaultMessage: '{serial} couldn’t be removed.',
  },
  kinds: {id: 'manageProducts.kinds', defaultMessage: 'Which marker?'},
});
