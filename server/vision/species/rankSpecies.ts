import {getDotProduct} from '../statistics';
import type {SpeciesPrediction} from '../types';

const PREDICTION_COUNT = 3;

export interface SpeciesPrototype {
  code: string;
  scientificName: string;
  /** A unit vector in the embedding space. */
  embedding: number[];
}

/** The calibrated classifier that training/species exports. */
export interface SpeciesHead {
  /** Converts a cosine similarity into a logit. */
  logitScale: number;
  /** The similarity assigned to the class of all species that have no prototype. */
  unknownSimilarity: number;
  prototypes: SpeciesPrototype[];
}

/** Returns the most probable species, in descending order of confidence. */
export const rankSpecies = (
  embedding: number[],
  {logitScale, unknownSimilarity, prototypes}: SpeciesHead,
): SpeciesPrediction[] => {
  const weights = prototypes.map(prototype =>
    Math.exp(logitScale * getDotProduct(prototype.embedding, embedding)),
  );
  const totalWeight = weights.reduce(
    (sum, weight) => sum + weight,
    Math.exp(logitScale * unknownSimilarity),
  );
  return prototypes
    .map(({code, scientificName}, index) => ({
      code,
      scientificName,
      confidence: weights[index] / totalWeight,
    }))
    .sort((left, right) => right.confidence - left.confidence)
    .slice(0, PREDICTION_COUNT);
};
