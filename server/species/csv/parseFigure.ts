import {
  COLUMN_NAMES,
  FIGURE_COLUMNS,
  type FigureColumn,
  RowError,
  type SheetRow,
} from './speciesColumns';

/** Each captures the integer part, with optional digit grouping, the fraction and the exponent. */
const DECIMAL_POINT_FORMAT =
  /^(\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d+))?(?:e([+-]?\d+))?$/i;
const DECIMAL_COMMA_FORMAT =
  /^(\d+|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?(?:e([+-]?\d+))?$/i;
const NUMBER_FORMATS = [DECIMAL_POINT_FORMAT, DECIMAL_COMMA_FORMAT];

const EMPTY_CELL_PATTERN = /^(|[-–—]|n\/?a|null)$/i;

export const isEmptyCell = (cell: string): boolean =>
  EMPTY_CELL_PATTERN.test(cell);

/** Returns each distinct value within the column's range that the cell has in one of the formats. */
const listReadings = (
  cell: string,
  {unit, min, max}: FigureColumn,
  formats: RegExp[],
): number[] => {
  const numberText = cell.replace(new RegExp(` ?${unit}$`, 'i'), '');
  const values = formats.flatMap(format => {
    const [, integerPart, fraction = '0', exponent = '0'] =
      format.exec(numberText) ?? [];
    return integerPart
      ? Number(`${integerPart.replace(/\D/g, '')}.${fraction}e${exponent}`)
      : [];
  });
  return [...new Set(values)].filter(value => value >= min && value <= max);
};

/** Returns the one format that reads all the sheet's valid figures, or both if that does not decide it. */
export const inferNumberFormats = (rows: SheetRow[]): RegExp[] => {
  const countReadableFigures = (formats: RegExp[]) =>
    rows.flatMap(({cells}) =>
      FIGURE_COLUMNS.filter(
        column => listReadings(cells[column.field], column, formats).length > 0,
      ),
    ).length;
  const validFigureCount = countReadableFigures(NUMBER_FORMATS);
  const fittingFormats = NUMBER_FORMATS.filter(
    format => countReadableFigures([format]) === validFigureCount,
  );
  return fittingFormats.length === 1 ? fittingFormats : NUMBER_FORMATS;
};

export const parseFigure = (
  cell: string,
  column: FigureColumn,
  formats: RegExp[],
): number => {
  const readings = listReadings(cell, column, formats);
  const subject = `${COLUMN_NAMES[column.field]} ${JSON.stringify(cell)}`;
  if (readings.length === 0) {
    throw new RowError(
      `${subject} is not a number from ${column.min} to ${column.max}`,
    );
  }
  if (readings.length > 1) {
    throw new RowError(
      `${subject} is ambiguous; write ${readings.join(' or ')}, with at most 2 decimals`,
    );
  }
  return readings[0];
};
