import {useEffect, useMemo, useState} from 'react';
import {useActiveProduct} from '../../../app/views/capture/useActiveProduct';
import {SAMPLES} from '../../samples/samples';
import {
  getPreviewSettings,
  watchPreviewSetting,
  type CameraSource,
} from '../previewSettings';

/** Returns the selected source, or null while an automatic one awaits the active marker. */
export const useCameraSource = (): CameraSource | null => {
  const [selection, setSelection] = useState(getPreviewSettings().cameraSource);
  useEffect(() => watchPreviewSetting('cameraSource', setSelection), []);

  const product = useActiveProduct();
  const {fileName} =
    SAMPLES.find(({marker}) => marker === product?.model) ?? SAMPLES[0];
  const matchingSample = useMemo(
    (): CameraSource => ({kind: 'sample', fileName}),
    [fileName],
  );

  if (selection.kind !== 'automatic') {
    return selection;
  }
  return product === undefined ? null : matchingSample;
};
