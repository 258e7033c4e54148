import type {Species} from '@tailspan/core/species/species';
import {speciesCodeSchema} from '@tailspan/core/species/speciesCode';
import {isEmptyCell, parseFigure} from './parseFigure';
import {
  COLUMN_NAMES,
  FIGURE_COLUMNS,
  type FigureColumn,
  RowError,
  type SheetRow,
  type SpeciesField,
} from './speciesColumns';

const MAX_TEXT_LENGTH = 300;

const getRequiredText = ({cells}: SheetRow, field: SpeciesField): string => {
  if (isEmptyCell(cells[field])) {
    throw new RowError(`${COLUMN_NAMES[field]} is empty`);
  }
  if (cells[field].length > MAX_TEXT_LENGTH) {
    throw new RowError(
      `${COLUMN_NAMES[field]} has over ${MAX_TEXT_LENGTH} characters`,
    );
  }
  return cells[field];
};

/** Keeps mixed case, which can mark a proper noun, as in "Rio Grande cichlid". */
const normalizeNameCase = (name: string): string =>
  name === name.toUpperCase() || name === name.toLowerCase()
    ? name.charAt(0).toUpperCase() + name.slice(1).toLowerCase()
    : name;

const toSpeciesCode = (text: string): string => {
  const code = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{Mark}'’.()]/gu, '')
    .replace(/[\s_/\p{Dash}]+/gu, '-');
  if (!speciesCodeSchema.isValidSync(code)) {
    throw new RowError(
      `code ${JSON.stringify(text)} must be up to 80 Latin letters, digits and hyphens`,
    );
  }
  return code;
};

/** A figure needs a source, because the app shows the two together. */
const parseSourcedFigure = (
  row: SheetRow,
  column: FigureColumn,
  numberFormats: RegExp[],
) => {
  const cell = row.cells[column.field];
  return isEmptyCell(cell)
    ? {value: null, source: null}
    : {
        value: parseFigure(cell, column, numberFormats),
        source: getRequiredText(row, column.sourceField),
      };
};

/** Throws RowError at the row's first fault. */
export const parseSpeciesRow = (
  row: SheetRow,
  numberFormats: RegExp[],
): Species => {
  if (row.hasExtraCells) {
    throw new RowError(
      'more cells than the header; quote any value that contains the delimiter',
    );
  }
  const commonName = normalizeNameCase(getRequiredText(row, 'commonName'));
  const [length, weight, girthRatio] = FIGURE_COLUMNS.map(column =>
    parseSourcedFigure(row, column, numberFormats),
  );
  return {
    code: toSpeciesCode(
      isEmptyCell(row.cells.code) ? commonName : row.cells.code,
    ),
    commonName,
    scientificName: normalizeNameCase(getRequiredText(row, 'scientificName')),
    recordLengthMm: length.value,
    recordLengthSource: length.source,
    recordWeightG: weight.value,
    recordWeightSource: weight.source,
    girthRatio: girthRatio.value,
    girthRatioSource: girthRatio.source,
  };
};
