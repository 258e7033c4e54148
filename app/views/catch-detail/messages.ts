import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'catchDetail.title', defaultMessage: 'Catch'},
  caught: {id: 'catchDetail.caught', defaultMessage: 'Caught'},
  marker: {id: 'catchDetail.marker', defaultMessage: 'Marker'},
  chosenByAngler: {
    id: 'catchDetail.chosenByAngler',
    defaultMessage: 'Your choice',
  },
  editSpecies: {id: 'catchDetail.editSpecies', defaultMessage: 'Edit species'},
  notes: {id: 'catchDetail.notes', defaultMessage: 'Notes'},
  editNotes: {id: 'catchDetail.editNotes', defaultMessage: 'Edit notes'},
  notesPlaceholder: {
    id: 'catchDetail.notesPlaceholder',
    defaultMessage: 'Lure, depth, how it fought…',
  },
  notesHint: {
    id: 'catchDetail.notesHint',
    defaultMessage:
      'Only you can see your notes. {count, number} of {max, number} characters.',
  },
});
