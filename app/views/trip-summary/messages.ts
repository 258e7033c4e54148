import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'tripSummary.title', defaultMessage: 'Trip Summary'},
  timeRange: {id: 'tripSummary.timeRange', defaultMessage: '{start} – {end}'},
  elevation: {id: 'tripSummary.elevation', defaultMessage: 'Elevation'},
  elevationRange: {
    id: 'tripSummary.elevationRange',
    defaultMessage: 'Lowest {lowest}, highest {highest}',
  },
  noRoute: {
    id: 'tripSummary.noRoute',
    defaultMessage: 'No route was recorded on this trip.',
  },
  noCatches: {
    id: 'tripSummary.noCatches',
    defaultMessage: 'No catches on this trip.',
  },
  exportGpx: {id: 'tripSummary.exportGpx', defaultMessage: 'Export GPX'},
  exportTitle: {
    id: 'tripSummary.exportTitle',
    defaultMessage: 'Export your exact route?',
  },
  exportMessage: {
    id: 'tripSummary.exportMessage',
    defaultMessage:
      'Anyone who gets the file can see where you went and where you stopped to fish.',
  },
  exportConfirm: {id: 'tripSummary.exportConfirm', defaultMessage: 'Export'},
  deleteTitle: {
    id: 'tripSummary.deleteTitle',
    defaultMessage: 'Delete this trip?',
  },
  deleteMessage: {
    id: 'tripSummary.deleteMessage',
    defaultMessage:
      'Its route is deleted for good. Its catches stay in your Journal.',
  },
  deleteConfirm: {
    id: 'tripSummary.deleteConfirm',
    defaultMessage: 'Delete trip',
  },
  deleted: {id: 'tripSummary.deleted', defaultMessage: 'This trip was deleted'},
  uploadRefused: {
    id: 'tripSummary.uploadRefused',
    defaultMessage: 'This trip isn’t backed up to your account. {reason}',
  },
  deleteRefused: {
    id: 'tripSummary.deleteRefused',
    defaultMessage: 'This trip wasn’t deleted from your account. {reason}',
  },
});

export const errorMessages = defineMessages({
  network: {
    id: 'tripSummary.error.network',
    defaultMessage:
      'This trip was recorded on another phone. Go online to export it.',
  },
  trip_incomplete: {
    id: 'tripSummary.error.incomplete',
    defaultMessage:
      'This trip is still uploading. Open Tailspan on the phone that recorded it, then try again.',
  },
});
