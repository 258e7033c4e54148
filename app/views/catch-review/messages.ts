import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'catchReview.title', defaultMessage: 'Review'},
  picture: {id: 'catchReview.picture', defaultMessage: 'Picture of the catch'},
  measuring: {id: 'catchReview.measuring', defaultMessage: 'Measuring…'},
  queued: {
    id: 'catchReview.queued',
    defaultMessage: 'Queued — will measure when online',
  },
  waitingForMarker: {
    id: 'catchReview.waitingForMarker',
    defaultMessage:
      'Register the marker in this picture, and the catch will be measured.',
  },
  register: {id: 'catchReview.register', defaultMessage: 'Register'},
  storedOnPhone: {
    id: 'catchReview.storedOnPhone',
    defaultMessage:
      'Your catch is safe on this phone. If the whole fish and the marker are in the picture, let it go.',
  },
  retake: {id: 'catchReview.retake', defaultMessage: 'Retake'},
  saved: {id: 'catchReview.saved', defaultMessage: 'Saved to your journal'},
  deleteTitle: {
    id: 'catchReview.deleteTitle',
    defaultMessage: 'Delete this catch?',
  },
  deleteMessage: {
    id: 'catchReview.deleteMessage',
    defaultMessage:
      'It’s removed from your journal, contests and posts. This can’t be undone.',
  },
  length: {id: 'catchReview.length', defaultMessage: 'Length'},
  girth: {id: 'catchReview.girth', defaultMessage: 'Girth'},
  weight: {id: 'catchReview.weight', defaultMessage: 'Estimated weight'},
  girthLabel: {id: 'catchReview.girthLabel', defaultMessage: 'Girth {girth}'},
  verified: {id: 'catchReview.verified', defaultMessage: 'Verified'},
  verifiedTitle: {
    id: 'catchReview.verifiedTitle',
    defaultMessage: 'Verified length and girth',
  },
  verifiedExplanation: {
    id: 'catchReview.verifiedExplanation',
    defaultMessage:
      'Your registered marker was found in a picture taken in Tailspan, and gave the scale.\n\nLength runs from snout to tail tip along the body; ± shows how far off it may be. Girth is worked out from the body’s depth and the species. Weight is calculated from both, so it’s always an estimate.',
  },
  species: {id: 'catchReview.species', defaultMessage: 'Species'},
  confidence: {
    id: 'catchReview.confidence',
    defaultMessage: '{percent} sure',
  },
  speciesRequired: {
    id: 'catchReview.speciesRequired',
    defaultMessage: 'We’re not sure of this one. Choose the species to save.',
  },
  otherSpecies: {
    id: 'catchReview.otherSpecies',
    defaultMessage: 'Another species',
  },
  chooseSpecies: {
    id: 'catchReview.chooseSpecies',
    defaultMessage: 'Choose the species',
  },
  withdrawalWarning: {
    id: 'catchReview.withdrawalWarning',
    defaultMessage: 'Changing the species takes this catch out of any contest.',
  },
  weather: {id: 'catchReview.weather', defaultMessage: 'Weather'},
  weatherDetails: {
    id: 'catchReview.weatherDetails',
    defaultMessage: 'Wind {wind} · Pressure {pressure}',
  },
  weatherCredit: {
    id: 'catchReview.weatherCredit',
    defaultMessage: 'Weather data by Open-Meteo.com (CC BY 4.0)',
  },
  weatherMissing: {
    id: 'catchReview.weatherMissing',
    defaultMessage: 'No weather has been recorded for this catch.',
  },
  weatherNeedsLocation: {
    id: 'catchReview.weatherNeedsLocation',
    defaultMessage: 'There’s no weather until this catch has a location.',
  },
  lookUpWeather: {
    id: 'catchReview.lookUpWeather',
    defaultMessage: 'Look up weather',
  },
  playVideo: {id: 'catchReview.playVideo', defaultMessage: 'Play video'},
  pauseVideo: {id: 'catchReview.pauseVideo', defaultMessage: 'Pause video'},
  showPicture: {
    id: 'catchReview.showPicture',
    defaultMessage: 'Show the picture',
  },
  playbackFailed: {
    id: 'catchReview.playbackFailed',
    defaultMessage: 'This video can’t be played on this phone.',
  },
  hideLines: {
    id: 'catchReview.hideLines',
    defaultMessage: 'Hide measuring lines',
  },
  showLines: {
    id: 'catchReview.showLines',
    defaultMessage: 'Show measuring lines',
  },
});

export const failReasonMessages = defineMessages({
  marker_not_found: {
    id: 'catchReview.failure.markerNotFound',
    defaultMessage:
      'Marker not found — retake with the ball or bar fully in frame',
  },
  marker_too_small: {
    id: 'catchReview.failure.markerTooSmall',
    defaultMessage:
      'Marker too small — move closer or use a bigger marker, and retake',
  },
  fish_not_found: {
    id: 'catchReview.failure.fishNotFound',
    defaultMessage:
      'Fish not found — retake with the fish side-on and in clear view',
  },
  fish_not_in_frame: {
    id: 'catchReview.failure.fishNotInFrame',
    defaultMessage:
      'Fish cut off — step back and retake with the snout and tail in frame',
  },
  length_out_of_range: {
    id: 'catchReview.failure.lengthOutOfRange',
    defaultMessage:
      'That length can’t be right — retake with the marker level with the fish',
  },
  video_too_long: {
    id: 'catchReview.failure.videoTooLong',
    defaultMessage: 'Video too long — retake in 10 seconds or less',
  },
  unreadable_media: {
    id: 'catchReview.failure.unreadableMedia',
    defaultMessage: 'The picture couldn’t be read — retake it',
  },
});

export const refusalMessages = defineMessages({
  upload: {
    id: 'catchReview.refusal.upload',
    defaultMessage: 'Not uploaded. {reason}',
  },
  edit: {
    id: 'catchReview.refusal.edit',
    defaultMessage: 'Your last change wasn’t synced. {reason}',
  },
  delete: {
    id: 'catchReview.refusal.delete',
    defaultMessage: 'Not deleted. {reason}',
  },
});

export const weatherMessages = defineMessages({
  clear: {id: 'catchReview.weather.clear', defaultMessage: 'Clear'},
  partly_cloudy: {
    id: 'catchReview.weather.partlyCloudy',
    defaultMessage: 'Partly cloudy',
  },
  overcast: {id: 'catchReview.weather.overcast', defaultMessage: 'Overcast'},
  fog: {id: 'catchReview.weather.fog', defaultMessage: 'Fog'},
  drizzle: {id: 'catchReview.weather.drizzle', defaultMessage: 'Drizzle'},
  rain: {id: 'catchReview.weather.rain', defaultMessage: 'Rain'},
  showers: {id: 'catchReview.weather.showers', defaultMessage: 'Showers'},
  snow: {id: 'catchReview.weather.snow', defaultMessage: 'Snow'},
  thunderstorm: {
    id: 'catchReview.weather.thunderstorm',
    defaultMessage: 'Thunderstorm',
  },
});
