import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {
    id: 'displayName.title',
    defaultMessage: 'What should anglers call you?',
  },
  explanation: {
    id: 'displayName.explanation',
    defaultMessage:
      'This name appears on leaderboards and posts. Your email stays private.',
  },
  label: {id: 'displayName.label', defaultMessage: 'Display name'},
  continue: {id: 'displayName.continue', defaultMessage: 'Continue'},
});
