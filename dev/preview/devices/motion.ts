import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {GravityVector, Motion} from '../../../app/device/motion';
import {getPreviewSettings, watchPreviewSetting} from '../previewSettings';

const STANDARD_GRAVITY = 9.81;

const computeGravity = (tiltDegrees: number): GravityVector => {
  const tiltRadians = (tiltDegrees * Math.PI) / 180;
  return {
    x: 0,
    y: -STANDARD_GRAVITY * Math.sin(tiltRadians),
    z: -STANDARD_GRAVITY * Math.cos(tiltRadians),
  };
};

const useGravity = () => {
  const gravity = useSharedValue(
    computeGravity(getPreviewSettings().tiltDegrees),
  );
  useEffect(
    () =>
      watchPreviewSetting('tiltDegrees', tiltDegrees =>
        gravity.set(computeGravity(tiltDegrees)),
      ),
    [gravity],
  );
  return gravity;
};

export const browserMotion: Motion = {useGravity};
