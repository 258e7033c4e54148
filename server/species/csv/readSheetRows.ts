import {type Options, parse} from 'csv-parse/sync';
import {
  COLUMN_NAMES,
  type SheetRow,
  SPECIES_FIELDS,
  type SpeciesField,
} from './speciesColumns';

const DELIMITERS = [',', ';', '\t', '|'];

/** The apostrophe that formatCsv puts before text that resembles a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@＝＋－＠])/;

const parseRecords = (text: string, options: Options): string[][] =>
  parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // Trimming would consume a tab delimiter, and with it an empty cell.
    trim: options.delimiter !== '\t',
    ...options,
  });

/** Matches `record_length_mm`, `Record length (mm)` and `recordLengthMm` alike. */
const isHeadingOf = (field: SpeciesField) => (cell: string) =>
  cell.toLowerCase().replace(/[^a-z0-9]/g, '') === field.toLowerCase();

const isHeader = (record: string[]): boolean =>
  SPECIES_FIELDS.filter(field => record.some(isHeadingOf(field))).length > 1;

const assertHeaderComplete = (header: string[], rowNumber: number): void => {
  const problems = SPECIES_FIELDS.flatMap(field => {
    const columnCount = header.filter(isHeadingOf(field)).length;
    const fault = columnCount === 0 ? 'is missing' : 'appears more than once';
    return columnCount === 1
      ? []
      : `Row ${rowNumber}: column ${COLUMN_NAMES[field]} ${fault}`;
  });
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
};

const cleanCell = (cell: string): string =>
  cell
    .normalize()
    .replace(/\p{Format}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .replace(FORMULA_ESCAPE_PATTERN, '');

const countUsedCells = (record: string[]): number =>
  record.map(Boolean).lastIndexOf(true) + 1;

/** Returns the non-blank rows below the header, which title rows can precede. */
export const readSheetRows = (text: string): SheetRow[] => {
  const delimiter = DELIMITERS.find(candidate =>
    parseRecords(text, {delimiter: candidate, quote: false}).some(isHeader),
  );
  const records = delimiter
    ? parseRecords(text, {delimiter}).map(record => record.map(cleanCell))
    : [];
  const headerIndex = records.findIndex(isHeader);
  if (headerIndex === -1) {
    throw new Error(
      `No header row. Expected the columns ${Object.values(COLUMN_NAMES).join(', ')}`,
    );
  }
  const header = records[headerIndex];
  assertHeaderComplete(header, headerIndex + 1);

  const getCells = (record: string[]) =>
    Object.fromEntries(
      SPECIES_FIELDS.map(field => [
        field,
        record[header.findIndex(isHeadingOf(field))] ?? '',
      ]),
    ) as SheetRow['cells'];

  return records.flatMap((record, index) =>
    index <= headerIndex || countUsedCells(record) === 0
      ? []
      : {
          rowNumber: index + 1,
          cells: getCells(record),
          hasExtraCells: countUsedCells(record) > header.length,
        },
  );
};
