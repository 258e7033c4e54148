import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'capture.title', defaultMessage: 'Capture'},
  photo: {id: 'capture.photo', defaultMessage: 'Photo'},
  video: {id: 'capture.video', defaultMessage: 'Video'},
  takePhoto: {id: 'capture.takePhoto', defaultMessage: 'Take photo'},
  startRecording: {
    id: 'capture.startRecording',
    defaultMessage: 'Start recording',
  },
  stopRecording: {
    id: 'capture.stopRecording',
    defaultMessage: 'Stop recording',
  },
  secondsLeft: {id: 'capture.secondsLeft', defaultMessage: '{seconds} s left'},
  guide: {
    id: 'capture.guide',
    defaultMessage: 'Whole fish, side-on, marker beside it',
  },
  level: {id: 'capture.level', defaultMessage: 'Level'},
  tilted: {id: 'capture.tilted', defaultMessage: 'Tilted {degrees}°'},
  activeMarker: {id: 'capture.activeMarker', defaultMessage: 'Marker: {name}'},
  markerSheetTitle: {
    id: 'capture.markerSheetTitle',
    defaultMessage: 'Which marker are you using?',
  },
  registerAnother: {
    id: 'capture.registerAnother',
    defaultMessage: 'Register another marker',
  },
  noMarker: {
    id: 'capture.noMarker',
    defaultMessage:
      'No marker registered. You can capture now and register later.',
  },
  register: {id: 'capture.register', defaultMessage: 'Register'},
  locationOff: {
    id: 'capture.locationOff',
    defaultMessage: 'Location is off. You can pin the catch later.',
  },
  cameraDeniedTitle: {
    id: 'capture.cameraDeniedTitle',
    defaultMessage: 'Tailspan needs the camera',
  },
  cameraDeniedMessage: {
    id: 'capture.cameraDeniedMessage',
    defaultMessage:
      'It measures your fish from a photo or video. Allow camera access in your phone’s settings.',
  },
  cameraFailedTitle: {
    id: 'capture.cameraFailedTitle',
    defaultMessage: 'The camera didn’t start',
  },
  cameraFailedMessage: {
    id: 'capture.cameraFailedMessage',
    defaultMessage: 'Close any other app that is using it, then try again.',
  },
});

export const captureErrorMessages = defineMessages({
  disk_full: {
    id: 'capture.error.diskFull',
    defaultMessage:
      'Your phone’s storage is full, so this one wasn’t saved. Your other catches are safe. Free up some space and capture again.',
  },
  unknown: {
    id: 'capture.error.unknown',
    defaultMessage:
      'That one wasn’t saved. Capture again before you let the fish go.',
  },
});
