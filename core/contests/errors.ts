import type {IneligibilityReason} from './eligibility';

interface ContestError {
  statusCode: number;
  message: string;
}

const createConflict = (message: string): ContestError => ({
  statusCode: 409,
  message,
});

const INELIGIBILITY_ERRORS: Record<IneligibilityReason, ContestError> = {
  contest_closed: createConflict('Contest closed'),
  contest_not_started: createConflict('startAt has not been reached'),
  capture_outside_contest: createConflict(
    'capturedAt is not between startAt and endAt',
  ),
  catch_not_measured: createConflict('The catch has no verified measurement'),
  species_required: createConflict('The species must be chosen first'),
  species_not_allowed: createConflict('The species is not in speciesCodes'),
  species_without_record: createConflict('The species has no record length'),
};

/** The status and message of every error code of the contest routes. */
export const CONTEST_ERRORS = {
  ...INELIGIBILITY_ERRORS,
  id_conflict: createConflict('Another contest has this id'),
  species_not_found: {
    statusCode: 422,
    message: 'speciesCodes has a code that is not in the species table',
  },
  contest_not_found: {statusCode: 404, message: 'Contest not found'},
  invite_code_unknown: {statusCode: 404, message: 'No contest has inviteCode'},
  membership_required: {statusCode: 403, message: 'Join the contest first'},
  organizer_required: {
    statusCode: 403,
    message: 'Only the organizer can use this route',
  },
  removed_from_contest: {
    statusCode: 403,
    message: 'The organizer removed this account from the contest',
  },
  display_name_required: createConflict('Set displayName on the account first'),
  organizer_cannot_leave: createConflict(
    'The organizer cannot leave; delete the contest instead',
  ),
  rules_locked: createConflict(
    'scoring, maxCounted, speciesCodes and startAt lock at the first entry',
  ),
  deadline_locked: createConflict(
    'After the first entry, endAt and lateUploadHours can only increase, and only before endAt',
  ),
  visibility_locked: createConflict(
    'A private contest with other members cannot become public',
  ),
  capture_in_future: createConflict(
    'capturedAt was over 5 minutes in the future at upload',
  ),
  duplicate_picture: createConflict('This picture is already in the contest'),
  picture_rejected: createConflict('The organizer rejected this picture'),
  entry_rejected: createConflict('A rejected entry cannot be changed'),
} satisfies Record<string, ContestError>;

export type ContestErrorCode = keyof typeof CONTEST_ERRORS;
