import {useEffect, useRef, useState} from 'react';
import type {CameraHandle, CameraMode} from '../../device/camera';
import {useDevice} from '../../device/useDevice';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useAppNavigation, useRouteParams} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {captureCatch} from '../../sync/catches/captureCatch';
import {captureErrorMessages} from './messages';

export type CapturePhase = 'idle' | 'recording' | 'storing';

interface CaptureOptions {
  mode: CameraMode;
  productId: string | null;
  isLocationGranted: boolean;
}

/** Drives the camera from the shutter to a stored catch, then opens Catch Review. */
export const useCapture = ({
  mode,
  productId,
  isLocationGranted,
}: CaptureOptions) => {
  const context = useAccountContext();
  const {location} = useDevice();
  const navigation = useAppNavigation();
  const formatError = useErrorFormat(captureErrorMessages);
  const replacedCatchId = useRouteParams<'Capture'>()?.replacedCatchId;
  const cameraRef = useRef<CameraHandle>(null);
  const [phase, setPhase] = useState<CapturePhase>('idle');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Android's back button would unmount the camera before it has delivered its file.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (phase !== 'idle' && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
        }
      }),
    [navigation, phase],
  );

  const captureMedia = async (camera: CameraHandle) => {
    setErrorMessage(null);
    setPhase(mode === 'video' ? 'recording' : 'storing');
    // Not awaited: the location is added to the stored catch when it resolves.
    const pendingLocation = isLocationGranted
      ? location.getCurrentFix()
      : undefined;
    try {
      const temporaryUri = await (mode === 'video'
        ? camera.recordVideo()
        : camera.takePhoto());
      setPhase('storing');
      const catchId = await captureCatch(context, {
        temporaryUri,
        mediaType: mode,
        productId,
        pendingLocation,
        replacedCatchId,
      });
      if (navigation.isFocused()) {
        navigation.replace('CatchReview', {catchId});
      }
    } catch (error) {
      setErrorMessage(formatError(error));
    } finally {
      setPhase('idle');
    }
  };

  const pressShutter = () => {
    if (phase === 'recording') {
      cameraRef.current?.stopRecording();
    } else if (phase === 'idle' && cameraRef.current) {
      captureMedia(cameraRef.current);
    }
  };

  return {cameraRef, phase, errorMessage, pressShutter};
};
