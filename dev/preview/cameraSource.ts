import {createStore, get, set} from 'idb-keyval';
import {SAMPLES, VIDEO_SAMPLE} from '../samples/samples';
import {updatePreviewSettings, type CameraSource} from './previewSettings';

const CHOSEN_FILE_KEY = 'chosen-file';
const store = createStore('preview-camera', 'files');

export const CAMERA_SAMPLES = [
  ...SAMPLES,
  {...VIDEO_SAMPLE, title: `${VIDEO_SAMPLE.title} (video)`},
];

export const chooseCameraFile = async (file: File) => {
  // Copying the bytes keeps the source usable if the file on disk is removed.
  const copy = new Blob([await file.arrayBuffer()], {type: file.type});
  await set(CHOSEN_FILE_KEY, copy, store);
  updatePreviewSettings({
    cameraSource: {kind: 'file', name: file.name, id: crypto.randomUUID()},
  });
};

export const openCameraSource = async (
  source: CameraSource,
): Promise<Blob | MediaStream> => {
  switch (source.kind) {
    case 'sample':
      return (await fetch(`/${source.fileName}`)).blob();
    case 'webcam':
      return navigator.mediaDevices.getUserMedia({
        video: {facingMode: 'environment', width: {ideal: 1920}},
      });
    case 'file': {
      const file = await get<Blob>(CHOSEN_FILE_KEY, store);
      if (!file) {
        throw new Error(`Camera file ${source.name} is not in IndexedDB`);
      }
      return file;
    }
  }
};
