import {Matrix, solve} from 'ml-matrix';
import {
  getCentroid,
  getDirection,
  getDistance,
  getNormal,
  interpolatePoint,
  offsetPoint,
} from '../geometry';
import {getMean} from '../statistics';
import type {Point} from '../types';

const SEGMENT_COUNT = 32;
/** The later sections may cross the caudal fin. */
const BODY_SECTION_COUNT = 20;
/**
 * Back and belly differ, the more so in a deep fish, so the middle of a straight fish's outline
 * arches by up to this times depth² / length. Counting that as a bend would lengthen the fish.
 */
const NATURAL_ARCH_FACTOR = 0.8;
/** In radians. The head and the caudal fin of a straight fish point this far off its axis. */
const NATURAL_END_ANGLES = {snout: 0.25, tail: 0.15};
/** In fish lengths from an endpoint: the back of the head, and the base of the caudal fin. */
const END_BASE_RANGE = {min: 0.16, max: 0.28};

export type FishEnd = 'snout' | 'tail';

interface CrossSection {
  /** From 0 at the snout to 1 at the tail. */
  position: number;
  /** The signed distance of the section's middle from the snout-to-tail line. */
  offset: number;
  depth: number;
}

const measureCrossSections = (
  region: Point[],
  snout: Point,
  tail: Point,
): CrossSection[] => {
  const direction = getDirection(snout, tail);
  const sectionWidth = getDistance(snout, tail) / SEGMENT_COUNT;
  const offsetsBySection = Array.from(
    {length: SEGMENT_COUNT},
    (): number[] => [],
  );
  for (const pixel of region) {
    const x = pixel.x - snout.x;
    const y = pixel.y - snout.y;
    const sectionIndex = Math.floor(
      (x * direction.x + y * direction.y) / sectionWidth,
    );
    offsetsBySection[sectionIndex]?.push(y * direction.x - x * direction.y);
  }
  return offsetsBySection.map((offsets, index) => {
    const position = (index + 0.5) / SEGMENT_COUNT;
    return offsets.length === 0
      ? {position, offset: 0, depth: 0}
      : {
          position,
          offset: getMean(offsets),
          depth: Math.max(...offsets) - Math.min(...offsets),
        };
  });
};

/** A C-shaped and an S-shaped bend, each 0 at both ends and about 1 at its extreme. */
const getBendBasis = (position: number): [number, number] => {
  const arch = 4 * position * (1 - position);
  return [arch, 2.6 * arch * (2 * position - 1)];
};

/** A smooth dead zone: an amplitude well under the threshold vanishes, and one well over it stays. */
const shrinkAmplitude = (amplitude: number, threshold: number): number =>
  amplitude ** 3 / Math.hypot(amplitude ** 2, threshold ** 2, Number.EPSILON);

/** Fits a smooth curve from snout to tail through the middle of the region's pixels. */
export const fitMidline = (
  region: Point[],
  snout: Point,
  tail: Point,
): Point[] => {
  const sections = measureCrossSections(region, snout, tail);
  const bodyDepth = Math.max(
    ...sections.slice(0, BODY_SECTION_COUNT).map(({depth}) => depth),
  );
  const naturalArch =
    (NATURAL_ARCH_FACTOR * bodyDepth ** 2) / getDistance(snout, tail);
  const [archAmplitude, waveAmplitude] = solve(
    new Matrix(sections.map(({position}) => getBendBasis(position))),
    Matrix.columnVector(sections.map(({offset}) => offset)),
  )
    .to1DArray()
    .map(amplitude => shrinkAmplitude(amplitude, naturalArch));

  const normal = getNormal(getDirection(snout, tail));
  return Array.from({length: SEGMENT_COUNT + 1}, (_, index) => {
    const position = index / SEGMENT_COUNT;
    const [arch, wave] = getBendBasis(position);
    return offsetPoint(
      interpolatePoint(snout, tail, position),
      normal,
      archAmplitude * arch + waveAmplitude * wave,
    );
  });
};

/** Returns the unit vector in which the head or the caudal fin points. */
export const getEndDirection = (
  region: Point[],
  endpoints: Record<FishEnd, Point>,
  end: FishEnd,
): Point => {
  const endpoint = endpoints[end];
  const oppositeEndpoint = endpoints[end === 'snout' ? 'tail' : 'snout'];
  const axis = getDirection(oppositeEndpoint, endpoint);
  const length = getDistance(oppositeEndpoint, endpoint);
  const basePixels = region.filter(pixel => {
    const distance = getDistance(pixel, endpoint) / length;
    return distance > END_BASE_RANGE.min && distance < END_BASE_RANGE.max;
  });
  if (basePixels.length === 0) {
    return axis;
  }
  const {x, y} = getDirection(getCentroid(basePixels), endpoint);
  const deflection = Math.atan2(
    axis.x * y - axis.y * x,
    axis.x * x + axis.y * y,
  );
  // On a circular arc, the tangent at the end turns further than the line from the base does.
  const tangentGain = 1 / (1 - (END_BASE_RANGE.min + END_BASE_RANGE.max) / 2);
  const angle =
    Math.atan2(axis.y, axis.x) +
    tangentGain * shrinkAmplitude(deflection, NATURAL_END_ANGLES[end]);
  return {x: Math.cos(angle), y: Math.sin(angle)};
};
