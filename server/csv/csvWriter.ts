import {type Options, stringify, type Stringifier} from 'csv-stringify';
import {stringify as stringifySync} from 'csv-stringify/sync';

export type CsvValue = string | number | boolean | Date | null | undefined;

/** Values by column name, or in column order. */
export type CsvRow = Record<string, CsvValue> | CsvValue[];

const FORMULA_START_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

const createOptions = (columns: readonly string[]): Options => ({
  columns,
  header: true,
  // Excel reads UTF-8 only after a byte order mark.
  bom: true,
  record_delimiter: 'windows',
  // Some spreadsheets split at a semicolon or tab, and all of them at a lone line break.
  quoted_match: /[;\t\r\n]/,
  cast: {
    // Escaping strings only, unlike escape_formulas, leaves negative numbers numeric.
    string: text => (FORMULA_START_PATTERN.test(text) ? `'${text}` : text),
    boolean: String,
    date: date => date.toISOString(),
  },
});

/** Formats CSV in which no text can become a spreadsheet formula. */
export const formatCsv = (columns: readonly string[], rows: CsvRow[]): string =>
  stringifySync(rows, createOptions(columns));

/** The streaming form of formatCsv: a transform from CsvRow objects to bytes. */
export const createCsvStream = (columns: readonly string[]): Stringifier =>
  stringify(createOptions(columns));
