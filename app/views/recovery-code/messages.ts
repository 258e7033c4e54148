import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'recoveryCode.title', defaultMessage: 'Recovery code'},
  explanation: {
    id: 'recoveryCode.explanation',
    defaultMessage:
      'With this code you can delete what this phone has shared, and what it shares later, from any phone. Tailspan has no copy, so keep it somewhere safe and private.',
  },
  earlierTitle: {
    id: 'recoveryCode.earlierTitle',
    defaultMessage: '{count, plural, one {Earlier code} other {Earlier codes}}',
  },
  earlierExplanation: {
    id: 'recoveryCode.earlierExplanation',
    defaultMessage: 'For records from before you entered the code above.',
  },
  saveCopy: {id: 'recoveryCode.saveCopy', defaultMessage: 'Save a copy'},
  copyText: {
    id: 'recoveryCode.copyText',
    defaultMessage:
      'Tailspan recovery code, for Settings > Data Sharing: {code}',
  },
  entryHeading: {
    id: 'recoveryCode.entryHeading',
    defaultMessage: 'Find your earlier records',
  },
  entryExplanation: {
    id: 'recoveryCode.entryExplanation',
    defaultMessage:
      'Enter the code that you saved from Data Sharing. This phone can then delete those records, and the same code covers what it shares from now on.',
  },
  hint: {
    id: 'recoveryCode.hint',
    defaultMessage: '24 letters and digits. Dashes are optional.',
  },
  useCode: {id: 'recoveryCode.useCode', defaultMessage: 'Use this code'},
  added: {id: 'recoveryCode.added', defaultMessage: 'Recovery code added.'},
});

export const recoveryErrorMessages = defineMessages({
  invalid_recovery_code: {
    id: 'recoveryCode.invalid',
    defaultMessage:
      'That code isn’t right. Check each of its 24 letters and digits.',
  },
});
