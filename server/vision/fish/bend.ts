import {Matrix, solve} from 'ml-matrix';
import {getDirection, getDistance} from '../geometry';
import {getMean} from '../statistics';
import type {Point} from '../types';

const SECTION_COUNT = 32;
/** The later sections may cross the caudal fin. */
const BODY_SECTION_COUNT = 20;
/**
 * The middle of a straight fish's outline bulges towards its back, by these amplitudes times
 * depth². They are the means of 67 straight specimens.
 */
const HUMP_FACTORS = {arch: 0.3, wave: -0.09};
/** In body depths: twice the standard deviation of those specimens' humps. */
const BEND_THRESHOLD = 0.13;

/** Distances are in fish lengths, positive along the normal of the snout-to-tail line. */
export interface Bend {
  /** The amplitude of a C-shaped bend. */
  arch: number;
  /** The amplitude of an S-shaped bend. */
  wave: number;
  /** The offset of the spine, the only line whose length a bend does not change. */
  spineOffset: number;
}

export interface FishShape {
  region: Point[];
  snout: Point;
  tail: Point;
  /** 1 if the back is on the normal's side of the snout-to-tail line, and -1 if the belly is. */
  backSide: number;
}

interface CrossSection {
  /** From 0 at the snout to 1 at the tail. */
  position: number;
  /** The offset of the section's middle. */
  offset: number;
  depth: number;
}

const measureCrossSections = ({
  region,
  snout,
  tail,
}: FishShape): CrossSection[] => {
  const direction = getDirection(snout, tail);
  const length = getDistance(snout, tail);
  const offsetsBySection = Array.from(
    {length: SECTION_COUNT},
    (): number[] => [],
  );
  for (const pixel of region) {
    const x = (pixel.x - snout.x) / length;
    const y = (pixel.y - snout.y) / length;
    const sectionIndex = Math.floor(
      (x * direction.x + y * direction.y) * SECTION_COUNT,
    );
    offsetsBySection[sectionIndex]?.push(y * direction.x - x * direction.y);
  }
  return offsetsBySection.map((offsets, index) => {
    const position = (index + 0.5) / SECTION_COUNT;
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

/** A smooth step from 0, for an amplitude well under the threshold, to 1 for one well over it. */
const getSignificance = (amplitude: number, threshold: number): number =>
  amplitude ** 6 / (amplitude ** 6 + threshold ** 6 + Number.MIN_VALUE);

/** Fits the two bends to the middle of the region, less the hump that a straight fish has too. */
export const estimateBend = (shape: FishShape): Bend => {
  const sections = measureCrossSections(shape);
  const depth = Math.max(
    ...sections.slice(0, BODY_SECTION_COUNT).map(section => section.depth),
  );
  const [outlineArch, outlineWave] = solve(
    new Matrix(sections.map(({position}) => getBendBasis(position))),
    Matrix.columnVector(sections.map(({offset}) => offset)),
  ).to1DArray();

  const humpScale = shape.backSide * depth ** 2;
  const arch = outlineArch - HUMP_FACTORS.arch * humpScale;
  const wave = outlineWave - HUMP_FACTORS.wave * humpScale;
  const archWeight = getSignificance(arch, BEND_THRESHOLD * depth);
  const waveWeight = getSignificance(wave, BEND_THRESHOLD * depth);
  return {
    arch: archWeight * arch,
    wave: waveWeight * wave,
    spineOffset: archWeight * HUMP_FACTORS.arch * humpScale,
  };
};

/** Returns the bend's offset at a position from 0 at the snout to 1 at the tail. */
export const getBendOffset = (bend: Bend, position: number): number => {
  const [arch, wave] = getBendBasis(position);
  return bend.arch * arch + bend.wave * wave;
};
