import type {InferenceSession} from 'onnxruntime-node';
import {openInferenceSession} from '../modelWeights';
import type {
  FishDetection,
  InferenceOptions,
  MapToPlane,
  RgbImage,
} from '../types';
import {isFishCutOff} from './cutOff';
import {measureFishGeometry} from './fishGeometry';
import {getConfidence} from './fishLocation';
import {type PredictMaps, runFishNetwork} from './fishNetwork';
import {searchForFish} from './fishSearch';
import {createViewRenderer} from './viewRenderer';

type FishSessions = Record<'body' | 'endpoint', InferenceSession>;

export interface FishDetector {
  /** Resolves to the most prominent fish in the image, or to null if there is none. */
  detectFish(
    image: RgbImage,
    mapToPlane?: MapToPlane,
  ): Promise<FishDetection | null>;
}

const detectFish = async (
  image: RgbImage,
  sessions: FishSessions,
  mapToPlane: MapToPlane = pixel => pixel,
): Promise<FishDetection | null> => {
  const renderView = await createViewRenderer(image);
  const createPredictor =
    (session: InferenceSession): PredictMaps =>
    view =>
      runFishNetwork(session, view, renderView(view));

  const location = await searchForFish(image, createPredictor(sessions.body));
  if (!location) {
    return null;
  }
  const fish = await measureFishGeometry(
    location,
    createPredictor(sessions.endpoint),
    mapToPlane,
  );
  return {
    ...fish,
    isCutOff: isFishCutOff(location, fish, image),
    confidence: getConfidence(location),
  };
};

export const loadFishDetector = async (
  options: InferenceOptions,
): Promise<FishDetector> => {
  const sessions = {
    body: await openInferenceSession('fish-body.onnx', options),
    endpoint: await openInferenceSession('fish-endpoint.onnx', options),
  };
  return {
    detectFish: (image, mapToPlane) => detectFish(image, sessions, mapToPlane),
  };
};
