import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  emptyTitle: {id: 'map.emptyTitle', defaultMessage: 'No catches yet'},
  emptyMessage: {
    id: 'map.emptyMessage',
    defaultMessage:
      'Tap Capture, and each fish gets a pin here. Only you can see your spots.',
  },
  noCatchesInRange: {
    id: 'map.noCatchesInRange',
    defaultMessage: 'No catches on these dates',
  },
  noPinsTitle: {id: 'map.noPinsTitle', defaultMessage: 'No pins to show'},
  noPinsMessage: {
    id: 'map.noPinsMessage',
    defaultMessage:
      '{count, plural, one {# catch has} other {# catches have}} no location. Open a catch to pin it.',
  },
  showCatches: {id: 'map.showCatches', defaultMessage: 'Show catches'},
  showList: {id: 'map.showList', defaultMessage: 'Show list'},
  showMap: {id: 'map.showMap', defaultMessage: 'Show map'},
  offline: {
    id: 'map.offline',
    defaultMessage: 'You’re offline, so your catches are listed.',
  },
  offlineMap: {
    id: 'map.offlineMap',
    defaultMessage: 'You’re offline. Parts of the map may be blank.',
  },
  routes: {id: 'map.routes', defaultMessage: 'Trip routes'},
  zoomIn: {id: 'map.zoomIn', defaultMessage: 'Zoom in'},
  zoomOut: {id: 'map.zoomOut', defaultMessage: 'Zoom out'},
  refit: {id: 'map.refit', defaultMessage: 'Fit map'},
  pin: {id: 'map.pin', defaultMessage: 'Pin: {species}, {date}'},
  cluster: {
    id: 'map.cluster',
    defaultMessage: 'Group of {count, number} catches',
  },
  spotTitle: {
    id: 'map.spotTitle',
    defaultMessage: '{count, number} catches at this spot',
  },
});
