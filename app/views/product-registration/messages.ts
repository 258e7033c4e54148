import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {
    id: 'productRegistration.title',
    defaultMessage: 'Register your marker',
  },
  guideTitle: {
    id: 'productRegistration.guideTitle',
    defaultMessage: 'How to measure',
  },
  besideStep: {
    id: 'productRegistration.besideStep',
    defaultMessage: 'Keep the marker beside the fish',
  },
  levelStep: {
    id: 'productRegistration.levelStep',
    defaultMessage: 'Hold it level with the fish',
  },
  sideOnStep: {
    id: 'productRegistration.sideOnStep',
    defaultMessage: 'Step back and capture side-on',
  },
  markerTitle: {
    id: 'productRegistration.markerTitle',
    defaultMessage: 'Your marker',
  },
  markerDescription: {
    id: 'productRegistration.markerDescription',
    defaultMessage: 'A ball or bar of known size gives each photo its scale.',
  },
  ball: {id: 'productRegistration.ball', defaultMessage: 'Ball'},
  bar: {id: 'productRegistration.bar', defaultMessage: 'Bar'},
  serial: {id: 'productRegistration.serial', defaultMessage: 'Serial'},
  serialHint: {
    id: 'productRegistration.serialHint',
    defaultMessage: 'The 9 letters and digits on your marker.',
  },
  register: {id: 'productRegistration.register', defaultMessage: 'Register'},
  registered: {
    id: 'productRegistration.registered',
    defaultMessage: 'Marker registered',
  },
  skip: {id: 'productRegistration.skip', defaultMessage: 'Skip'},
  noMarker: {
    id: 'productRegistration.noMarker',
    defaultMessage: 'I don’t have a marker yet',
  },
  newMarkerTitle: {
    id: 'productRegistration.newMarkerTitle',
    defaultMessage: 'Make your own marker',
  },
  issuedSerial: {
    id: 'productRegistration.issuedSerial',
    defaultMessage: 'Your serial',
  },
  sharePdf: {
    id: 'productRegistration.sharePdf',
    defaultMessage: 'Print or share the PDF',
  },
  useMarker: {
    id: 'productRegistration.useMarker',
    defaultMessage: 'Use this marker',
  },
});

export const instructionMessages = defineMessages({
  bar: {
    id: 'productRegistration.instructions.bar',
    defaultMessage:
      'The most accurate. Print it at 100%, cut it out and tape it to something flat and stiff. The serial is printed on it.',
  },
  ball40: {
    id: 'productRegistration.instructions.ball40',
    defaultMessage:
      'Any orange 40 mm table-tennis ball will do, and it floats. Write the serial on it in small letters.',
  },
  ball67: {
    id: 'productRegistration.instructions.ball67',
    defaultMessage:
      'A yellow tennis ball suits big fish. Write the serial on it in small letters.',
  },
});

export const serialErrorMessages = defineMessages({
  required: {
    id: 'productRegistration.error.required',
    defaultMessage: 'Enter the serial on your marker.',
  },
  invalid_serial: {
    id: 'productRegistration.error.invalidSerial',
    defaultMessage: 'That serial isn’t right. Check each character.',
  },
  serial_of_other_type: {
    id: 'productRegistration.error.serialOfOtherType',
    defaultMessage: 'That serial belongs to the other kind of marker.',
  },
});
