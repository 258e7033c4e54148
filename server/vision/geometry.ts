import type {Point} from './types';

export const getDistance = (from: Point, to: Point): number =>
  Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);

export const getPolylineLength = (points: Point[]): number =>
  points
    .slice(1)
    .reduce((sum, point, index) => sum + getDistance(points[index], point), 0);

export const interpolatePoint = (
  from: Point,
  to: Point,
  fraction: number,
): Point => ({
  x: from.x + (to.x - from.x) * fraction,
  y: from.y + (to.y - from.y) * fraction,
});

export const getCentroid = (points: Point[]): Point => ({
  x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
  y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
});

/** Returns the unit vector that points from one point to the other. */
export const getDirection = (from: Point, to: Point): Point => {
  const distance = getDistance(from, to);
  return {x: (to.x - from.x) / distance, y: (to.y - from.y) / distance};
};

/** Rotates a vector a quarter turn, clockwise on the screen. */
export const getNormal = ({x, y}: Point): Point => ({x: -y, y: x});

export const offsetPoint = (
  origin: Point,
  direction: Point,
  distance: number,
): Point => ({
  x: origin.x + direction.x * distance,
  y: origin.y + direction.y * distance,
});
