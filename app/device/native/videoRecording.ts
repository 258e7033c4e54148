import type {CameraVideoOutput} from 'react-native-vision-camera';
import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_MS,
} from '@tailspan/core/measuring/limits';

/**
 * Records until `stopRequest` resolves or an upload limit is reached, and
 * resolves to the video's path.
 */
export const recordVideoFile = async (
  output: CameraVideoOutput,
  stopRequest: Promise<void>,
): Promise<string> => {
  const recorder = await output.createRecorder({
    maxDuration: MAX_VIDEO_DURATION_MS / 1000,
    maxFileSize: MAX_VIDEO_BYTES,
  });

  // stopRecording rejects if the recording has already ended, and the
  // callbacks of startRecording report the outcome in either case.
  const stopOnRequest = () =>
    stopRequest.then(() => recorder.stopRecording()).catch(() => {});

  return new Promise((resolve, reject) => {
    recorder.startRecording(resolve, reject).then(stopOnRequest, reject);
  });
};
