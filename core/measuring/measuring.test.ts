import fc from 'fast-check';
import {estimateGirthMm} from './girth';
import {
  isLengthInRange,
  isMarkerLargeEnough,
  isVideoDurationAllowed,
} from './validation';
import {estimateWeightG} from './weight';

describe('estimateWeightG', () => {
  test('gives 1,557 g for a length of 500 mm and a girth of 300 mm', () => {
    expect(estimateWeightG(500, 300)).toBe(1557);
  });

  test('gives the smallest valid fish a weight above zero', () => {
    expect(estimateWeightG(50, 10)).toBe(1);
  });

  test('never falls as the length grows', () => {
    const size = fc.integer({min: 50, max: 3000});
    fc.assert(
      fc.property(size, size, fc.nat(500), (lengthMm, girthMm, growthMm) => {
        expect(
          estimateWeightG(lengthMm + growthMm, girthMm),
        ).toBeGreaterThanOrEqual(estimateWeightG(lengthMm, girthMm));
      }),
    );
  });
});

describe('estimateGirthMm', () => {
  test("multiplies the depth by the species' ratio", () => {
    expect(estimateGirthMm(120, 2.55)).toBe(306);
  });

  test('uses 2.46 for a species with no ratio', () => {
    expect(estimateGirthMm(100, null)).toBe(246);
  });
});

test.each([
  [49.9, false],
  [50, true],
  [3000, true],
  [3000.1, false],
  [NaN, false],
])('isLengthInRange(%d) is %s', (lengthMm, expected) => {
  expect(isLengthInRange(lengthMm)).toBe(expected);
});

test.each([
  {width: 2000, height: 1500},
  {width: 1500, height: 2000},
])(
  'a marker must span 1% of the long side of a $width x $height frame',
  frame => {
    expect(isMarkerLargeEnough(20, frame)).toBe(true);
    expect(isMarkerLargeEnough(19.9, frame)).toBe(false);
  },
);

test.each([
  [10_200, true],
  [11_000, false],
])('isVideoDurationAllowed(%d) is %s', (durationMs, expected) => {
  expect(isVideoDurationAllowed(durationMs)).toBe(expected);
});
