import type {MarkerModel} from '@tailspan/core/markers/markerModels';
import type {RgbImage} from '../types';
import {detectBall} from './detectBall';
import {detectBar} from './detectBar';
import type {MarkerDetection} from './markerDetection';
import {loadTagDetector} from './tagDetector';

export interface MarkerDetector {
  detectMarker(
    image: RgbImage,
    model: MarkerModel,
    sizeMm: number,
  ): Promise<MarkerDetection | null>;
}

export const loadMarkerDetector = async (): Promise<MarkerDetector> => {
  const detectTags = await loadTagDetector();
  return {
    detectMarker: (image, model, sizeMm) =>
      model === 'bar'
        ? detectBar(image, sizeMm, detectTags)
        : detectBall(image, model, sizeMm),
  };
};
