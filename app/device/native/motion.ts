import {SensorType, useAnimatedSensor} from 'react-native-reanimated';
import type {Motion} from '../motion';

// Reanimated negates Android's reading, so both platforms point at the ground.
const useGravity = () => useAnimatedSensor(SensorType.GRAVITY).sensor;

export const nativeMotion: Motion = {useGravity};
