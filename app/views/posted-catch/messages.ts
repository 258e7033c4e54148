import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'postedCatch.title', defaultMessage: 'Catch'},
});
