import {defineMessages} from '../../i18n/defineMessages';

/** Keyed by API error code. */
export const postErrorMessages = defineMessages({
  post_deleted: {
    id: 'postError.postDeleted',
    defaultMessage: 'This post was deleted. Go back and start a new one.',
  },
  catch_deleted: {
    id: 'postError.catchDeleted',
    defaultMessage:
      'One of these catches has been deleted. Clear your choice and choose again.',
  },
  catch_not_measured: {
    id: 'postError.catchNotMeasured',
    defaultMessage: 'Only measured catches can be posted.',
  },
  shared_contest_required: {
    id: 'postError.sharedContestRequired',
    defaultMessage:
      'You can follow only anglers who are in a contest with you.',
  },
  angler_blocked: {
    id: 'postError.anglerBlocked',
    defaultMessage: 'Unblock this angler first.',
  },
});
