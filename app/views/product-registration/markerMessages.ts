import {defineMessages} from '../../i18n/defineMessages';

/** The name of each MarkerModel. */
export const markerMessages = defineMessages({
  bar: {id: 'marker.bar', defaultMessage: 'Printed bar'},
  ball40: {id: 'marker.ball40', defaultMessage: 'Table-tennis ball'},
  ball67: {id: 'marker.ball67', defaultMessage: 'Tennis ball'},
});
