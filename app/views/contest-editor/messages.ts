import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  createTitle: {id: 'contestEditor.createTitle', defaultMessage: 'New contest'},
  editTitle: {id: 'contestEditor.editTitle', defaultMessage: 'Edit contest'},
  create: {id: 'contestEditor.create', defaultMessage: 'Create contest'},
  name: {id: 'contestEditor.name', defaultMessage: 'Contest name'},
  namePlaceholder: {
    id: 'contestEditor.namePlaceholder',
    defaultMessage: 'For example, Saturday Bass Derby',
  },
  nameMissing: {
    id: 'contestEditor.nameMissing',
    defaultMessage: 'Give the contest a name.',
  },
  visibility: {id: 'contestEditor.visibility', defaultMessage: 'Who can join'},
  privateCaption: {
    id: 'contestEditor.privateCaption',
    defaultMessage: 'With your invite code',
  },
  publicCaption: {
    id: 'contestEditor.publicCaption',
    defaultMessage: 'Any angler',
  },
  dates: {id: 'contestEditor.dates', defaultMessage: 'Dates'},
  startAt: {id: 'contestEditor.startAt', defaultMessage: 'Starts'},
  endAt: {id: 'contestEditor.endAt', defaultMessage: 'Ends'},
  endedHint: {
    id: 'contestEditor.endedHint',
    defaultMessage: 'This is in the past, so the contest takes no entries.',
  },
  lateUploads: {
    id: 'contestEditor.lateUploads',
    defaultMessage: 'Late uploads',
  },
  lateUploadsValue: {
    id: 'contestEditor.lateUploadsValue',
    defaultMessage: '{count, plural, =0 {None} one {# hour} other {# hours}}',
  },
  lateUploadsHint: {
    id: 'contestEditor.lateUploadsHint',
    defaultMessage:
      'Extra time to get back into signal. The fish must still be caught before the end.',
  },
  scoring: {id: 'contestEditor.scoring', defaultMessage: 'Scoring'},
  length: {id: 'contestEditor.length', defaultMessage: 'Longest length'},
  lengthCaption: {
    id: 'contestEditor.lengthCaption',
    defaultMessage: 'The biggest fish win',
  },
  percentRecord: {
    id: 'contestEditor.percentRecord',
    defaultMessage: 'Percent of world record',
  },
  percentRecordCaption: {
    id: 'contestEditor.percentRecordCaption',
    defaultMessage: 'Fair across species',
  },
  recordHint: {
    id: 'contestEditor.recordHint',
    defaultMessage:
      'The record is the longest length published for each species.',
  },
  maxCounted: {
    id: 'contestEditor.maxCounted',
    defaultMessage: 'Fish counted per angler',
  },
  maxCountedHint: {
    id: 'contestEditor.maxCountedHint',
    defaultMessage: 'Each angler’s best fish are added up.',
  },
  species: {id: 'contestEditor.species', defaultMessage: 'Species'},
  lockNotice: {
    id: 'contestEditor.lockNotice',
    defaultMessage:
      'The start, species and scoring lock when the first fish is entered.',
  },
  decrease: {id: 'contestEditor.decrease', defaultMessage: 'Decrease {label}'},
  increase: {id: 'contestEditor.increase', defaultMessage: 'Increase {label}'},
});
