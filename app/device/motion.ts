import type {SharedValue} from 'react-native-reanimated';

/**
 * Points at the ground, in m/s², with x to the right of the screen, y to its
 * top and z out of it. A phone lying screen up reads {x: 0, y: 0, z: -9.81}.
 * All components are 0 before the first reading and without a sensor.
 */
export interface GravityVector {
  x: number;
  y: number;
  z: number;
}

export interface Motion {
  /** React hook that runs the sensor while the calling component is mounted. */
  useGravity(): Readonly<Pick<SharedValue<GravityVector>, 'value' | 'get'>>;
}
