import type {Species} from '@tailspan/core/species/species';
import {formatCsv} from '../../csv/csvWriter';
import {inferNumberFormats} from './parseFigure';
import {parseSpeciesRow} from './parseSpeciesRow';
import {readSheetRows} from './readSheetRows';
import {COLUMN_NAMES, RowError, SPECIES_FIELDS} from './speciesColumns';

export const formatSpeciesCsv = (table: Species[]): string =>
  formatCsv(
    SPECIES_FIELDS.map(field => COLUMN_NAMES[field]),
    table.map(species => SPECIES_FIELDS.map(field => species[field])),
  );

/** Returns every species of the file, or throws an error with a line for each faulty row. */
export const parseSpeciesCsv = (text: string): Species[] => {
  const rows = readSheetRows(text);
  if (rows.length === 0) {
    throw new Error('No species below the header row');
  }
  const numberFormats = inferNumberFormats(rows);
  const table: Species[] = [];
  const rowNumbersByCode = new Map<string, number>();
  const problems: string[] = [];

  for (const row of rows) {
    try {
      const species = parseSpeciesRow(row, numberFormats);
      if (rowNumbersByCode.has(species.code)) {
        throw new RowError(
          `code ${species.code} is also in row ${rowNumbersByCode.get(species.code)}`,
        );
      }
      rowNumbersByCode.set(species.code, row.rowNumber);
      table.push(species);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      problems.push(`Row ${row.rowNumber}: ${error.message}`);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return table;
};
