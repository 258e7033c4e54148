import {useImperativeHandle, useMemo, useRef} from 'react';
import {
  Camera,
  CommonDynamicRanges,
  CommonResolutions,
  usePhotoOutput,
  useVideoOutput,
  type Constraint,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../camera';
import {rethrowWriteError} from './diskSpace';
import {convertPathToUri} from './filePaths';
import {recordVideoFile} from './videoRecording';

/** About 10 MB for the longest video, which a weak connection can still upload. */
const VIDEO_BITS_PER_SECOND = 8_000_000;

// HDR shifts the colours by which the server finds the marker and the species.
const CONSTRAINTS: Constraint[] = [
  {videoDynamicRange: CommonDynamicRanges.ANY_SDR},
  {photoHDR: false},
];

export const NativeCameraView = ({
  ref,
  isActive,
  style,
  onReady,
  onError,
}: CameraViewProps) => {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    quality: 0.95,
    // The smallest common resolution above the size at which the server measures.
    targetResolution: CommonResolutions.QHD_4_3,
  });
  const videoOutput = useVideoOutput({
    enableAudio: false,
    fileType: 'mp4',
    targetBitRate: VIDEO_BITS_PER_SECOND,
    targetResolution: CommonResolutions.FHD_16_9,
  });
  // With both outputs attached, a change of mode does not restart the camera.
  const outputs = useMemo(
    () => [photoOutput, videoOutput],
    [photoOutput, videoOutput],
  );
  const requestStop = useRef<() => void>(null);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const {filePath} = await photoOutput
        .capturePhotoToFile({flashMode: 'off'}, {})
        .catch(rethrowWriteError);
      return convertPathToUri(filePath);
    },
    recordVideo: async () => {
      const stopRequest = new Promise<void>(resolve => {
        requestStop.current = resolve;
      });
      const filePath = await recordVideoFile(videoOutput, stopRequest).catch(
        rethrowWriteError,
      );
      return convertPathToUri(filePath);
    },
    stopRecording: async () => requestStop.current?.(),
  }));

  return (
    <Camera
      style={style}
      device="back"
      isActive={isActive}
      outputs={outputs}
      constraints={CONSTRAINTS}
      // Follows how the phone is held, although the screen is locked to portrait.
      orientationSource="device"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
};
