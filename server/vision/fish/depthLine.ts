import {getDirection, getDistance, getNormal, offsetPoint} from '../geometry';
import type {Point} from '../types';
import {interpolateValue, MASK_THRESHOLD, type ScalarMap} from './scalarMap';

/** The range of the midline that is searched leaves out an open mouth and the caudal fin. */
const MIN_POSITION = 0.2;
const MAX_POSITION = 0.62;
/** A fin or a finger that leaks into the mask lengthens a few cross sections. */
const SKIPPED_SECTION_COUNT = 3;
const STEP_PX = 0.1;

const findEdge = (mask: ScalarMap, origin: Point, direction: Point): Point => {
  let distance = 0;
  while (
    interpolateValue(
      mask,
      offsetPoint(origin, direction, distance + STEP_PX / 2),
    ) > MASK_THRESHOLD
  ) {
    distance += STEP_PX;
  }
  return offsetPoint(origin, direction, distance);
};

/** Returns a cross section of the deepest part of the body, perpendicular to the midline. */
export const findDepthLine = (
  mask: ScalarMap,
  midline: Point[],
): [Point, Point] => {
  const firstIndex = Math.ceil(MIN_POSITION * (midline.length - 1));
  const lastIndex = Math.floor(MAX_POSITION * (midline.length - 1));
  const crossSections: [Point, Point][] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const [previous, origin, next] = midline.slice(index - 1, index + 2);
    crossSections.push([
      findEdge(mask, origin, getNormal(getDirection(next, previous))),
      findEdge(mask, origin, getNormal(getDirection(previous, next))),
    ]);
  }
  crossSections.sort(
    (left, right) => getDistance(...right) - getDistance(...left),
  );
  return crossSections[SKIPPED_SECTION_COUNT];
};
