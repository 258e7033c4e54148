import {
  getCellBounds,
  getCellCenter,
  getCellRadiusM,
} from '@tailspan/core/science/gridCell';
import type {ScienceRecord} from '@tailspan/core/science/scienceRecord';
import type {Species} from '@tailspan/core/species/species';
import type {CsvValue} from '../../csv/csvWriter';

export const DARWIN_CORE_COLUMNS = [
  'occurrenceID',
  'basisOfRecord',
  'scientificName',
  'vernacularName',
  'individualCount',
  'eventDate',
  'decimalLatitude',
  'decimalLongitude',
  'geodeticDatum',
  'coordinateUncertaintyInMeters',
  'footprintWKT',
  'dataGeneralizations',
  'dynamicProperties',
] as const;

export type DarwinCoreColumn = (typeof DARWIN_CORE_COLUMNS)[number];

/** Covers the difference between a sphere's distances and the ellipsoid's. */
const ELLIPSOID_MARGIN = 1.005;

const formatFootprint = (gridCell: string): string => {
  const bounds = getCellBounds(gridCell);
  const [south, west, north, east] = [
    bounds.south,
    bounds.west,
    bounds.north,
    bounds.east,
  ].map(degrees => degrees.toFixed(1));
  return `POLYGON ((${west} ${south}, ${east} ${south}, ${east} ${north}, ${west} ${north}, ${west} ${south}))`;
};

/** `species` is undefined if the operator has since removed it from the species table. */
export const toDarwinCoreRow = (
  record: ScienceRecord,
  species: Species | undefined,
): Record<DarwinCoreColumn, CsvValue> => {
  const center = getCellCenter(record.gridCell);
  return {
    occurrenceID: `urn:uuid:${record.id}`,
    basisOfRecord: 'HumanObservation',
    scientificName: species?.scientificName,
    vernacularName: species?.commonName ?? record.speciesCode,
    individualCount: 1,
    eventDate: record.dateDay,
    decimalLatitude: center.lat,
    decimalLongitude: center.lon,
    geodeticDatum: 'EPSG:4326',
    coordinateUncertaintyInMeters: Math.ceil(
      getCellRadiusM(record.gridCell) * ELLIPSOID_MARGIN,
    ),
    footprintWKT: formatFootprint(record.gridCell),
    dataGeneralizations: 'Center of a 0.1 degree cell. Sizes rounded to 1 cm.',
    dynamicProperties: JSON.stringify({
      totalLengthInCentimeters: record.lengthMm / 10,
      estimatedGirthInCentimeters: record.girthMm / 10,
    }),
  };
};
