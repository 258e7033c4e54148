import {defineMessages} from './defineMessages';

// Unit labels are messages because Hermes does not reliably support NumberFormat's unit style.
export const unitMessages = defineMessages({
  centimetre: {id: 'unit.centimetre', defaultMessage: '{value} cm'},
  inch: {id: 'unit.inch', defaultMessage: '{value} in'},
  gram: {id: 'unit.gram', defaultMessage: '{value} g'},
  kilogram: {id: 'unit.kilogram', defaultMessage: '{value} kg'},
  ounce: {id: 'unit.ounce', defaultMessage: '{value} oz'},
  pound: {id: 'unit.pound', defaultMessage: '{value} lb'},
  metre: {id: 'unit.metre', defaultMessage: '{value} m'},
  kilometre: {id: 'unit.kilometre', defaultMessage: '{value} km'},
  foot: {id: 'unit.foot', defaultMessage: '{value} ft'},
  mile: {id: 'unit.mile', defaultMessage: '{value} mi'},
  celsius: {id: 'unit.celsius', defaultMessage: '{value} °C'},
  fahrenheit: {id: 'unit.fahrenheit', defaultMessage: '{value} °F'},
  kilometrePerHour: {
    id: 'unit.kilometrePerHour',
    defaultMessage: '{value} km/h',
  },
  milePerHour: {id: 'unit.milePerHour', defaultMessage: '{value} mph'},
  hectopascal: {id: 'unit.hectopascal', defaultMessage: '{value} hPa'},
  inchOfMercury: {id: 'unit.inchOfMercury', defaultMessage: '{value} inHg'},
  upperBound: {id: 'unit.upperBound', defaultMessage: 'under {quantity}'},
});
