import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'exportData.title', defaultMessage: 'Export my data'},
  heading: {
    id: 'exportData.heading',
    defaultMessage: 'Your whole journal in one file',
  },
  description: {
    id: 'exportData.description',
    defaultMessage: 'A ZIP archive that you can save or send anywhere.',
  },
  catches: {id: 'exportData.catches', defaultMessage: 'Catches'},
  catchesDetail: {
    id: 'exportData.catchesDetail',
    defaultMessage: 'A CSV spreadsheet with sizes, places, weather and notes',
  },
  trips: {id: 'exportData.trips', defaultMessage: 'Trips'},
  tripsDetail: {
    id: 'exportData.tripsDetail',
    defaultMessage: 'A GPX track of each, for any map app',
  },
  pictures: {id: 'exportData.pictures', defaultMessage: 'Pictures'},
  picturesDetail: {
    id: 'exportData.picturesDetail',
    defaultMessage:
      'Each photo or video, and its picture with the measuring lines',
  },
  account: {id: 'exportData.account', defaultMessage: 'Account'},
  accountDetail: {
    id: 'exportData.accountDetail',
    defaultMessage: 'Your profile, markers, posts and contest entries',
  },
  locationWarning: {
    id: 'exportData.locationWarning',
    defaultMessage:
      'It holds the exact place of every catch and trip. Take care who gets it.',
  },
  unsentWarning: {
    id: 'exportData.unsentWarning',
    defaultMessage:
      '{count, plural, one {# catch hasn’t been uploaded yet, and is left out until it is.} other {# catches haven’t been uploaded yet, and are left out until they are.}}',
  },
  progress: {
    id: 'exportData.progress',
    defaultMessage:
      'Downloading your archive. A big journal takes a while: use Wi-Fi and keep Tailspan open.',
  },
  export: {id: 'exportData.export', defaultMessage: 'Export'},
  shareAgain: {id: 'exportData.shareAgain', defaultMessage: 'Share it again'},
});
