import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'pinEditor.title', defaultMessage: 'Pin Location'},
  hint: {id: 'pinEditor.hint', defaultMessage: 'Tap the map to place the pin'},
  pin: {id: 'pinEditor.pin', defaultMessage: 'Catch location'},
  latitude: {id: 'pinEditor.latitude', defaultMessage: 'Latitude'},
  longitude: {id: 'pinEditor.longitude', defaultMessage: 'Longitude'},
  locate: {id: 'pinEditor.locate', defaultMessage: 'Use my location'},
  noFix: {
    id: 'pinEditor.noFix',
    defaultMessage:
      'Your location isn’t available. Tap the map or type the coordinates.',
  },
  locationDenied: {
    id: 'pinEditor.locationDenied',
    defaultMessage:
      'Location access is off. Allow it in your phone’s settings, or tap the map.',
  },
});

export const errorMessages = defineMessages({
  invalid_latitude: {
    id: 'pinEditor.error.latitude',
    defaultMessage: 'Enter degrees from -90 to 90, like 45.3489.',
  },
  invalid_longitude: {
    id: 'pinEditor.error.longitude',
    defaultMessage: 'Enter degrees from -180 to 180, like -111.7172.',
  },
});
