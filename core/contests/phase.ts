import type {ContestSettings} from './contest';

const HOUR_MS = 60 * 60 * 1000;

export type ContestSchedule = Pick<
  ContestSettings,
  'startAt' | 'endAt' | 'lateUploadHours'
>;

export type ContestPhase = 'upcoming' | 'open' | 'lateUploads' | 'closed';

/** Returns the last instant at which the server accepts an entry. */
export const getEntryDeadlineMs = (schedule: ContestSchedule): number =>
  Date.parse(schedule.endAt) + schedule.lateUploadHours * HOUR_MS;

export const getContestPhase = (
  schedule: ContestSchedule,
  nowMs: number,
): ContestPhase => {
  if (nowMs < Date.parse(schedule.startAt)) {
    return 'upcoming';
  }
  if (nowMs <= Date.parse(schedule.endAt)) {
    return 'open';
  }
  return nowMs <= getEntryDeadlineMs(schedule) ? 'lateUploads' : 'closed';
};

export const isCapturedDuringContest = (
  schedule: ContestSchedule,
  capturedAt: string,
): boolean => getContestPhase(schedule, Date.parse(capturedAt)) === 'open';
