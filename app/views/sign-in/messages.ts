import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'signIn.title', defaultMessage: 'Sign in'},
  appName: {id: 'signIn.appName', defaultMessage: 'Tailspan'},
  tagline: {
    id: 'signIn.tagline',
    defaultMessage: 'Measure it with a photo. Let it go.',
  },
  formTitle: {
    id: 'signIn.formTitle',
    defaultMessage: 'Sign in or create an account',
  },
  email: {id: 'signIn.email', defaultMessage: 'Email'},
  emailHint: {
    id: 'signIn.emailHint',
    defaultMessage: 'No password: we’ll send you a one-time link.',
  },
  sendLink: {id: 'signIn.sendLink', defaultMessage: 'Send the link'},
  usePhone: {id: 'signIn.usePhone', defaultMessage: 'Sign in by phone'},
  sentTitle: {id: 'signIn.sentTitle', defaultMessage: 'Check your email'},
  sentMessage: {
    id: 'signIn.sentMessage',
    defaultMessage:
      'We sent a link to {email}. Open it on this phone within {minutes} minutes.',
  },
  sendAgain: {id: 'signIn.sendAgain', defaultMessage: 'Send it again'},
  sentAgain: {
    id: 'signIn.sentAgain',
    defaultMessage: 'A new link is on its way.',
  },
  changeEmail: {id: 'signIn.changeEmail', defaultMessage: 'Use another email'},
  verifying: {id: 'signIn.verifying', defaultMessage: 'Signing you in…'},
  sessionExpired: {
    id: 'signIn.sessionExpired',
    defaultMessage:
      'You’ve been signed out. Your catches are safe on this phone; sign in again to sync them.',
  },
  signOut: {id: 'signIn.signOut', defaultMessage: 'Sign out'},
  signOutTitle: {id: 'signIn.signOutTitle', defaultMessage: 'Sign out?'},
  signOutMessage: {
    id: 'signIn.signOutMessage',
    defaultMessage:
      '{count, plural, =0 {Your journal will be here when you sign in again.} one {# catch hasn’t been uploaded yet. It stays on this phone until you sign in to this account again.} other {# catches haven’t been uploaded yet. They stay on this phone until you sign in to this account again.}}',
  },
});
