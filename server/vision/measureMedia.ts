import type {OverlayGeometry} from '@tailspan/core/measuring/overlayGeometry';
import {analyzeMedia, type VisionModels} from './analyzeMedia';
import {createFingerprint} from './fingerprint';
import type {MeasuredFrame} from './measureFrame';
import type {MeasureRequest, MeasureResult} from './measurer';
import {convertMediaError} from './media/mediaError';
import {renderImages} from './renderImages';
import type {Point} from './types';

const roundPoint = ({x, y}: Point): Point => ({
  x: Math.round(x),
  y: Math.round(y),
});

const getGeometry = ({
  image,
  fish,
  marker,
}: MeasuredFrame): OverlayGeometry => ({
  width: image.width,
  height: image.height,
  midline: fish.midline.map(roundPoint),
  depthLine: [roundPoint(fish.depthLine[0]), roundPoint(fish.depthLine[1])],
  markerOutline: marker.outline.map(roundPoint),
});

/** Does the work of Measurer.measure on the calling thread, which it blocks during inference. */
export const measureMedia = async (
  models: VisionModels,
  request: MeasureRequest,
): Promise<MeasureResult> => {
  const analysis = await analyzeMedia(models, request).catch(convertMediaError);
  if (analysis.status === 'failed') {
    return {status: 'failed', failReason: analysis.failReason};
  }
  const {status, lengthMm, toleranceMm, depthMm, species, image, fish} =
    analysis;
  const geometry = getGeometry(analysis);
  const [fingerprint, images] = await Promise.all([
    createFingerprint(image, fish),
    renderImages(analysis),
  ]);
  return {
    status,
    lengthMm,
    toleranceMm,
    depthMm,
    species,
    geometry,
    fingerprint,
    images,
  };
};
