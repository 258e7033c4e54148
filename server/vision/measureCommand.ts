import {mkdir, writeFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {
  MARKER_MODELS,
  MARKER_SPECIFICATIONS,
  type MarkerModel,
} from '@tailspan/core/markers/markerModels';
import {Command, Option} from 'commander';
import {analyzeMedia} from './analyzeMedia';
import {loadVisionModels} from './loadVisionModels';
import type {MeasurementFailure} from './measurer';
import {createMeasureReport} from './measureReport';
import {convertMediaError, MediaError} from './media/mediaError';
import {renderOverlay} from './renderImages';

const MAX_THREAD_COUNT = 4;

interface MeasureOptions {
  marker: MarkerModel;
  overlay?: string;
}

/** Any error, such as a missing file, fails that file's line only; its cause goes to stderr. */
const reportFileError = (
  filePath: string,
  error: Error,
): MeasurementFailure => {
  console.error(`${filePath}: ${error.message}`);
  return error instanceof MediaError
    ? convertMediaError(error)
    : {status: 'failed', failReason: 'unreadable_media'};
};

/** Numbers the overlay of a file whose name an earlier file already has. */
const getOverlayName = (filePaths: string[], index: number): string => {
  const {name} = path.parse(filePaths[index]);
  const isFirst =
    filePaths.findIndex(filePath => path.parse(filePath).name === name) ===
    index;
  return isFirst ? `${name}.overlay.jpg` : `${name}.overlay-${index + 1}.jpg`;
};

const measureFiles = async (
  filePaths: string[],
  {marker, overlay}: MeasureOptions,
): Promise<void> => {
  const models = await loadVisionModels({
    threadCount: Math.min(availableParallelism(), MAX_THREAD_COUNT),
  });
  for (const [index, filePath] of filePaths.entries()) {
    const startTime = performance.now();
    const analysis = await analyzeMedia(models, {
      filePath,
      markerModel: marker,
      markerSizeMm: MARKER_SPECIFICATIONS[marker].knownSizeMm,
    }).catch(error => reportFileError(filePath, error));
    const ms = Math.round(performance.now() - startTime);
    if (overlay && 'image' in analysis) {
      await mkdir(overlay, {recursive: true});
      await writeFile(
        path.join(overlay, getOverlayName(filePaths, index)),
        await renderOverlay(analysis),
      );
    }
    console.log(
      JSON.stringify({file: filePath, ...createMeasureReport(analysis), ms}),
    );
  }
};

new Command('measure')
  .description(
    "Runs the server's measuring pipeline and prints one JSON line for each file.",
  )
  .addOption(
    new Option('--marker <model>', 'the marker in the pictures')
      .choices(MARKER_MODELS)
      .makeOptionMandatory(),
  )
  .option(
    '--overlay <directory>',
    'write each picture there, with what was found drawn on it',
  )
  .argument('<files...>', 'photos or videos')
  .action(measureFiles)
  .parseAsync();
