import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  start: {id: 'trip.start', defaultMessage: 'Start trip'},
  pause: {id: 'trip.pause', defaultMessage: 'Pause'},
  resume: {id: 'trip.resume', defaultMessage: 'Resume'},
  stop: {id: 'trip.stop', defaultMessage: 'Stop'},
  stopTitle: {id: 'trip.stopTitle', defaultMessage: 'Stop this trip?'},
  stopMessage: {
    id: 'trip.stopMessage',
    defaultMessage:
      'Its route and catches are saved. To take a break, pause it instead.',
  },
  stopConfirm: {id: 'trip.stopConfirm', defaultMessage: 'Stop and save'},
  recording: {id: 'trip.recording', defaultMessage: 'Recording'},
  paused: {id: 'trip.paused', defaultMessage: 'Paused'},
  searching: {id: 'trip.searching', defaultMessage: 'Searching for GPS…'},
  weakSignal: {id: 'trip.weakSignal', defaultMessage: 'Weak GPS signal'},
  noLocation: {id: 'trip.noLocation', defaultMessage: 'No location'},
  distance: {id: 'trip.distance', defaultMessage: 'Distance'},
  elevationGain: {id: 'trip.elevationGain', defaultMessage: 'Elevation gain'},
  duration: {id: 'trip.duration', defaultMessage: 'Duration'},
  catches: {id: 'trip.catches', defaultMessage: 'Catches'},
  foregroundOnly: {
    id: 'trip.foregroundOnly',
    defaultMessage:
      'Background location is off, so this trip records only while the app is open.',
  },
  locationDenied: {
    id: 'trip.locationDenied',
    defaultMessage:
      'Location access is off, so there is no route. Catches still join this trip.',
  },
  signalLost: {
    id: 'trip.signalLost',
    defaultMessage:
      'The route isn’t being recorded. Check that precise location is on, and move into the open.',
  },
  storageFailed: {
    id: 'trip.storageFailed',
    defaultMessage:
      'The route can’t be saved. Free some storage and keep the app open.',
  },
  allow: {id: 'trip.allow', defaultMessage: 'Allow'},
  backgroundTitle: {
    id: 'trip.backgroundTitle',
    defaultMessage: 'Record with the screen locked?',
  },
  backgroundMessage: {
    id: 'trip.backgroundMessage',
    defaultMessage:
      'Tailspan uses your location in the background to record your route, only until you pause or stop the trip. Choose to always allow location on the next screen.',
  },
  backgroundConfirm: {id: 'trip.backgroundConfirm', defaultMessage: 'Continue'},
  backgroundCancel: {id: 'trip.backgroundCancel', defaultMessage: 'Not now'},
  notificationTitle: {
    id: 'trip.notificationTitle',
    defaultMessage: 'Recording your trip',
  },
  notificationText: {
    id: 'trip.notificationText',
    defaultMessage: 'Open Tailspan to pause or stop.',
  },
  pastTrips: {id: 'trip.pastTrips', defaultMessage: 'Past trips'},
  emptyTitle: {id: 'trip.emptyTitle', defaultMessage: 'No trips yet'},
  emptyMessage: {
    id: 'trip.emptyMessage',
    defaultMessage:
      'A trip records your route, distance, climb and catches, even without a signal. Only you can see it.',
  },
  rowDetails: {
    id: 'trip.rowDetails',
    defaultMessage:
      '{distance} · {duration} · {count, plural, one {# catch} other {# catches}}',
  },
  syncRefused: {id: 'trip.syncRefused', defaultMessage: 'Not synced'},
  routeStart: {id: 'trip.routeStart', defaultMessage: 'Start of the route'},
  routeEnd: {id: 'trip.routeEnd', defaultMessage: 'End of the route'},
  currentPosition: {
    id: 'trip.currentPosition',
    defaultMessage: 'Your position',
  },
});
