import {defineMessages} from '../../i18n/defineMessages';

/** Keyed by API error code or validation code. */
export const contestErrorMessages = defineMessages({
  contest_closed: {
    id: 'contestError.contestClosed',
    defaultMessage: 'Contest closed',
  },
  contest_not_started: {
    id: 'contestError.contestNotStarted',
    defaultMessage: 'This contest hasn’t started yet.',
  },
  capture_outside_contest: {
    id: 'contestError.captureOutsideContest',
    defaultMessage: 'This fish wasn’t caught during the contest.',
  },
  capture_in_future: {
    id: 'contestError.captureInFuture',
    defaultMessage:
      'This catch is dated in the future. Check your phone’s clock before the next one.',
  },
  catch_not_measured: {
    id: 'contestError.catchNotMeasured',
    defaultMessage: 'Only a fish measured with your marker can be entered.',
  },
  species_required: {
    id: 'contestError.speciesRequired',
    defaultMessage: 'Choose the species first.',
  },
  species_not_allowed: {
    id: 'contestError.speciesNotAllowed',
    defaultMessage: 'This species isn’t part of the contest.',
  },
  species_without_record: {
    id: 'contestError.speciesWithoutRecord',
    defaultMessage: 'There’s no record length to score this species against.',
  },
  duplicate_picture: {
    id: 'contestError.duplicatePicture',
    defaultMessage: 'This picture is already in the contest.',
  },
  picture_rejected: {
    id: 'contestError.pictureRejected',
    defaultMessage: 'The organizer has rejected this picture.',
  },
  entry_rejected: {
    id: 'contestError.entryRejected',
    defaultMessage: 'The organizer has rejected this entry.',
  },
  contest_not_found: {
    id: 'contestError.contestNotFound',
    defaultMessage: 'This contest was deleted, or you’re no longer in it.',
  },
  membership_required: {
    id: 'contestError.membershipRequired',
    defaultMessage: 'Join the contest first.',
  },
  organizer_required: {
    id: 'contestError.organizerRequired',
    defaultMessage: 'Only the organizer can do this.',
  },
  organizer_cannot_leave: {
    id: 'contestError.organizerCannotLeave',
    defaultMessage:
      'You organize this contest, so you can delete it but not leave it.',
  },
  removed_from_contest: {
    id: 'contestError.removedFromContest',
    defaultMessage: 'The organizer removed you from this contest.',
  },
  display_name_required: {
    id: 'contestError.displayNameRequired',
    defaultMessage: 'Choose a display name first.',
  },
  invite_code_unknown: {
    id: 'contestError.inviteCodeUnknown',
    defaultMessage: 'No contest has this code. Check it with the organizer.',
  },
  invalid_invite_code: {
    id: 'contestError.invalidInviteCode',
    defaultMessage:
      'A code has 6 letters and digits, and never 0, 1, B, I, L, O, S, U or Z.',
  },
  end_before_start: {
    id: 'contestError.endBeforeStart',
    defaultMessage: 'The end has to be after the start.',
  },
  rules_locked: {
    id: 'contestError.rulesLocked',
    defaultMessage:
      'A fish has been entered, so the start, species and scoring can’t change.',
  },
  deadline_locked: {
    id: 'contestError.deadlineLocked',
    defaultMessage:
      'Once a fish is entered, the deadline can only be extended, and only before the end.',
  },
  visibility_locked: {
    id: 'contestError.visibilityLocked',
    defaultMessage:
      'Anglers joined this as a private contest, so it stays private.',
  },
});
