import {
  type BarTag,
  TAG_CELL_COUNT,
  TAG_CELL_SIZE_MM,
} from '@tailspan/core/markers/barLayout';
import {
  getDirection,
  getDistance,
  interpolatePoint,
  offsetPoint,
} from '../geometry';
import {type GrayImage, sampleGray} from '../media/grayImage';
import type {Point} from '../types';

/** Where each side of a cell is sampled, clear of the corners that blur rounds. */
export const EDGE_SAMPLE_FRACTIONS = [0.25, 0.42, 0.58, 0.75];

const PROFILE_STEP_COUNT = 16;
const MAX_PROFILE_REACH_PX = 5;
const MIN_EDGE_CONTRAST = 15;

/** A pixel that is known to lie on the bar's line `axis = positionMm`. */
export interface BarEdgePoint {
  pixel: Point;
  axis: 'x' | 'y';
  positionMm: number;
  /** 1 where white follows black along the axis, -1 for the reverse. */
  polarity: number;
}

/** Locates a black-to-white step by the area under its profile, which symmetric blur does not change. */
const locateStep = (
  image: GrayImage,
  black: Point,
  white: Point,
): Point | null => {
  const reach = Math.min(getDistance(black, white) / 2, MAX_PROFILE_REACH_PX);
  const middle = interpolatePoint(black, white, 0.5);
  const start = offsetPoint(middle, getDirection(black, white), -reach);
  const end = offsetPoint(middle, getDirection(black, white), reach);
  const whiteLevel = sampleGray(image, end);
  const contrast = whiteLevel - sampleGray(image, start);
  if (contrast < MIN_EDGE_CONTRAST) {
    return null;
  }
  let darkness = 0;
  for (let step = 0.5; step < PROFILE_STEP_COUNT; step++) {
    darkness +=
      whiteLevel -
      sampleGray(
        image,
        interpolatePoint(start, end, step / PROFILE_STEP_COUNT),
      );
  }
  return interpolatePoint(start, end, darkness / contrast / PROFILE_STEP_COUNT);
};

/** Locates every boundary between a black and a white cell of a tag, to a fraction of a pixel. */
export const findTagEdges = (
  image: GrayImage,
  tag: BarTag,
  [topLeft, topRight, bottomRight, bottomLeft]: Point[],
): BarEdgePoint[] =>
  (['x', 'y'] as const).flatMap(axis => {
    const getCell = (along: number, across: number) =>
      axis === 'x' ? [along, across] : [across, along];
    const isBlack = (along: number, across: number): boolean => {
      const [column, row] = getCell(along, across);
      return tag.rows[row]?.[column] === '#';
    };
    const getPixel = (along: number, across: number): Point => {
      const [column, row] = getCell(along, across);
      return interpolatePoint(
        interpolatePoint(topLeft, topRight, column / TAG_CELL_COUNT),
        interpolatePoint(bottomLeft, bottomRight, column / TAG_CELL_COUNT),
        row / TAG_CELL_COUNT,
      );
    };

    const edgePoints: BarEdgePoint[] = [];
    for (let along = 0; along <= TAG_CELL_COUNT; along++) {
      const positionMm =
        (axis === 'x' ? tag.leftMm : tag.topMm) + along * TAG_CELL_SIZE_MM;
      for (let across = 0; across < TAG_CELL_COUNT; across++) {
        const polarity =
          Number(isBlack(along - 1, across)) - Number(isBlack(along, across));
        for (const fraction of polarity === 0 ? [] : EDGE_SAMPLE_FRACTIONS) {
          const pixel = locateStep(
            image,
            getPixel(along - polarity / 2, across + fraction),
            getPixel(along + polarity / 2, across + fraction),
          );
          if (pixel) {
            edgePoints.push({pixel, axis, positionMm, polarity});
          }
        }
      }
    }
    return edgePoints;
  });
