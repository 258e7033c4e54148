import {Matrix, solve} from 'ml-matrix';
import {getDirection, getDistance} from '../geometry';
import {clampValue, getMean} from '../statistics';
import type {Point} from '../types';

const SECTION_COUNT = 32;
/** The later sections may cross the caudal fin. */
const BODY_SECTION_COUNT = 20;
/**
 * The middle of a straight fish's outline bulges towards its back. This hump peaks behind the head
 * and a bend in the middle, so the outline's wave predicts the hump's height. The coefficients are
 * regressed on 66 straight specimens.
 */
const HUMP_ARCH_PER_SQUARED_DEPTH = 0.11;
const HUMP_ARCH_PER_WAVE = -1.25;
const MAX_HUMP_ARCH_PER_SQUARED_DEPTH = 0.6;
/** In body depths: over twice the standard deviation of that regression's residuals. */
const BEND_THRESHOLD = 0.09;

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
  /** The probability that the belly, not the back, is on the normal's side of the snout-to-tail line. */
  uprightProbability: number;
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

/** Attributes as much of the outline's wave to the hump as a hump of this depth can explain. */
const estimateHump = (
  depth: number,
  outlineWave: number,
  uprightProbability: number,
) => {
  const baseHeight = HUMP_ARCH_PER_SQUARED_DEPTH * depth ** 2;
  const maxHeight = MAX_HUMP_ARCH_PER_SQUARED_DEPTH * depth ** 2;
  const hump = {arch: 0, wave: 0};
  // The expected value over both sides, so that the length does not jump when the side is unclear.
  for (const backSign of [-1, 1]) {
    const probability =
      backSign < 0 ? uprightProbability : 1 - uprightProbability;
    const height = clampValue(
      baseHeight + HUMP_ARCH_PER_WAVE * backSign * outlineWave,
      0,
      maxHeight,
    );
    hump.arch += probability * backSign * height;
    hump.wave +=
      (probability * backSign * (height - baseHeight)) / HUMP_ARCH_PER_WAVE;
  }
  return hump;
};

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

  const hump = estimateHump(depth, outlineWave, shape.uprightProbability);
  const arch = outlineArch - hump.arch;
  const wave = outlineWave - hump.wave;
  const archWeight = getSignificance(arch, BEND_THRESHOLD * depth);
  const waveWeight = getSignificance(wave, BEND_THRESHOLD * depth);
  return {
    arch: archWeight * arch,
    wave: waveWeight * wave,
    spineOffset: archWeight * hump.arch,
  };
};

/** Returns the bend's offset at a position from 0 at the snout to 1 at the tail. */
export const getBendOffset = (bend: Bend, position: number): number => {
  const [arch, wave] = getBendBasis(position);
  return bend.arch * arch + bend.wave * wave;
};
