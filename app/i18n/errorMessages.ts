import {defineMessages} from './defineMessages';

/** Keyed by API error code or validation code. Features pass their own to useErrorFormat. */
export const errorMessages = defineMessages({
  unknown: {
    id: 'error.unknown',
    defaultMessage: 'Something went wrong. Try again.',
  },
  network: {
    id: 'error.network',
    defaultMessage:
      'Can’t reach Tailspan. Check your connection and try again.',
  },
  transient: {
    id: 'error.transient',
    defaultMessage: 'Tailspan is having trouble. Try again in a moment.',
  },
  refusal: {
    id: 'error.refusal',
    defaultMessage: 'Tailspan couldn’t accept this.',
  },
  disk_full: {
    id: 'error.diskFull',
    defaultMessage:
      'Your phone’s storage is full. Free up some space and try again.',
  },
  unauthenticated: {
    id: 'error.unauthenticated',
    defaultMessage: 'You’ve been signed out. Sign in again to carry on.',
  },
  not_found: {
    id: 'error.notFound',
    defaultMessage: 'This isn’t available any more.',
  },
  rate_limited: {
    id: 'error.rateLimited',
    defaultMessage: 'Too many tries. Wait a few minutes and try again.',
  },
  link_invalid: {
    id: 'error.linkInvalid',
    defaultMessage:
      'That link has expired or was already used. Ask for a new one.',
  },
  mail_send_failed: {
    id: 'error.mailSendFailed',
    defaultMessage:
      'The email couldn’t be sent. Check the address and try again.',
  },
  catch_deleted: {
    id: 'error.catchDeleted',
    defaultMessage: 'This catch has been deleted.',
  },
  media_missing: {
    id: 'error.mediaMissing',
    defaultMessage: 'The picture of this catch is missing.',
  },
  media_too_large: {
    id: 'error.mediaTooLarge',
    defaultMessage: 'This photo or video is too large to upload.',
  },
  unsupported_media: {
    id: 'error.unsupportedMedia',
    defaultMessage: 'Tailspan can’t measure this kind of file.',
  },
  unreadable_media: {
    id: 'error.unreadableMedia',
    defaultMessage: 'This photo or video is damaged and can’t be read.',
  },
  video_too_long: {
    id: 'error.videoTooLong',
    defaultMessage: 'This video is longer than 10 seconds.',
  },
  product_not_found: {
    id: 'error.productNotFound',
    defaultMessage: 'The marker for this catch isn’t registered.',
  },
  species_not_found: {
    id: 'error.speciesNotFound',
    defaultMessage: 'That species is no longer listed. Choose another.',
  },
  location_missing: {
    id: 'error.locationMissing',
    defaultMessage: 'Pin where you caught it first.',
  },
  weather_unavailable: {
    id: 'error.weatherUnavailable',
    defaultMessage: 'The weather isn’t available right now. Try again later.',
  },
  required: {id: 'error.required', defaultMessage: 'This is required.'},
  too_long: {id: 'error.tooLong', defaultMessage: 'This is too long.'},
  out_of_range: {
    id: 'error.outOfRange',
    defaultMessage: 'This is outside the allowed range.',
  },
  invalid_choice: {
    id: 'error.invalidChoice',
    defaultMessage: 'Choose one of the options.',
  },
  invalid_value: {
    id: 'error.invalidValue',
    defaultMessage: 'Check this and try again.',
  },
  invalid_email: {
    id: 'error.invalidEmail',
    defaultMessage: 'Enter an email address like name@example.com.',
  },
});
