import {
  getDirection,
  getDistance,
  getNormal,
  interpolatePoint,
  offsetPoint,
} from '../geometry';
import type {Point} from '../types';
import {type Bend, getBendOffset} from './bend';

const SEGMENT_COUNT = 32;
const TANGENT_STEP = 0.001;

export type FishEnd = 'snout' | 'tail';
export type Endpoints = Record<FishEnd, Point>;

const getCurvePoint = (
  {snout, tail}: Endpoints,
  bend: Bend,
  position: number,
): Point =>
  offsetPoint(
    interpolatePoint(snout, tail, position),
    getNormal(getDirection(snout, tail)),
    getBendOffset(bend, position) * getDistance(snout, tail),
  );

/** Returns the unit vector that points along the curve towards the tail. */
const getTangent = (
  endpoints: Endpoints,
  bend: Bend,
  position: number,
): Point =>
  getDirection(
    getCurvePoint(endpoints, bend, position - TANGENT_STEP),
    getCurvePoint(endpoints, bend, position + TANGENT_STEP),
  );

/** Returns the line of the spine, from level with the snout to level with the tail. */
export const traceMidline = (endpoints: Endpoints, bend: Bend): Point[] =>
  Array.from({length: SEGMENT_COUNT + 1}, (_, index) => {
    const position = index / SEGMENT_COUNT;
    return offsetPoint(
      getCurvePoint(endpoints, bend, position),
      getNormal(getTangent(endpoints, bend, position)),
      bend.spineOffset * getDistance(endpoints.snout, endpoints.tail),
    );
  });

/** Returns the unit vector in which the head or the caudal fin points. */
export const getEndDirection = (
  endpoints: Endpoints,
  bend: Bend,
  end: FishEnd,
): Point => {
  if (end === 'tail') {
    return getTangent(endpoints, bend, 1);
  }
  const {x, y} = getTangent(endpoints, bend, 0);
  return {x: -x, y: -y};
};
