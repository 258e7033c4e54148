import type {VisionModels} from './analyzeMedia';
import {loadFishDetector} from './fish/fishDetector';
import {loadMarkerDetector} from './markers/markerDetector';
import {loadSpeciesClassifier} from './species/speciesClassifier';
import type {InferenceOptions} from './types';

export const loadVisionModels = async (
  options: InferenceOptions,
): Promise<VisionModels> => {
  const [{detectMarker}, {detectFish}, {classifySpecies}] = await Promise.all([
    loadMarkerDetector(),
    loadFishDetector(options),
    loadSpeciesClassifier(options),
  ]);
  return {detectMarker, detectFish, classifySpecies};
};
