import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'countedFish.title', defaultMessage: 'Counted fish'},
  emptyTitle: {
    id: 'countedFish.emptyTitle',
    defaultMessage: 'No fish count right now',
  },
  emptyMessage: {
    id: 'countedFish.emptyMessage',
    defaultMessage: 'This angler’s entries were withdrawn or rejected.',
  },
  picture: {id: 'countedFish.picture', defaultMessage: '{species}, {length}'},
  percentOfRecord: {
    id: 'countedFish.percentOfRecord',
    defaultMessage: '{score}% of record',
  },
  marker: {id: 'countedFish.marker', defaultMessage: 'Marker: {marker}'},
  record: {
    id: 'countedFish.record',
    defaultMessage: 'Record {length}, the longest published. Source: {source}',
  },
  reject: {id: 'countedFish.reject', defaultMessage: 'Reject'},
  rejectTitle: {
    id: 'countedFish.rejectTitle',
    defaultMessage: 'Reject this entry?',
  },
  rejectMessage: {
    id: 'countedFish.rejectMessage',
    defaultMessage:
      'It stops counting, and this picture can’t be entered again. This can’t be undone.',
  },
  reason: {id: 'countedFish.reason', defaultMessage: 'Reason'},
  reasonHint: {
    id: 'countedFish.reasonHint',
    defaultMessage: 'The angler sees this.',
  },
  rejected: {id: 'countedFish.rejected', defaultMessage: 'Entry rejected'},
});
