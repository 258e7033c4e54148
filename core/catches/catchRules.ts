import type {FailReason} from '../measuring/failReasons';
import {estimateGirthMm} from '../measuring/girth';
import type {OverlayGeometry} from '../measuring/overlayGeometry';
import {estimateWeightG} from '../measuring/weight';
import type {Catch, CatchMeasurement, SpeciesCandidate} from './catch';
import type {CatchEdit} from './catchSchemas';
import {roundWeatherCoordinate} from './weather';

export const MIN_SPECIES_CONFIDENCE = 0.6;

/** Returns null or undefined for a species without a published ratio. */
export type GirthRatioLookup = (code: string) => number | null | undefined;

export interface MeasuredFish {
  lengthMm: number;
  toleranceMm: number;
  depthMm: number;
  species: SpeciesCandidate[];
  geometry: OverlayGeometry;
}

type SpeciesChoice = Pick<Catch, 'speciesCode' | 'speciesEditedByUser'>;

export type EditedFields = Partial<
  SpeciesChoice &
    Pick<
      Catch,
      'girthMm' | 'weightEstG' | 'notes' | 'isSaved' | 'lat' | 'lon' | 'weather'
    >
>;

export const EMPTY_MEASUREMENT: CatchMeasurement = {
  lengthMm: null,
  toleranceMm: null,
  depthMm: null,
  girthMm: null,
  weightEstG: null,
  speciesCode: null,
  speciesConfidence: null,
  speciesCandidates: [],
  overlayGeometry: null,
};

/** True until the angler picks a species, or "Unknown", for a low-confidence result. */
export const needsSpecies = (
  fish: SpeciesChoice & Pick<Catch, 'status'>,
): boolean =>
  fish.status === 'measured' &&
  fish.speciesCode === null &&
  !fish.speciesEditedByUser;

const estimateGirthAndWeight = (
  {lengthMm, depthMm}: Pick<Catch, 'lengthMm' | 'depthMm'>,
  speciesCode: string | null,
  getGirthRatio: GirthRatioLookup,
): Pick<Catch, 'girthMm' | 'weightEstG'> => {
  if (lengthMm === null || depthMm === null) {
    return {girthMm: null, weightEstG: null};
  }
  const ratio = speciesCode === null ? null : getGirthRatio(speciesCode);
  const girthMm = estimateGirthMm(depthMm, ratio);
  return {girthMm, weightEstG: estimateWeightG(lengthMm, girthMm)};
};

/** Returns the fields that a measurement sets. A species that the angler already chose is kept. */
export const getMeasuredFields = (
  current: SpeciesChoice,
  fish: MeasuredFish,
  getGirthRatio: GirthRatioLookup,
): CatchMeasurement & {status: 'measured'} => {
  const confidence = fish.species[0]?.confidence ?? 0;
  const suggestedCode =
    confidence >= MIN_SPECIES_CONFIDENCE ? fish.species[0].code : null;
  const speciesCode = current.speciesEditedByUser
    ? current.speciesCode
    : suggestedCode;
  return {
    status: 'measured',
    lengthMm: fish.lengthMm,
    toleranceMm: fish.toleranceMm,
    depthMm: fish.depthMm,
    ...estimateGirthAndWeight(fish, speciesCode, getGirthRatio),
    speciesCode,
    speciesConfidence: confidence,
    speciesCandidates: fish.species.map(candidate => ({
      code: candidate.code,
      confidence: candidate.confidence,
    })),
    overlayGeometry: fish.geometry,
  };
};

/** Returns the fields that a failure sets on the server, which keeps nothing private of a failed catch. */
export const getFailedFields = (failReason: FailReason) =>
  ({
    ...EMPTY_MEASUREMENT,
    status: 'failed',
    failReason,
    speciesEditedByUser: false,
    lat: null,
    lon: null,
    tripId: null,
    weather: null,
    notes: '',
    isSaved: false,
  }) satisfies Partial<Catch>;

const isSameWeatherCoordinate = (
  left: number | null,
  right: number | null,
): boolean =>
  left !== null &&
  right !== null &&
  roundWeatherCoordinate(left) === roundWeatherCoordinate(right);

/**
 * Returns the fields that an edit sets. A species recomputes girth and weight,
 * and a location in another weather cell clears the weather.
 */
export const getEditedFields = (
  current: Pick<Catch, 'lengthMm' | 'depthMm' | 'lat' | 'lon'>,
  {speciesCode, notes, isSaved, lat, lon}: CatchEdit,
  getGirthRatio: GirthRatioLookup,
): EditedFields => {
  const fields: EditedFields = {};
  if (speciesCode !== undefined) {
    Object.assign(
      fields,
      {speciesCode, speciesEditedByUser: true},
      estimateGirthAndWeight(current, speciesCode, getGirthRatio),
    );
  }
  if (notes !== undefined) {
    fields.notes = notes;
  }
  if (isSaved !== undefined) {
    fields.isSaved = isSaved;
  }
  if (lat !== undefined && lon !== undefined) {
    Object.assign(fields, {lat, lon});
    const isSameWeatherCell =
      isSameWeatherCoordinate(current.lat, lat) &&
      isSameWeatherCoordinate(current.lon, lon);
    if (!isSameWeatherCell) {
      fields.weather = null;
    }
  }
  return fields;
};
