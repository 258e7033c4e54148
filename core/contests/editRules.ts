import type {ContestDetails, ContestSettings} from './contest';

export type EditRefusal =
  'rules_locked' | 'deadline_locked' | 'visibility_locked';

export type EditableContest = ContestSettings &
  Pick<ContestDetails, 'areRulesLocked' | 'memberCount'>;

const serializeRules = (settings: ContestSettings): string =>
  JSON.stringify([
    settings.scoring,
    settings.maxCounted,
    Date.parse(settings.startAt),
    [...new Set(settings.speciesCodes)].sort(),
  ]);

/** Members of a private contest agreed to show their pictures only to each other. */
export const isVisibilityLocked = (contest: EditableContest): boolean =>
  contest.visibility === 'private' && contest.memberCount > 1;

/** A contest that has entries and has ended cannot be reopened. */
export const isDeadlineLocked = (
  contest: EditableContest,
  nowMs: number,
): boolean => contest.areRulesLocked && nowMs > Date.parse(contest.endAt);

const isDeadlineEditAllowed = (
  contest: EditableContest,
  edit: ContestSettings,
  nowMs: number,
): boolean => {
  const differences = [
    Date.parse(edit.endAt) - Date.parse(contest.endAt),
    edit.lateUploadHours - contest.lateUploadHours,
  ];
  // Shortening would let an organizer who is in the lead end the contest.
  return differences.every(difference =>
    isDeadlineLocked(contest, nowMs) ? difference === 0 : difference >= 0,
  );
};

export const getEditRefusal = (
  contest: EditableContest,
  edit: ContestSettings,
  nowMs: number,
): EditRefusal | null => {
  if (isVisibilityLocked(contest) && edit.visibility === 'public') {
    return 'visibility_locked';
  }
  if (!contest.areRulesLocked) {
    return null;
  }
  if (serializeRules(edit) !== serializeRules(contest)) {
    return 'rules_locked';
  }
  return isDeadlineEditAllowed(contest, edit, nowMs) ? null : 'deadline_locked';
};
