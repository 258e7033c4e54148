import {render, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {usePhotoOutput, useVideoOutput} from 'react-native-vision-camera';
import type {CameraHandle} from '../camera';
import {NativeCameraView} from './NativeCameraView';

jest.mock('react-native-blob-util', () =>
  require('../../../dev/jest/fakeBlobUtil').createFakeBlobUtil(),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonDynamicRanges: {},
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));

/** Like the library's recorder, this one rejects a stop while it is not recording. */
class FakeRecorder {
  callbacks?: {onFinished(path: string): void; onError(error: Error): void};

  async startRecording(onFinished, onError) {
    this.callbacks = {onFinished, onError};
  }

  async stopRecording() {
    if (!this.callbacks) {
      throw new Error('Not currently recording!');
    }
    this.finishRecording();
  }

  finishRecording() {
    this.callbacks!.onFinished('/cache/video.mp4');
    this.callbacks = undefined;
  }
}

const renderCamera = () => {
  const recorder = new FakeRecorder();
  const createRecorder = jest.fn(async () => recorder);
  const capturePhotoToFile = async () => ({filePath: '/cache/my photo.jpg'});
  jest.mocked(useVideoOutput).mockReturnValue({createRecorder} as any);
  jest.mocked(usePhotoOutput).mockReturnValue({capturePhotoToFile} as any);
  const ref = createRef<CameraHandle>();
  render(<NativeCameraView ref={ref} mode="video" isActive />);
  const waitUntilRecording = () =>
    waitFor(() => expect(recorder.callbacks).toBeDefined());
  return {camera: ref.current!, recorder, createRecorder, waitUntilRecording};
};

test('resolves a photo to a file URI', async () => {
  const {camera} = renderCamera();

  expect(await camera.takePhoto()).toBe('file:///cache/my%20photo.jpg');
});

test('limits a recording to 10 seconds', () => {
  const {camera, createRecorder} = renderCamera();

  camera.recordVideo();

  expect(createRecorder).toHaveBeenCalledWith(
    expect.objectContaining({maxDuration: 10}),
  );
});

test('applies a stop that arrives before the recorder has started', async () => {
  const {camera} = renderCamera();

  const video = camera.recordVideo();
  await camera.stopRecording();

  expect(await video).toBe('file:///cache/video.mp4');
});

test('keeps the video when a stop arrives after the duration limit', async () => {
  const {camera, recorder, waitUntilRecording} = renderCamera();
  const video = camera.recordVideo();
  await waitUntilRecording();

  recorder.finishRecording();
  await camera.stopRecording();

  expect(await video).toBe('file:///cache/video.mp4');
});

test('rejects when the recorder fails', async () => {
  const {camera, recorder, waitUntilRecording} = renderCamera();
  const video = camera.recordVideo();
  await waitUntilRecording();

  recorder.callbacks!.onError(new Error('Encoder failed'));

  await expect(video).rejects.toThrow('Encoder failed');
});
