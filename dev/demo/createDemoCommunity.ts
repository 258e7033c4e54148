import type {NewContest} from '@tailspan/core/contests/schemas';
import {createTestContest} from '../contests/testContest';
import {addFollower, publishPost} from '../posts/testPosts';
import {getSuccessBody, type TestAngler} from '../server/testAngler';
import type {DemoCatch} from './demoCatches';
import {type DemoSeed, getDemoId, getDemoInstant} from './demoSeed';

const CONTEST_START = {daysAgo: 7, localHour: 6};
const CONTEST_END = {daysAgo: -180, localHour: 18};

export interface DemoMember {
  angler: TestAngler;
  catches: Array<DemoCatch & {id: string}>;
  caption?: string;
}

type ContestRules = Pick<
  NewContest,
  'name' | 'visibility' | 'scoring' | 'maxCounted' | 'speciesCodes'
>;

const listRecentCatches = ({catches}: DemoMember) =>
  catches.filter(({daysAgo}) => daysAgo < CONTEST_START.daysAgo);

/** The first member is the organizer. Everyone enters each eligible catch. */
const createContest = async (
  seed: DemoSeed,
  members: DemoMember[],
  rules: ContestRules,
): Promise<void> => {
  const [organizer, ...otherAnglers] = members.map(({angler}) => angler);
  const contest = await createTestContest(organizer, otherAnglers, {
    ...rules,
    id: getDemoId(seed, rules.name),
    startAt: getDemoInstant(seed, CONTEST_START),
    endAt: getDemoInstant(seed, CONTEST_END),
  });
  const isAllowed = ({species}: DemoCatch) =>
    rules.speciesCodes.length === 0 || rules.speciesCodes.includes(species);
  for (const member of members) {
    for (const {id} of listRecentCatches(member).filter(isAllowed)) {
      getSuccessBody(await contest.postEntry(member.angler, id));
    }
  }
  // A corrected species raises a flag, which an organizer would have cleared by now.
  for (const {id} of await contest.listFlaggedEntries()) {
    getSuccessBody(
      await organizer.api.post(`${contest.path}/entries/${id}/approval`),
    );
  }
};

/** Creates one contest that demoMember organizes, one that it has joined, and its feed. */
export const createDemoCommunity = async (
  seed: DemoSeed,
  demoMember: DemoMember,
  rivals: DemoMember[],
): Promise<void> => {
  await createContest(seed, [demoMember, ...rivals], {
    name: 'River Rats Season Cup',
    visibility: 'private',
    scoring: 'percentRecord',
    maxCounted: 2,
    speciesCodes: [],
  });
  await createContest(seed, [...rivals, demoMember], {
    name: 'Big Bass Open',
    visibility: 'public',
    scoring: 'length',
    maxCounted: 1,
    speciesCodes: ['largemouth-bass'],
  });

  for (const rival of rivals.filter(({caption}) => caption)) {
    await addFollower(rival.angler, demoMember.angler);
    await addFollower(demoMember.angler, rival.angler);
  }
  for (const author of [demoMember, ...rivals].filter(({caption}) => caption)) {
    await publishPost(author.angler, {
      id: getDemoId(seed, `post ${author.angler.id}`),
      catchIds: listRecentCatches(author).map(({id}) => id),
      caption: author.caption,
    });
  }
};
