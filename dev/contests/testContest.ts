import {randomUUID} from 'node:crypto';
import type {Page} from '@tailspan/core/api/paging';
import type {ContestDetails} from '@tailspan/core/contests/contest';
import type {Entry, FlaggedEntry} from '@tailspan/core/contests/entry';
import type {Leaderboard} from '@tailspan/core/contests/leaderboard';
import type {NewContest} from '@tailspan/core/contests/schemas';
import type {AxiosResponse} from 'axios';
import type {CannedResult} from '../server/cannedMeasurer';
import {
  getSuccessBody,
  type TestAngler,
  type UploadOptions,
} from '../server/testAngler';

type Caller = Pick<TestAngler, 'api'>;

/** Returns an ISO instant; a negative hourCount is in the past. */
export const getInstantFromNow = (hourCount: number): string =>
  new Date(Date.now() + hourCount * 60 * 60 * 1000).toISOString();

/** The defaults make a private length contest that is open now. */
export const createContestRequest = (
  overrides: Partial<NewContest> = {},
): NewContest => ({
  id: randomUUID(),
  name: 'Spring Open',
  visibility: 'private',
  startAt: getInstantFromNow(-48),
  endAt: getInstantFromNow(48),
  speciesCodes: [],
  scoring: 'length',
  maxCounted: 3,
  lateUploadHours: 0,
  ...overrides,
});

/** Drives one contest over HTTP. Methods that return an AxiosResponse resolve for every status. */
export class TestContest {
  readonly id: string;
  readonly path: string;

  constructor(
    readonly organizer: Caller,
    readonly details: ContestDetails,
  ) {
    this.id = details.id;
    this.path = `/contests/${details.id}`;
  }

  postJoin({api}: Caller): Promise<AxiosResponse> {
    const {inviteCode} = this.details;
    return inviteCode
      ? api.post('/contests/join', {inviteCode})
      : api.put(`${this.path}/membership`);
  }

  postEntry({api}: Caller, catchId: string): Promise<AxiosResponse> {
    return api.post(`${this.path}/entries`, {catchId});
  }

  /** Uploads a catch with the canned result, then submits it. */
  async postNewEntry(
    angler: TestAngler,
    result?: CannedResult,
    upload?: UploadOptions,
  ): Promise<AxiosResponse> {
    const {id} = await angler.uploadCatch({...upload, result});
    return this.postEntry(angler, id);
  }

  async addEntry(
    angler: TestAngler,
    result?: CannedResult,
    upload?: UploadOptions,
  ): Promise<Entry> {
    return getSuccessBody(await this.postNewEntry(angler, result, upload));
  }

  putSettings(edit: Partial<NewContest>): Promise<AxiosResponse> {
    return this.organizer.api.put(this.path, {...this.details, ...edit});
  }

  async rejectEntry(entryId: string, reason = 'Not a bass'): Promise<void> {
    const url = `${this.path}/entries/${entryId}/rejection`;
    getSuccessBody(await this.organizer.api.post(url, {reason}));
  }

  async getLeaderboard({api}: Caller = this.organizer): Promise<Leaderboard> {
    return getSuccessBody(await api.get(`${this.path}/leaderboard`));
  }

  /** Returns the leaderboard as [displayName, score] pairs. */
  async getScores(viewer?: Caller): Promise<Array<[string, number]>> {
    const {items} = await this.getLeaderboard(viewer);
    return items.map(({displayName, score}) => [displayName, score]);
  }

  async listFlaggedEntries(): Promise<FlaggedEntry[]> {
    const url = `${this.path}/entries/flagged`;
    return getSuccessBody<Page<FlaggedEntry>>(await this.organizer.api.get(url))
      .items;
  }
}

/** The organizer and the members need display names. Members join in order. */
export const createTestContest = async (
  organizer: Caller,
  members: Caller[] = [],
  overrides?: Partial<NewContest>,
): Promise<TestContest> => {
  const response = await organizer.api.post(
    '/contests',
    createContestRequest(overrides),
  );
  const contest = new TestContest(organizer, getSuccessBody(response));
  for (const member of members) {
    getSuccessBody(await contest.postJoin(member));
  }
  return contest;
};
