import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'dataSharing.title', defaultMessage: 'Data Sharing'},
  heading: {
    id: 'dataSharing.heading',
    defaultMessage: 'Help fisheries science',
  },
  explanation: {
    id: 'dataSharing.explanation',
    defaultMessage:
      'Vetted research organizations use fish sizes to see how a fishery is doing. If you opt in, each new catch that you save gives them one anonymous record. You can stop at any time.',
  },
  shareCatches: {
    id: 'dataSharing.shareCatches',
    defaultMessage: 'Share my catches',
  },
  statusOff: {
    id: 'dataSharing.statusOff',
    defaultMessage: 'Off. No catches are being shared.',
  },
  statusOn: {
    id: 'dataSharing.statusOn',
    defaultMessage: 'On since {date}. Earlier catches stay private.',
  },
  statusTurningOn: {
    id: 'dataSharing.statusTurningOn',
    defaultMessage: 'Turning on…',
  },
  withdrawalPending: {
    id: 'dataSharing.withdrawalPending',
    defaultMessage:
      'Sharing is off on this phone. Your account will be updated at the next sync.',
  },
  syncNow: {id: 'dataSharing.syncNow', defaultMessage: 'Sync now'},
  exampleTitle: {
    id: 'dataSharing.exampleTitle',
    defaultMessage: 'What one record holds',
  },
  exampleLabel: {id: 'dataSharing.exampleLabel', defaultMessage: 'Example'},
  field: {id: 'dataSharing.field', defaultMessage: 'Shared'},
  species: {id: 'dataSharing.species', defaultMessage: 'Species'},
  length: {id: 'dataSharing.length', defaultMessage: 'Length'},
  girth: {id: 'dataSharing.girth', defaultMessage: 'Girth'},
  day: {id: 'dataSharing.day', defaultMessage: 'Day'},
  gridCell: {id: 'dataSharing.gridCell', defaultMessage: 'Map square'},
  northernRange: {
    id: 'dataSharing.northernRange',
    defaultMessage: '{from}–{to}° N',
  },
  westernRange: {
    id: 'dataSharing.westernRange',
    defaultMessage: '{from}–{to}° W',
  },
  cellTitle: {
    id: 'dataSharing.cellTitle',
    defaultMessage: 'A square, never your spot',
  },
  cellSize: {
    id: 'dataSharing.cellSize',
    defaultMessage:
      'Each map square is about {unitSystem, select, imperial {7 miles} other {11 km}} from north to south. A record doesn’t say where in it you fished.',
  },
  exampleNote: {
    id: 'dataSharing.exampleNote',
    defaultMessage:
      'Sizes are rounded to the nearest centimetre. Each record also gets a random ID and a lock of its own, which lets you delete it. A catch without a species or a place isn’t shared.',
  },
  neverShared: {
    id: 'dataSharing.neverShared',
    defaultMessage:
      'Never shared: your name, account, pictures, notes, time of day or exact spot.',
  },
  sharedTitle: {
    id: 'dataSharing.sharedTitle',
    defaultMessage: 'What you’ve shared',
  },
  sharedExplanation: {
    id: 'dataSharing.sharedExplanation',
    defaultMessage:
      'Records aren’t tied to your account. Only the phone that shared them, or its recovery code, can find and delete them.',
  },
  recordCount: {
    id: 'dataSharing.recordCount',
    defaultMessage:
      '{count, plural, =0 {No records found} one {# record} other {# records}}',
  },
  counting: {
    id: 'dataSharing.counting',
    defaultMessage: 'Looking for your records…',
  },
  countFailed: {
    id: 'dataSharing.countFailed',
    defaultMessage: 'Your records couldn’t be counted.',
  },
  showCode: {id: 'dataSharing.showCode', defaultMessage: 'Show recovery code'},
  showCodeHint: {
    id: 'dataSharing.showCodeHint',
    defaultMessage: 'Save it before you reinstall or change phones',
  },
  enterCode: {
    id: 'dataSharing.enterCode',
    defaultMessage: 'Enter a recovery code',
  },
  enterCodeHint: {
    id: 'dataSharing.enterCodeHint',
    defaultMessage: 'From another phone or an earlier install',
  },
  deleteShared: {
    id: 'dataSharing.deleteShared',
    defaultMessage: 'Delete what I’ve shared',
  },
  deleteTitle: {
    id: 'dataSharing.deleteTitle',
    defaultMessage: 'Delete what you’ve shared?',
  },
  deleteMessage: {
    id: 'dataSharing.deleteMessage',
    defaultMessage:
      'This turns sharing off and deletes every record that this phone can find. Your journal stays as it is. Copies that an organization has already downloaded can’t be recalled.',
  },
  deleted: {
    id: 'dataSharing.deleted',
    defaultMessage:
      '{count, plural, =0 {This phone found no records to delete.} one {# record deleted.} other {# records deleted.}}',
  },
});

export const grantErrorMessages = defineMessages({
  network: {
    id: 'dataSharing.grantOffline',
    defaultMessage: 'Sharing is still off. Connect to turn it on.',
  },
});

export const deletionErrorMessages = defineMessages({
  network: {
    id: 'dataSharing.deleteOffline',
    defaultMessage:
      'Sharing is off, but your records aren’t deleted yet. Connect and try again.',
  },
  transient: {
    id: 'dataSharing.deleteFailed',
    defaultMessage: 'Your records aren’t deleted yet. Try again in a moment.',
  },
});
