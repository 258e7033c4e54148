import {defineMessages} from '../i18n/defineMessages';

export const messages = defineMessages({
  errorTitle: {id: 'components.errorTitle', defaultMessage: 'That didn’t load'},
  showMore: {id: 'components.showMore', defaultMessage: 'Show more'},
  stale: {
    id: 'components.stale',
    defaultMessage: 'Can’t refresh. This may be out of date.',
  },
  removeItem: {id: 'components.removeItem', defaultMessage: 'Remove {name}'},
  clearSearch: {id: 'components.clearSearch', defaultMessage: 'Clear search'},
  searchSpecies: {
    id: 'components.searchSpecies',
    defaultMessage: 'Search species',
  },
  noSpeciesTitle: {
    id: 'components.noSpeciesTitle',
    defaultMessage: 'No species found',
  },
  noSpeciesMessage: {
    id: 'components.noSpeciesMessage',
    defaultMessage: 'Try another name, or the scientific one.',
  },
  zoomIn: {id: 'components.zoomIn', defaultMessage: 'Zoom in'},
  zoomOut: {id: 'components.zoomOut', defaultMessage: 'Zoom out'},
  discardTitle: {
    id: 'components.discardTitle',
    defaultMessage: 'Discard your changes?',
  },
  discardMessage: {
    id: 'components.discardMessage',
    defaultMessage: 'What you entered hasn’t been saved.',
  },
  discard: {id: 'components.discard', defaultMessage: 'Discard'},
  keepEditing: {id: 'components.keepEditing', defaultMessage: 'Keep editing'},
});
