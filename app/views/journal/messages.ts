import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  emptyTitle: {
    id: 'journal.emptyTitle',
    defaultMessage: 'No catches yet — tap Capture',
  },
  emptyMessage: {
    id: 'journal.emptyMessage',
    defaultMessage:
      'Put your marker beside the fish and take one photo. It works without signal.',
  },
  downloading: {
    id: 'journal.downloading',
    defaultMessage: 'Getting your journal…',
  },
  noMatchesTitle: {
    id: 'journal.noMatchesTitle',
    defaultMessage: 'No catches match',
  },
  noMatchesMessage: {
    id: 'journal.noMatchesMessage',
    defaultMessage: 'Try other species, dates or words.',
  },
  unsentCount: {
    id: 'journal.unsentCount',
    defaultMessage:
      '{count, plural, one {# catch} other {# catches}} to upload',
  },
  syncNow: {id: 'journal.syncNow', defaultMessage: 'Sync now'},
  search: {id: 'journal.search', defaultMessage: 'Search notes'},
  filters: {id: 'journal.filters', defaultMessage: 'Filters'},
  activeFilters: {
    id: 'journal.activeFilters',
    defaultMessage: '{count, plural, =0 {Filters} other {Filters, # on}}',
  },
  clearFilters: {id: 'journal.clearFilters', defaultMessage: 'Clear filters'},
  dates: {id: 'journal.dates', defaultMessage: 'Dates'},
  fromDay: {id: 'journal.fromDay', defaultMessage: 'From'},
  toDay: {id: 'journal.toDay', defaultMessage: 'To'},
  anyDay: {id: 'journal.anyDay', defaultMessage: 'Any day'},
  noSpecies: {
    id: 'journal.noSpecies',
    defaultMessage: 'The species you catch will be listed here.',
  },
  post: {id: 'journal.post', defaultMessage: 'Post'},
  pending: {id: 'journal.pending', defaultMessage: 'Pending sync'},
  needsMarker: {id: 'journal.needsMarker', defaultMessage: 'Needs a marker'},
  needsSpecies: {id: 'journal.needsSpecies', defaultMessage: 'Needs species'},
  notMeasured: {id: 'journal.notMeasured', defaultMessage: 'Not measured'},
  notSaved: {id: 'journal.notSaved', defaultMessage: 'Needs review'},
  refused: {id: 'journal.refused', defaultMessage: 'Couldn’t sync'},
  personalBest: {id: 'journal.personalBest', defaultMessage: 'Personal best'},
});
