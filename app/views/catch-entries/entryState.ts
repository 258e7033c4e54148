import type {Contest} from '@tailspan/core/contests/contest';
import {
  type EntryCandidate,
  getIneligibilityReason,
  type IneligibilityReason,
} from '@tailspan/core/contests/eligibility';
import {
  getEntryDeadlineMs,
  isCapturedDuringContest,
} from '@tailspan/core/contests/phase';
import {millisecondsInWeek} from 'date-fns/constants';
import type {ApiFailure} from '../../api/apiError';
import type {LocalEntry} from '../../database/tables/contests';

export type EntryState =
  | {status: 'eligible' | 'submitting' | 'withdrawing'}
  | {status: 'entered'; score: number}
  | {status: 'rejected'; reason: string}
  | {status: 'ineligible'; reason: IneligibilityReason}
  | {status: 'refused'; refusal: ApiFailure};

export const getEntryState = (
  contest: Contest,
  candidate: EntryCandidate,
  entry: LocalEntry | undefined,
  nowMs: number,
): EntryState => {
  const {serverEntry, pendingAction, refusal}: Partial<LocalEntry> =
    entry ?? {};
  if (serverEntry?.rejectionReason) {
    return {status: 'rejected', reason: serverEntry.rejectionReason};
  }
  if (pendingAction === 'submit') {
    return {status: 'submitting'};
  }
  // A species edit that is still in the outbox is going to withdraw the entry.
  if (serverEntry && serverEntry.speciesCode === candidate.speciesCode) {
    return pendingAction === 'withdraw'
      ? {status: 'withdrawing'}
      : {status: 'entered', score: serverEntry.score};
  }
  const reason = getIneligibilityReason(contest, candidate, nowMs);
  // An unmeasured catch can be entered: its entry waits in the outbox.
  if (reason !== null && reason !== 'catch_not_measured') {
    return {status: 'ineligible', reason};
  }
  return refusal ? {status: 'refused', refusal} : {status: 'eligible'};
};

/** False for a contest that closed over a week ago and does not span the capture. */
export const isContestRelevant = (
  contest: Contest,
  capturedAt: string,
  nowMs: number,
): boolean =>
  isCapturedDuringContest(contest, capturedAt) ||
  nowMs - getEntryDeadlineMs(contest) <= millisecondsInWeek;
