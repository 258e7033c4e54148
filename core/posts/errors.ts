/** The status and message of every error code that is particular to the post and follow routes. */
export const POST_ERRORS = {
  id_conflict: {statusCode: 409, message: 'Another post has this id'},
  post_deleted: {statusCode: 410, message: 'This post has been deleted'},
  display_name_required: {
    statusCode: 409,
    message: 'Set displayName on the account first',
  },
  catch_not_measured: {
    statusCode: 409,
    message: 'catchIds has a catch without a measurement',
  },
  shared_contest_required: {
    statusCode: 403,
    message: 'anglerId must be another member of one of your contests',
  },
  angler_blocked: {statusCode: 409, message: 'Unblock anglerId first'},
};

export type PostErrorCode = keyof typeof POST_ERRORS;
