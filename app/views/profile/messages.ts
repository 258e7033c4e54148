import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'profile.title', defaultMessage: 'Profile'},
  memberSince: {
    id: 'profile.memberSince',
    defaultMessage: 'On Tailspan since {month}',
  },
  saved: {id: 'profile.saved', defaultMessage: 'Name saved'},
});
