import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'catchLocation.title', defaultMessage: 'Location'},
  privacy: {
    id: 'catchLocation.privacy',
    defaultMessage: 'Only you can see this spot.',
  },
  missing: {
    id: 'catchLocation.missing',
    defaultMessage: 'This catch has no location.',
  },
  addPin: {id: 'catchLocation.addPin', defaultMessage: 'Pin location'},
  movePin: {id: 'catchLocation.movePin', defaultMessage: 'Move pin'},
});
