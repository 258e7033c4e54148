import {GRAMS_PER_POUND, MM_PER_INCH} from '@tailspan/core/units/quantities';
import type {CsvValue} from '../../csv/csvWriter';
import {formatLocalTime, getMediaEntryName} from './entryNames';
import type {ExportedCatch} from './exportSource';

const convertValue = (
  value: number | null,
  unitSize: number,
  fractionDigits: number,
): number | null =>
  value === null ? null : Number((value / unitSize).toFixed(fractionDigits));

const toMillimetres = (valueMm: number | null) => convertValue(valueMm, 1, 0);
const toInches = (valueMm: number | null) =>
  convertValue(valueMm, MM_PER_INCH, 2);
const toPounds = (valueG: number | null) =>
  convertValue(valueG, GRAMS_PER_POUND, 2);

const VALUE_GETTERS: Record<string, (fish: ExportedCatch) => CsvValue> = {
  local_time: formatLocalTime,
  species: fish => fish.species?.commonName ?? fish.speciesCode,
  scientific_name: fish => fish.species?.scientificName,
  length_mm: fish => toMillimetres(fish.lengthMm),
  length_tolerance_mm: fish => toMillimetres(fish.toleranceMm),
  girth_mm: fish => toMillimetres(fish.girthMm),
  estimated_weight_g: fish => fish.weightEstG,
  length_in: fish => toInches(fish.lengthMm),
  girth_in: fish => toInches(fish.girthMm),
  estimated_weight_lb: fish => toPounds(fish.weightEstG),
  latitude: fish => fish.lat,
  longitude: fish => fish.lon,
  weather: fish => fish.weather?.description,
  temperature_c: fish => fish.weather?.tempC,
  pressure_hpa: fish => fish.weather?.pressureHpa,
  wind_m_per_s: fish => fish.weather?.windMs,
  notes: fish => fish.notes,
  original_file: fish => getMediaEntryName(fish, 'original'),
  measured_file: fish => getMediaEntryName(fish, 'overlay'),
  status: fish => fish.status,
  fail_reason: fish => fish.failReason,
  marker: fish => fish.markerModel,
  utc_time: fish => fish.capturedAt,
  trip_id: fish => fish.tripId,
  id: fish => fish.id,
};

export const CATCH_COLUMNS = Object.keys(VALUE_GETTERS);

/** Returns the values in the order of CATCH_COLUMNS. */
export const toCatchRow = (fish: ExportedCatch): CsvValue[] =>
  Object.values(VALUE_GETTERS).map(getValue => getValue(fish));
