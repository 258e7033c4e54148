import {getCaptureDay} from '../catches/captureTime';
import type {Catch} from '../catches/catch';
import {getGridCell} from './gridCell';

/** Everything that a record takes from its catch. */
export interface RecordValues {
  speciesCode: string;
  /** A whole number of centimetres, as is girthMm: an exact size would identify the catch. */
  lengthMm: number;
  girthMm: number;
  /** `YYYY-MM-DD` at the place of capture. */
  dateDay: string;
  gridCell: string;
}

export interface ScienceRecord extends RecordValues {
  /** Random, and never sent to an angler. */
  id: string;
}

export type RecordSource = Pick<
  Catch,
  | 'status'
  | 'isSaved'
  | 'speciesCode'
  | 'lengthMm'
  | 'girthMm'
  | 'capturedAt'
  | 'utcOffsetMinutes'
  | 'lat'
  | 'lon'
>;

const roundToCentimetre = (sizeMm: number): number =>
  Math.round(sizeMm / 10) * 10;

/** Returns null unless the catch is saved and measured, with a species and a location. */
export const deriveRecordValues = (fish: RecordSource): RecordValues | null => {
  const {status, isSaved, speciesCode, lengthMm, girthMm, lat, lon} = fish;
  const isMeasured =
    status === 'measured' && lengthMm !== null && girthMm !== null;
  const hasLocation = lat !== null && lon !== null;
  if (!isSaved || !isMeasured || !hasLocation || speciesCode === null) {
    return null;
  }
  return {
    speciesCode,
    lengthMm: roundToCentimetre(lengthMm),
    girthMm: roundToCentimetre(girthMm),
    dateDay: getCaptureDay(fish),
    gridCell: getGridCell({lat, lon}),
  };
};
