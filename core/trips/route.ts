import {decode, encode} from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';
import {type Coordinates, getOffset} from './coordinates';
import type {TripPoint} from './trip';

export const MAX_ROUTE_POINT_COUNT = 500;
const MIN_TOLERANCE_M = 1;
const MAX_TOLERANCE_M = 100_000;

export const splitSegments = (points: TripPoint[]): TripPoint[][] => {
  const segments: TripPoint[][] = [];
  points.forEach((point, index) => {
    if (point.segment !== points[index - 1]?.segment) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  });
  return segments;
};

const projectSegment = (segment: TripPoint[]) =>
  segment.map(point => {
    const {eastM, northM} = getOffset(segment[0], point);
    return {x: eastM, y: northM, point};
  });

/** Keeps the ends of every segment, and as much shape as MAX_ROUTE_POINT_COUNT allows. */
const simplifyRoute = (points: TripPoint[]): TripPoint[] => {
  let segments = splitSegments(points).map(projectSegment);
  let toleranceM = MIN_TOLERANCE_M;
  do {
    segments = segments.map(
      segment => simplify(segment, toleranceM) as typeof segment,
    );
    toleranceM *= 2;
  } while (
    segments.flat().length > MAX_ROUTE_POINT_COUNT &&
    toleranceM < MAX_TOLERANCE_M
  );
  return segments.flat().map(({point}) => point);
};

/** Appends points to a route whose length, and so whose cost to draw, stays bounded. */
export const extendRoute = (
  route: TripPoint[],
  points: TripPoint[],
): TripPoint[] => {
  const extendedRoute = route.concat(points);
  return extendedRoute.length > 2 * MAX_ROUTE_POINT_COUNT
    ? simplifyRoute(extendedRoute)
    : extendedRoute;
};

export const encodeRoute = (points: TripPoint[]): string[] =>
  splitSegments(simplifyRoute(points).slice(0, MAX_ROUTE_POINT_COUNT)).map(
    segment => encode(segment.map(({lat, lon}) => [lat, lon])),
  );

export const decodeRoute = (route: string[]): Coordinates[][] =>
  route.map(polyline => decode(polyline).map(([lat, lon]) => ({lat, lon})));
