import fc from 'fast-check';
import {getDistance, getPolylineLength} from '../geometry';
import type {Point} from '../types';
import {estimateBend, type FishShape} from './bend';
import {getEndDirection, traceMidline} from './midline';

const LENGTH = 200;

/**
 * An elliptical body around a spine that is a circular arc of LENGTH, whose ends differ in direction
 * by bendAngle. The snout and the tail lie humpHeight from the spine, towards the belly. As on a
 * real fish, the hump peaks a third of the way from the snout.
 */
const createFish = ({
  bendAngle = 1e-6,
  rotation = 0,
  depth = 40,
  humpHeight = 0,
}): FishShape => {
  const radius = LENGTH / bendAngle;
  const toPoint = (along: number, across: number): Point => {
    const x = (radius - across) * Math.sin(along / radius);
    const y = radius - (radius - across) * Math.cos(along / radius);
    return {
      x: x * Math.cos(rotation) - y * Math.sin(rotation),
      y: x * Math.sin(rotation) + y * Math.cos(rotation),
    };
  };
  const region: Point[] = [];
  for (let along = -LENGTH / 2; along <= LENGTH / 2; along++) {
    const position = (2 * along) / LENGTH;
    const halfDepth = Math.round((Math.sqrt(1 - position ** 2) * depth) / 2);
    const humpProfile = (1 - position ** 2) * (1 - 1.2 * position);
    for (let across = -halfDepth; across <= halfDepth; across++) {
      region.push(toPoint(along, across + humpHeight * (humpProfile - 1)));
    }
  }
  return {
    region,
    snout: toPoint(-LENGTH / 2, -humpHeight),
    tail: toPoint(LENGTH / 2, -humpHeight),
    uprightProbability: (1 - Math.sign(humpHeight)) / 2,
  };
};

const getMidline = (fish: FishShape) => traceMidline(fish, estimateBend(fish));

const getLengthError = (fish: FishShape) =>
  Math.abs(getPolylineLength(getMidline(fish)) / LENGTH - 1);

const rotations = fc.double({min: -Math.PI, max: Math.PI, noNaN: true});
const bendAngles = fc.oneof(
  fc.double({min: 0.01, max: 1.5, noNaN: true}),
  fc.double({min: -1.5, max: -0.01, noNaN: true}),
);

describe('the midline of an estimated bend', () => {
  it('runs from the snout to the tail', () => {
    const fish = createFish({bendAngle: 1, rotation: 2});

    const midline = getMidline(fish);

    expect(getDistance(midline[0], fish.snout)).toBeCloseTo(0);
    expect(getDistance(midline[midline.length - 1], fish.tail)).toBeCloseTo(0);
  });

  it('is straight for a straight fish at any rotation', () => {
    fc.assert(
      fc.property(rotations, rotation => {
        expect(getLengthError(createFish({rotation}))).toBeLessThan(0.0001);
      }),
      {numRuns: 30},
    );
  });

  it('gives the arc length of a bent fish within 0.5%', () => {
    fc.assert(
      fc.property(bendAngles, rotations, (bendAngle, rotation) => {
        const fish = createFish({bendAngle, rotation});
        expect(getLengthError(fish)).toBeLessThan(0.005);
      }),
      {numRuns: 30},
    );
  });

  it.each([10, -10])(
    'does not count a hump of height %d as a bend',
    humpHeight => {
      const fish = createFish({depth: 70, humpHeight});

      expect(getLengthError(fish)).toBeLessThan(0.0005);
    },
  );

  it.each([
    ['back', 0.9],
    ['belly', -0.9],
  ])(
    'measures a humped fish that is bent towards its %s within 0.5%',
    (_, bendAngle) => {
      const fish = createFish({bendAngle, depth: 70, humpHeight: 7});

      expect(getLengthError(fish)).toBeLessThan(0.005);
    },
  );

  it('changes by under 0.1% as the likelier side of the back changes', () => {
    const fish = createFish({bendAngle: 0.9, depth: 70, humpHeight: 7});
    const getLength = (uprightProbability: number) =>
      getPolylineLength(getMidline({...fish, uprightProbability}));

    expect(Math.abs(getLength(0.49) - getLength(0.51))).toBeLessThan(
      0.001 * LENGTH,
    );
  });

  it('spans a part of the body that is missing from the region', () => {
    const fish = createFish({});
    const region = fish.region.filter(({x}) => x < 60);

    expect(getLengthError({...fish, region})).toBeLessThan(0.0001);
  });
});

describe('getEndDirection', () => {
  it('points out of a straight fish along its axis', () => {
    const fish = createFish({});

    const {x} = getEndDirection(fish, estimateBend(fish), 'snout');

    expect(x).toBeCloseTo(-1);
  });

  it('follows the tangent of a bent fish', () => {
    const fish = createFish({bendAngle: 1});

    const {x, y} = getEndDirection(fish, estimateBend(fish), 'tail');

    expect(Math.atan2(y, x)).toBeCloseTo(0.5, 1);
  });
});
