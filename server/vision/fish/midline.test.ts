import fc from 'fast-check';
import {getDistance, getPolylineLength} from '../geometry';
import type {Point} from '../types';
import {fitMidline, getEndDirection} from './midline';

const LENGTH = 200;
const DEPTH = 50;

/** An elliptical body around a circular arc of LENGTH, whose ends differ in direction by bendAngle. */
const createFish = ({bendAngle = 1e-6, rotation = 0, humpHeight = 0}) => {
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
    const profile = Math.sqrt(1 - ((2 * along) / LENGTH) ** 2);
    const halfDepth = Math.round((profile * DEPTH) / 2);
    for (
      let across = -halfDepth;
      across <= halfDepth + profile * humpHeight;
      across++
    ) {
      region.push(toPoint(along, across));
    }
  }
  return {region, snout: toPoint(-LENGTH / 2, 0), tail: toPoint(LENGTH / 2, 0)};
};

const measureMidline = ({region, snout, tail}: ReturnType<typeof createFish>) =>
  getPolylineLength(fitMidline(region, snout, tail));

const rotations = fc.double({min: -Math.PI, max: Math.PI, noNaN: true});
const bendAngles = fc.oneof(
  fc.double({min: 0.01, max: 1.5, noNaN: true}),
  fc.double({min: -1.5, max: -0.01, noNaN: true}),
);

describe('fitMidline', () => {
  it('runs from the snout to the tail', () => {
    const {region, snout, tail} = createFish({bendAngle: 1, rotation: 2});

    const midline = fitMidline(region, snout, tail);

    expect(getDistance(midline[0], snout)).toBeCloseTo(0);
    expect(getDistance(midline[midline.length - 1], tail)).toBeCloseTo(0);
  });

  it('is straight for a straight fish at any rotation', () => {
    fc.assert(
      fc.property(rotations, rotation => {
        expect(measureMidline(createFish({rotation}))).toBeCloseTo(LENGTH);
      }),
      {numRuns: 30},
    );
  });

  it('gives the arc length of a bent fish within 0.75%', () => {
    fc.assert(
      fc.property(bendAngles, rotations, (bendAngle, rotation) => {
        const length = measureMidline(createFish({bendAngle, rotation}));
        expect(Math.abs(length / LENGTH - 1)).toBeLessThan(0.0075);
      }),
      {numRuns: 30},
    );
  });

  it('does not count a humped back as a bend', () => {
    expect(measureMidline(createFish({humpHeight: 20}))).toBeCloseTo(LENGTH, 0);
  });

  it('spans a part of the body that is missing from the region', () => {
    const fish = createFish({});
    const region = fish.region.filter(({x}) => x < 60);

    expect(measureMidline({...fish, region})).toBeCloseTo(LENGTH);
  });
});

describe('getEndDirection', () => {
  it('points out of a straight fish along its axis', () => {
    const {region, ...endpoints} = createFish({});

    expect(getEndDirection(region, endpoints, 'snout').x).toBeCloseTo(-1);
  });

  it('follows the tangent of a bent fish', () => {
    const {region, ...endpoints} = createFish({bendAngle: 1});

    const {x, y} = getEndDirection(region, endpoints, 'tail');

    expect(Math.atan2(y, x)).toBeCloseTo(0.5, 1);
  });
});
