import type {BallModel} from '@tailspan/core/markers/markerModels';
import {getDistance} from '../geometry';
import type {GrayImage} from '../media/grayImage';
import {fromRgbImage, toRgbImage} from '../media/rgbImage';
import type {Point, RgbImage} from '../types';
import {scoreSurfaceColor} from './ballColor';

const SEARCH_LONG_SIDE_PX = 1024;

/** Below this, any blurred speck is round. */
export const MIN_RADIUS_PX = 7;

/** One octave; each level of the pyramid halves the image and searches the same radii. */
const RING_RADII_PX = [3.6, 4.3, 5.1, 6.1];
const RING_HALF_WIDTH_PX = 1.1;
const RING_MARGIN_PX = 8;
const DIRECTION_COUNT = 16;
const MAX_FAILED_DIRECTION_COUNT = 5;
const MIN_CENTRE_SCORE = 35;
const MIN_RING_CONTRAST = 8;
const MAX_CANDIDATE_COUNT = 10;

export interface Circle {
  centre: Point;
  radius: number;
}

interface Candidate extends Circle {
  score: number;
}

/** Each list starts with the disc that is most clearly of the ball's colour. */
export interface BallCandidates {
  /** The best discs above the smallest octave. */
  largeDiscs: Circle[];
  /** The largest radius of the smallest octave. */
  maxSmallRadiusPx: number;
  /** Also searches the smallest octave, which has three quarters of the pyramid's pixels. */
  findAllDiscs: () => Circle[];
}

/** Adds an empty margin, so that a ring near the border needs no bounds checks. */
const createPaddedMap = (
  innerWidth: number,
  innerHeight: number,
): GrayImage => {
  const width = innerWidth + 2 * RING_MARGIN_PX;
  const height = innerHeight + 2 * RING_MARGIN_PX;
  return {data: new Uint8Array(width * height), width, height};
};

const getPaddedIndex = ({width}: GrayImage, x: number, y: number): number =>
  (y + RING_MARGIN_PX) * width + x + RING_MARGIN_PX;

const createColorMap = (
  {data, width, height}: RgbImage,
  model: BallModel,
): GrayImage => {
  const map = createPaddedMap(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = (y * width + x) * 3;
      map.data[getPaddedIndex(map, x, y)] = scoreSurfaceColor(
        model,
        data[index],
        data[index + 1],
        data[index + 2],
      );
    }
  }
  return map;
};

const halveMap = (map: GrayImage): GrayImage => {
  const {data} = map;
  const width = Math.floor(map.width / 2) - RING_MARGIN_PX;
  const height = Math.floor(map.height / 2) - RING_MARGIN_PX;
  const halved = createPaddedMap(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const top = getPaddedIndex(map, 2 * x, 2 * y);
      const bottom = top + map.width;
      halved.data[getPaddedIndex(halved, x, y)] =
        (data[top] + data[top + 1] + data[bottom] + data[bottom + 1]) / 4;
    }
  }
  return halved;
};

const getRingOffsets = (radius: number, width: number): Int32Array =>
  Int32Array.from({length: DIRECTION_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return (
      Math.round(radius * Math.sin(angle)) * width +
      Math.round(radius * Math.cos(angle))
    );
  });

/** The square root favours a fall in colour all round the ring over a steep fall on one side. */
const scoreRing = (
  data: Uint8Array,
  index: number,
  innerOffsets: Int32Array,
  outerOffsets: Int32Array,
): number => {
  let score = 0;
  let failedCount = 0;
  for (let direction = 0; direction < DIRECTION_COUNT; direction++) {
    const contrast =
      data[index + innerOffsets[direction]] -
      data[index + outerOffsets[direction]];
    if (contrast >= MIN_RING_CONTRAST) {
      score += Math.sqrt(contrast);
    } else if (++failedCount > MAX_FAILED_DIRECTION_COUNT) {
      return 0;
    }
  }
  return score;
};

const findRings = (
  {data, width, height}: GrayImage,
  radius: number,
  scale: number,
): Candidate[] => {
  const innerOffsets = getRingOffsets(radius - RING_HALF_WIDTH_PX, width);
  const outerOffsets = getRingOffsets(radius + RING_HALF_WIDTH_PX, width);
  const toImageCoordinate = (value: number): number =>
    (value - RING_MARGIN_PX + 0.5) * scale - 0.5;
  const candidates: Candidate[] = [];
  for (let y = RING_MARGIN_PX; y < height - RING_MARGIN_PX; y++) {
    for (let x = RING_MARGIN_PX; x < width - RING_MARGIN_PX; x++) {
      const index = y * width + x;
      const score =
        data[index] < MIN_CENTRE_SCORE
          ? 0
          : scoreRing(data, index, innerOffsets, outerOffsets);
      if (score > 0) {
        const centre = {x: toImageCoordinate(x), y: toImageCoordinate(y)};
        candidates.push({centre, radius: radius * scale, score});
      }
    }
  }
  return candidates;
};

const findOctaveRings = (map: GrayImage, scale: number): Candidate[] =>
  RING_RADII_PX.filter(radius => radius * scale >= MIN_RADIUS_PX).flatMap(
    radius => findRings(map, radius, scale),
  );

const findPyramidRings = (map: GrayImage, scale: number): Candidate[] =>
  Math.min(map.width, map.height) < 3 * RING_MARGIN_PX
    ? []
    : findOctaveRings(map, scale).concat(
        findPyramidRings(halveMap(map), 2 * scale),
      );

const isSameDisc = (left: Circle, right: Circle): boolean =>
  getDistance(left.centre, right.centre) +
    Math.abs(left.radius - right.radius) <
  0.6 * Math.max(left.radius, right.radius);

/** Scans for each next best, because textured ground gives too many candidates to sort quickly. */
const selectDistinctCandidates = (candidates: Candidate[]): Circle[] => {
  const selected: Circle[] = [];
  while (selected.length < MAX_CANDIDATE_COUNT) {
    let best: Candidate | undefined;
    for (const candidate of candidates) {
      if (
        candidate.score > (best?.score ?? 0) &&
        !selected.some(circle => isSameDisc(circle, candidate))
      ) {
        best = candidate;
      }
    }
    if (!best) {
      break;
    }
    selected.push(best);
  }
  return selected;
};

/** Finds discs of the ball's colour, located to about a tenth of their radius. */
export const findBallCandidates = async (
  image: RgbImage,
  model: BallModel,
): Promise<BallCandidates> => {
  const reduced = await toRgbImage(
    fromRgbImage(image).resize(SEARCH_LONG_SIDE_PX, SEARCH_LONG_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'linear',
    }),
  );
  const map = createColorMap(reduced, model);
  const scale = image.width / reduced.width;
  const largeRings = findPyramidRings(halveMap(map), 2 * scale);
  return {
    largeDiscs: selectDistinctCandidates(largeRings),
    maxSmallRadiusPx: Math.max(...RING_RADII_PX) * scale,
    findAllDiscs: () =>
      selectDistinctCandidates(findOctaveRings(map, scale).concat(largeRings)),
  };
};
