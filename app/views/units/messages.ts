import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'unitSettings.title', defaultMessage: 'Units'},
  description: {
    id: 'unitSettings.description',
    defaultMessage: 'Used for catches, weather and trips, on all your phones.',
  },
  measure: {id: 'unitSettings.measure', defaultMessage: 'Measure'},
  example: {id: 'unitSettings.example', defaultMessage: 'Example'},
  length: {id: 'unitSettings.length', defaultMessage: 'Length and girth'},
  weight: {id: 'unitSettings.weight', defaultMessage: 'Estimated weight'},
  distance: {id: 'unitSettings.distance', defaultMessage: 'Distance'},
  elevation: {id: 'unitSettings.elevation', defaultMessage: 'Elevation'},
  temperature: {id: 'unitSettings.temperature', defaultMessage: 'Temperature'},
  wind: {id: 'unitSettings.wind', defaultMessage: 'Wind'},
  pressure: {id: 'unitSettings.pressure', defaultMessage: 'Pressure'},
});

export const unitSystemMessages = defineMessages({
  imperial: {id: 'unitSettings.system.imperial', defaultMessage: 'inches/lb'},
  metric: {id: 'unitSettings.system.metric', defaultMessage: 'cm/kg'},
});

export const unitSystemCaptions = defineMessages({
  imperial: {id: 'unitSettings.caption.imperial', defaultMessage: 'Imperial'},
  metric: {id: 'unitSettings.caption.metric', defaultMessage: 'Metric'},
});
