import type {FailReason} from '@tailspan/core/measuring/failReasons';
import {estimateGirthMm} from '@tailspan/core/measuring/girth';
import {estimateWeightG} from '@tailspan/core/measuring/weight';
import speciesTable from '../species/species.json';
import type {MediaAnalysis} from './analyzeMedia';
import type {MeasuredFrame} from './measureFrame';
import type {MeasurementFailure} from './measurer';
import type {Point, SpeciesPrediction} from './types';

type Coordinates = [x: number, y: number];

/** One line of `npm run measure`. Points and sizes are pixels of the upright original. */
export interface MeasureReport {
  status: 'measured' | 'failed';
  failReason: FailReason | null;
  lengthMm: number | null;
  toleranceMm: number | null;
  depthMm: number | null;
  girthMm: number | null;
  weightEstG: number | null;
  marker: {centre: Coordinates; sizePx: number} | null;
  fish: {snout: Coordinates; tail: Coordinates} | null;
  species: SpeciesPrediction[] | null;
}

const EMPTY_REPORT: MeasureReport = {
  status: 'failed',
  failReason: null,
  lengthMm: null,
  toleranceMm: null,
  depthMm: null,
  girthMm: null,
  weightEstG: null,
  marker: null,
  fish: null,
  species: null,
};

const roundToHundredth = (value: number): number =>
  Math.round(value * 100) / 100;

const reportSizes = (
  {lengthMm, toleranceMm, depthMm}: MeasuredFrame,
  [topPrediction]: SpeciesPrediction[],
): Partial<MeasureReport> => {
  const girthMm = estimateGirthMm(
    depthMm,
    speciesTable.find(({code}) => code === topPrediction.code)?.girthRatio,
  );
  return {
    status: 'measured',
    lengthMm,
    toleranceMm,
    depthMm,
    girthMm,
    weightEstG: estimateWeightG(lengthMm, girthMm),
  };
};

export const createMeasureReport = (
  analysis: MediaAnalysis | MeasurementFailure,
): MeasureReport => {
  if (!('image' in analysis)) {
    return {...EMPTY_REPORT, failReason: analysis.failReason};
  }
  const {marker, fish, species, originalScale} = analysis;
  const toOriginal = ({x, y}: Point): Coordinates => [
    roundToHundredth((x + 0.5) * originalScale - 0.5),
    roundToHundredth((y + 0.5) * originalScale - 0.5),
  ];
  return {
    ...EMPTY_REPORT,
    ...(analysis.status === 'measured'
      ? reportSizes(analysis, species)
      : {failReason: analysis.failReason}),
    marker: marker && {
      centre: toOriginal(marker.centre),
      sizePx: roundToHundredth(marker.sizePx * originalScale),
    },
    fish: fish && {snout: toOriginal(fish.snout), tail: toOriginal(fish.tail)},
    species: fish && species,
  };
};
