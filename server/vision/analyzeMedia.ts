import {combineFrames} from './combineFrames';
import type {FishDetector} from './fish/fishDetector';
import type {MarkerDetector} from './markers/markerDetector';
import {type FrameResult, measureFrame} from './measureFrame';
import type {MeasureRequest} from './measurer';
import {decodePhoto} from './media/decodePhoto';
import {readMediaInfo} from './media/inspectMedia';
import {sampleVideoFrames} from './media/sampleVideoFrames';
import type {SpeciesClassifier} from './species/speciesClassifier';
import type {SpeciesPrediction} from './types';

export interface VisionModels
  extends MarkerDetector, FishDetector, SpeciesClassifier {}

export type MediaAnalysis = FrameResult & {
  /** Empty when no fish was found. */
  species: SpeciesPrediction[];
  /** Pixels of the upright original for each pixel of the analyzed image. */
  originalScale: number;
};

/** Runs every stage, so that a failure still tells what was found. Throws MediaError for a bad file. */
export const analyzeMedia = async (
  models: VisionModels,
  {filePath, markerModel, markerSizeMm}: MeasureRequest,
): Promise<MediaAnalysis> => {
  const info = await readMediaInfo(filePath);
  const images =
    info.mediaType === 'photo'
      ? [await decodePhoto(filePath)]
      : await sampleVideoFrames(filePath, info);
  const frames: FrameResult[] = [];
  for (const image of images) {
    const marker = await models.detectMarker(image, markerModel, markerSizeMm);
    const fish = await models.detectFish(image, marker?.mapToPlane);
    frames.push(measureFrame({image, marker, fish}, markerModel));
  }
  const result = combineFrames(frames);
  return {
    ...result,
    species: result.fish
      ? await models.classifySpecies(result.image, result.fish)
      : [],
    originalScale: info.width / result.image.width,
  };
};
