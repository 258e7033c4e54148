import fc from 'fast-check';
import {calculateScore, sumScores} from './scoring';

const lengthArbitrary = fc
  .integer({min: 500, max: 30_000})
  .map(tenths => tenths / 10);

test.each([
  [500, 1000, 50],
  [400, 970, 41.2],
  [400, 410, 97.6],
  [100.5, 1000, 10.1],
  [1200, 1000, 120],
])('%d mm of a %d mm record scores %d', (lengthMm, recordMm, expected) => {
  expect(calculateScore('percentRecord', lengthMm, recordMm)).toBe(expected);
});

test('a length score is whole millimetres and needs no record', () => {
  expect(calculateScore('length', 412.5, null)).toBe(413);
});

test('a percent score throws without a record', () => {
  expect(() => calculateScore('percentRecord', 500, null)).toThrow(
    'recordLengthMm',
  );
});

test('a percent score is within 0.05 of the exact ratio', () => {
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (lengthMm, recordMm) => {
      const score = calculateScore('percentRecord', lengthMm, recordMm);
      expect(Math.abs(score - (lengthMm / recordMm) * 100)).toBeLessThan(
        0.05 + 1e-9,
      );
    }),
  );
});

test('a sum has no floating-point error', () => {
  expect(sumScores([0.1, 0.2])).toBe(0.3);
});

test('a sum does not depend on the order of the scores', () => {
  fc.assert(
    fc.property(fc.array(lengthArbitrary), scores => {
      expect(sumScores([...scores].reverse())).toBe(sumScores(scores));
    }),
  );
});
