import {useRef, type ChangeEvent} from 'react';
import {CAMERA_SAMPLES, chooseCameraFile} from './cameraSource';
import {updatePreviewSettings} from './previewSettings';
import {usePreviewSettings} from './usePreviewSettings';

export const CameraSourcePicker = () => {
  const {cameraSource} = usePreviewSettings();
  const fileInput = useRef<HTMLInputElement>(null);

  const selectSource = ({target: {value}}: ChangeEvent<HTMLSelectElement>) => {
    if (value === 'choose-file') {
      fileInput.current?.click();
    } else if (value === 'automatic' || value === 'webcam') {
      updatePreviewSettings({cameraSource: {kind: value}});
    } else {
      updatePreviewSettings({
        cameraSource: {kind: 'sample', fileName: value},
      });
    }
  };

  const selectFile = async ({target}: ChangeEvent<HTMLInputElement>) => {
    const file = target.files?.[0];
    if (file) {
      await chooseCameraFile(file);
      target.value = '';
    }
  };

  return (
    <>
      <select
        aria-label="Camera source"
        value={
          cameraSource.kind === 'sample'
            ? cameraSource.fileName
            : cameraSource.kind
        }
        onChange={selectSource}>
        <option value="automatic">Bass with my marker</option>
        {CAMERA_SAMPLES.map(({fileName, title}) => (
          <option key={fileName} value={fileName}>
            {title}
          </option>
        ))}
        {cameraSource.kind === 'file' && (
          <option value="file">{cameraSource.name}</option>
        )}
        <option value="webcam">Webcam</option>
        <option value="choose-file">Choose a file…</option>
      </select>
      <input
        ref={fileInput}
        type="file"
        accept="image/*,video/mp4,video/quicktime"
        hidden
        onChange={selectFile}
      />
    </>
  );
};
