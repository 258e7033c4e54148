import {readFile} from 'node:fs/promises';
import {getWeightsPath, openInferenceSession} from '../modelWeights';
import type {
  FishDetection,
  InferenceOptions,
  RgbImage,
  SpeciesPrediction,
} from '../types';
import {rankSpecies, type SpeciesHead} from './rankSpecies';
import {computeEmbedding} from './speciesNetwork';

export interface SpeciesClassifier {
  classifySpecies(
    image: RgbImage,
    fish: FishDetection,
  ): Promise<SpeciesPrediction[]>;
}

export const readSpeciesHead = async (): Promise<SpeciesHead> =>
  JSON.parse(await readFile(getWeightsPath('species-head.json'), 'utf8'));

export const loadSpeciesClassifier = async (
  options: InferenceOptions,
): Promise<SpeciesClassifier> => {
  const session = await openInferenceSession('species.onnx', options);
  const head = await readSpeciesHead();
  return {
    classifySpecies: async (image, fish) =>
      rankSpecies(await computeEmbedding(session, image, fish), head),
  };
};
