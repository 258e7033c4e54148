import {workerData} from 'piscina';
import type {VisionModels} from './analyzeMedia';
import {loadVisionModels} from './loadVisionModels';
import {measureMedia} from './measureMedia';
import type {MeasureRequest, MeasureResult} from './measurer';

let models: Promise<VisionModels> | undefined;

const getModels = (): Promise<VisionModels> =>
  (models ??= loadVisionModels(workerData));

export const preloadModels = async (): Promise<void> => {
  await getModels();
};

export const measure = async (
  request: MeasureRequest,
): Promise<MeasureResult> => measureMedia(await getModels(), request);
