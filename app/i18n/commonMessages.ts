import {defineMessages} from './defineMessages';

export const commonMessages = defineMessages({
  back: {id: 'common.back', defaultMessage: 'Back'},
  cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
  clear: {id: 'common.clear', defaultMessage: 'Clear'},
  close: {id: 'common.close', defaultMessage: 'Close'},
  delete: {id: 'common.delete', defaultMessage: 'Delete'},
  done: {id: 'common.done', defaultMessage: 'Done'},
  edit: {id: 'common.edit', defaultMessage: 'Edit'},
  loading: {id: 'common.loading', defaultMessage: 'Loading…'},
  openSettings: {id: 'common.openSettings', defaultMessage: 'Open settings'},
  remove: {id: 'common.remove', defaultMessage: 'Remove'},
  retry: {id: 'common.retry', defaultMessage: 'Try again'},
  save: {id: 'common.save', defaultMessage: 'Save'},
  share: {id: 'common.share', defaultMessage: 'Share'},
  unknownSpecies: {id: 'common.unknownSpecies', defaultMessage: 'Unknown'},
});
