import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'signInMethods.title', defaultMessage: 'Sign-in Methods'},
  description: {
    id: 'signInMethods.description',
    defaultMessage:
      'Each of these opens the same journal. Other anglers never see them.',
  },
  emails: {id: 'signInMethods.emails', defaultMessage: 'Emails'},
  phone: {id: 'signInMethods.phone', defaultMessage: 'Phone number'},
  lastEmail: {
    id: 'signInMethods.lastEmail',
    defaultMessage: 'Add another before removing this one.',
  },
  noPhone: {
    id: 'signInMethods.noPhone',
    defaultMessage: 'Add one to sign in with a code by text message.',
  },
  addEmail: {id: 'signInMethods.addEmail', defaultMessage: 'Add an email'},
  addPhone: {
    id: 'signInMethods.addPhone',
    defaultMessage: 'Add a phone number',
  },
  changePhone: {
    id: 'signInMethods.changePhone',
    defaultMessage: 'Change the number',
  },
  emailHint: {
    id: 'signInMethods.emailHint',
    defaultMessage: 'We’ll send it a link to prove that it’s yours.',
  },
  numberDescription: {
    id: 'signInMethods.numberDescription',
    defaultMessage: 'We’ll text it a code to prove that it’s yours.',
  },
  codeDescription: {
    id: 'signInMethods.codeDescription',
    defaultMessage: 'We sent a code to {phone}.',
  },
  emailAdded: {id: 'signInMethods.emailAdded', defaultMessage: 'Email added'},
  phoneAdded: {
    id: 'signInMethods.phoneAdded',
    defaultMessage: 'Phone number added',
  },
  removeTitle: {
    id: 'signInMethods.removeTitle',
    defaultMessage: 'Remove this sign-in method?',
  },
  removeMessage: {
    id: 'signInMethods.removeMessage',
    defaultMessage: '{method} will no longer open this journal.',
  },
});

export const emailErrorMessages = defineMessages({
  already_linked: {
    id: 'signInMethods.error.alreadyLinked',
    defaultMessage: 'This email is already on your account.',
  },
  email_in_use: {
    id: 'signInMethods.error.emailInUse',
    defaultMessage:
      'This email belongs to another Tailspan account. Remove it there, or delete that account, first.',
  },
  last_email: {
    id: 'signInMethods.error.lastEmail',
    defaultMessage: 'Your account needs at least one email.',
  },
  too_many_emails: {
    id: 'signInMethods.error.tooManyEmails',
    defaultMessage:
      'Your account has as many emails as it can hold. Remove one first.',
  },
  link_invalid: {
    id: 'signInMethods.error.linkInvalid',
    defaultMessage:
      'That link has expired, was already used or is for another account. Ask for a new one.',
  },
});
