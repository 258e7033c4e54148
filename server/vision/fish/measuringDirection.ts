import {getDirection, getNormal, offsetPoint} from '../geometry';
import type {MapToPlane, Point} from '../types';

/**
 * Returns the unit normal, in the image, of a line that crosses `outward` squarely in the fish's
 * plane. A tilted camera skews that line, and so changes which tip of the tail appears outermost.
 */
export const getMeasuringDirection = (
  mapToPlane: MapToPlane,
  point: Point,
  outward: Point,
): Point => {
  const planePoint = mapToPlane(point);
  const mapVector = (vector: Point): Point =>
    offsetPoint(mapToPlane(offsetPoint(point, vector, 1)), planePoint, -1);
  const normal = getNormal(outward);
  const along = mapVector(outward);
  const across = mapVector(normal);
  const skew =
    (along.x * across.x + along.y * across.y) / (along.x ** 2 + along.y ** 2);
  return getDirection({x: 0, y: 0}, offsetPoint(outward, normal, skew));
};
