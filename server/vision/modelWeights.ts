import path from 'node:path';
import {InferenceSession} from 'onnxruntime-node';
import type {InferenceOptions} from './types';

/** Resolves from the package root, which is the same for the source and for dist/. */
export const getWeightsPath = (fileName: string): string =>
  path.join(
    path.dirname(require.resolve('@tailspan/server/package.json')),
    'vision/weights',
    fileName,
  );

export const openInferenceSession = (
  fileName: string,
  {threadCount}: InferenceOptions,
): Promise<InferenceSession> =>
  InferenceSession.create(getWeightsPath(fileName), {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    // Idle threads that spin would take the cores from the pipeline's next stage.
    extra: {session: {intra_op: {allow_spinning: '0'}}},
  });
