import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  account: {id: 'settings.account', defaultMessage: 'Account'},
  preferences: {id: 'settings.preferences', defaultMessage: 'Preferences'},
  yourData: {id: 'settings.yourData', defaultMessage: 'Your data'},
  addName: {id: 'settings.addName', defaultMessage: 'Add your name'},
  theme: {id: 'settings.theme', defaultMessage: 'Theme'},
  lightTheme: {id: 'settings.lightTheme', defaultMessage: 'Light'},
  darkTheme: {id: 'settings.darkTheme', defaultMessage: 'Dark'},
  language: {id: 'settings.language', defaultMessage: 'Language'},
  system: {id: 'settings.system', defaultMessage: 'System'},
  systemCaption: {
    id: 'settings.systemCaption',
    defaultMessage: 'Follows your phone’s setting',
  },
  dataSharing: {id: 'settings.dataSharing', defaultMessage: 'Data Sharing'},
  signOutEverywhere: {
    id: 'settings.signOutEverywhere',
    defaultMessage: 'Sign out everywhere',
  },
  signOutEverywhereTitle: {
    id: 'settings.signOutEverywhereTitle',
    defaultMessage: 'Sign out on every phone?',
  },
  editRefused: {
    id: 'settings.editRefused',
    defaultMessage:
      'Your last change is on this phone, but wasn’t saved to your account.',
  },
});
