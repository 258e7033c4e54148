import {type Coordinates, evaluateProfile, type Random} from './svg';

/** A fish is drawn facing left, with its snout at (0, 0) and its tail's tips at this x. */
export const FISH_LENGTH_UNITS = 1000;

/** Rays fan out from the base curve to the edge curve. */
export interface Fin {
  base: Coordinates[];
  edge: Coordinates[];
  rayCount: number;
  color: string;
  isSpiny?: boolean;
}

/** Maps x and a fraction from the back (0) to the belly (1) to a point on the flank. */
export type FlankMapper = (x: number, fraction: number) => Coordinates;

export interface FishShape {
  back: Coordinates[];
  belly: Coordinates[];
  /** Evenly spaced from the back to the belly. */
  flankColors: string[];
  scaleSize: number;
  fins: Fin[];
  pectoralFin: Fin;
  eye: {centre: Coordinates; radius: number; irisColor: string};
  /** The rear edge of the gill cover, from top to bottom. */
  gillCover: Coordinates[];
  /** The gape, from the snout to the corner of the mouth. */
  mouth: Coordinates[];
  drawMarkings: (mapFlank: FlankMapper, random: Random) => string;
}

export const createFlankMapper =
  ({back, belly}: FishShape): FlankMapper =>
  (x, fraction) => {
    const top = evaluateProfile(back, x);
    return [x, top + (evaluateProfile(belly, x) - top) * fraction];
  };

export const drawSpot = (
  [x, y]: Coordinates,
  [radiusX, radiusY]: Coordinates,
  color: string,
  opacity: number,
): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${color}" fill-opacity="${opacity}"/>`;
