import fc from 'fast-check';
import {rankEntries, selectCountedEntries} from './ranking';

const getRankedIds = (entries, maxCounted) =>
  rankEntries(entries, maxCounted).map(standing => standing.anglerId);

const createEntry = (anglerId, score, capturedAtMs = 0) => ({
  id: `${anglerId}-${score}-${capturedAtMs}`,
  anglerId,
  score,
  capturedAtMs,
});

// Narrow ranges make ties frequent.
const entriesArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    anglerId: fc.constantFrom('ana', 'ben', 'cy', 'dee'),
    score: fc.integer({min: 1, max: 8}).map(tenths => tenths / 10),
    capturedAtMs: fc.nat(3),
  }),
  {selector: entry => entry.id, minLength: 1, maxLength: 30},
);
const maxCountedArbitrary = fc.integer({min: 1, max: 10});

test('the total is the sum of the best maxCounted scores', () => {
  const entries = [300, 500, 400].map(score => createEntry('ana', score));
  expect(rankEntries(entries, 2)).toMatchObject([
    {score: 900, bestScore: 500, countedEntryCount: 2},
  ]);
});

test('equal totals are ordered by the best single fish', () => {
  const entries = [
    createEntry('ana', 400, 1),
    createEntry('ana', 400, 2),
    createEntry('ben', 500, 3),
    createEntry('ben', 300, 4),
  ];
  expect(getRankedIds(entries, 2)).toEqual(['ben', 'ana']);
});

test('equal totals and best fish are ordered by the earlier capture', () => {
  const entries = [createEntry('ana', 400, 2), createEntry('ben', 400, 1)];
  expect(getRankedIds(entries, 1)).toEqual(['ben', 'ana']);
});

test('the ranking does not depend on the order of submission', () => {
  const permutationArbitrary = entriesArbitrary.chain(entries =>
    fc.tuple(
      fc.constant(entries),
      fc.shuffledSubarray(entries, {minLength: entries.length}),
    ),
  );
  fc.assert(
    fc.property(
      permutationArbitrary,
      maxCountedArbitrary,
      ([entries, shuffledEntries], maxCounted) => {
        expect(rankEntries(shuffledEntries, maxCounted)).toEqual(
          rankEntries(entries, maxCounted),
        );
      },
    ),
  );
});

test('totals never increase down the ranking', () => {
  fc.assert(
    fc.property(
      entriesArbitrary,
      maxCountedArbitrary,
      (entries, maxCounted) => {
        const totals = rankEntries(entries, maxCounted).map(({score}) => score);
        expect(totals).toEqual([...totals].sort((left, right) => right - left));
      },
    ),
  );
});

test('no uncounted entry scores more than a counted one', () => {
  fc.assert(
    fc.property(
      entriesArbitrary,
      maxCountedArbitrary,
      (entries, maxCounted) => {
        const counted = selectCountedEntries(entries, maxCounted);
        const uncounted = entries.filter(entry => !counted.includes(entry));
        expect(
          Math.max(...uncounted.map(({score}) => score)),
        ).toBeLessThanOrEqual(Math.min(...counted.map(({score}) => score)));
      },
    ),
  );
});

test('one more entry never lowers the rank of its angler', () => {
  fc.assert(
    fc.property(
      entriesArbitrary,
      maxCountedArbitrary,
      (entries, maxCounted) => {
        const [{anglerId}, ...earlierEntries] = entries;
        const previousIndex = getRankedIds(earlierEntries, maxCounted).indexOf(
          anglerId,
        );
        fc.pre(previousIndex >= 0);
        expect(
          getRankedIds(entries, maxCounted).indexOf(anglerId),
        ).toBeLessThanOrEqual(previousIndex);
      },
    ),
  );
});

test('removing an angler keeps the order of the others', () => {
  fc.assert(
    fc.property(
      entriesArbitrary,
      maxCountedArbitrary,
      (entries, maxCounted) => {
        const remainingEntries = entries.filter(
          entry => entry.anglerId !== 'ana',
        );
        expect(getRankedIds(remainingEntries, maxCounted)).toEqual(
          getRankedIds(entries, maxCounted).filter(id => id !== 'ana'),
        );
      },
    ),
  );
});
