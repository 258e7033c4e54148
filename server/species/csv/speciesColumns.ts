import type {Species} from '@tailspan/core/species/species';

export type SpeciesField = keyof Species;

export const COLUMN_NAMES: Record<SpeciesField, string> = {
  code: 'code',
  commonName: 'common_name',
  scientificName: 'scientific_name',
  recordLengthMm: 'record_length_mm',
  recordLengthSource: 'record_length_source',
  recordWeightG: 'record_weight_g',
  recordWeightSource: 'record_weight_source',
  girthRatio: 'girth_ratio',
  girthRatioSource: 'girth_ratio_source',
};

export const SPECIES_FIELDS = Object.keys(COLUMN_NAMES) as SpeciesField[];

export const FIGURE_COLUMNS = [
  {
    field: 'recordLengthMm',
    sourceField: 'recordLengthSource',
    unit: 'mm',
    min: 50,
    max: 20_000,
  },
  {
    field: 'recordWeightG',
    sourceField: 'recordWeightSource',
    unit: 'g',
    min: 1,
    max: 40_000_000,
  },
  // No cross-section has a perimeter under twice its depth.
  {
    field: 'girthRatio',
    sourceField: 'girthRatioSource',
    unit: '',
    min: 2,
    max: 20,
  },
] as const;

export type FigureColumn = (typeof FIGURE_COLUMNS)[number];

export interface SheetRow {
  /** As a spreadsheet numbers it, counting title and blank rows. */
  rowNumber: number;
  cells: Record<SpeciesField, string>;
  /** True if the row has text beyond the header's last column. */
  hasExtraCells: boolean;
}

/** A fault in one row, which does not stop the other rows from being checked. */
export class RowError extends Error {}
