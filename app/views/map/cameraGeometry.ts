import type {Coordinates} from '@tailspan/core/trips/coordinates';
import {type MapCamera, MIN_MAP_ZOOM} from '../../device/mapView';
import {
  getWorldSize,
  projectToWorld,
  unprojectFromWorld,
  WORLD_SIZE_AT_ZOOM_0,
  type WorldPoint,
} from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in fractions of the world. It may cross the antimeridian. */
export interface WorldBounds extends Size {
  center: WorldPoint;
}

const WORLD_CAMERA: MapCamera = {
  center: {lat: 30, lon: -40},
  zoom: MIN_MAP_ZOOM,
};
const MAX_FIT_ZOOM = 16;
/** Clears the map's buttons at the side, and a pin's height at the top. */
const FIT_PADDING = {horizontal: 84, vertical: 52};
/** Clears the Capture button on a full-screen map. */
const FIT_VERTICAL_FRACTION = 0.62;

/** Returns the smallest bounds of a non-empty list of coordinates. */
export const getBounds = (coordinates: Coordinates[]): WorldBounds => {
  const points = coordinates.map(projectToWorld);
  const xs = Float64Array.from(points, ({x}) => x).sort();
  const ys = Float64Array.from(points, ({y}) => y).sort();
  const lastIndex = points.length - 1;

  // The bounds are what remains after removing the widest gap in longitude.
  let west = xs[0];
  let width = xs[lastIndex] - xs[0];
  for (let index = 1; index <= lastIndex; index++) {
    const wrappedWidth = 1 - (xs[index] - xs[index - 1]);
    if (wrappedWidth < width) {
      west = xs[index];
      width = wrappedWidth;
    }
  }
  const height = ys[lastIndex] - ys[0];
  return {
    center: {x: (west + width / 2) % 1, y: ys[0] + height / 2},
    width,
    height,
  };
};

export const fitCamera = (
  coordinates: Coordinates[],
  size: Size,
): MapCamera => {
  if (coordinates.length === 0) {
    return {...WORLD_CAMERA};
  }
  const {center, width, height} = getBounds(coordinates);
  const usableWidth = size.width - 2 * FIT_PADDING.horizontal;
  const usableHeight = Math.min(
    size.height - 2 * FIT_PADDING.vertical,
    size.height * FIT_VERTICAL_FRACTION,
  );
  const worldSize = Math.min(
    Math.max(1, usableWidth) / width,
    Math.max(1, usableHeight) / height,
  );
  const zoom = Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0);
  return {
    center: unprojectFromWorld(center),
    zoom: Math.max(MIN_MAP_ZOOM, Math.min(MAX_FIT_ZOOM, zoom)),
  };
};

const getVisibleBounds = (
  {center, zoom}: MapCamera,
  {width, height}: Size,
): WorldBounds => ({
  center: projectToWorld(center),
  width: width / getWorldSize(zoom),
  height: height / getWorldSize(zoom),
});

/** Returns the visible area with half a screen of margin, so that a drag reveals drawn content. */
export const getDrawnBounds = (
  camera: MapCamera,
  {width, height}: Size,
): WorldBounds =>
  getVisibleBounds(camera, {width: 2 * width, height: 2 * height});

export const hasOverlap = (left: WorldBounds, right: WorldBounds): boolean => {
  const xDistance = Math.abs(left.center.x - right.center.x);
  return (
    Math.min(xDistance, 1 - xDistance) <= (left.width + right.width) / 2 &&
    Math.abs(left.center.y - right.center.y) <= (left.height + right.height) / 2
  );
};

export const getCorners = ({
  center,
  width,
  height,
}: WorldBounds): [southWest: Coordinates, northEast: Coordinates] => [
  unprojectFromWorld({x: center.x - width / 2, y: center.y + height / 2}),
  unprojectFromWorld({x: center.x + width / 2, y: center.y - height / 2}),
];

export const isInView = (
  coordinates: Coordinates,
  camera: MapCamera,
  size: Size,
): boolean =>
  hasOverlap(getBounds([coordinates]), getVisibleBounds(camera, size));
