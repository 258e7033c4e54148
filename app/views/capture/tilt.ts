import type {GravityVector} from '../../device/motion';

/** The direction of the phone's higher side, in degrees, with x to the right and y downward. */
export interface Tilt {
  x: number;
  y: number;
}

/**
 * Returns the tilt from the nearer of two poses: flat over a lying fish, or
 * upright before a held one. Returns null without a sensor reading.
 */
export const getTilt = ({x, y, z}: GravityVector): Tilt | null => {
  'worklet';
  const magnitude = Math.hypot(x, y, z);
  if (magnitude === 0) {
    return null;
  }
  const toDegrees = (component: number) =>
    (Math.asin(component / magnitude) * 180) / Math.PI;

  const isFlat = Math.abs(z) > Math.hypot(x, y);
  return isFlat ? {x: toDegrees(-x), y: toDegrees(y)} : {x: 0, y: toDegrees(z)};
};

/** Returns the clockwise rotation that keeps content upright when the phone is held sideways. */
export const getUprightRotationDegrees = ({x, y, z}: GravityVector): number => {
  'worklet';
  const isSideways = Math.abs(x) > Math.hypot(y, z);
  return isSideways ? -Math.sign(x) * 90 : 0;
};
