import {MARKER_SPECIFICATIONS} from './markerModels';

// Positions are millimetres from the strip's top left corner, with y downward.
export const BAR_LENGTH_MM = MARKER_SPECIFICATIONS.bar.knownSizeMm;
export const BAR_HEIGHT_MM = 60;

/** A tag's side, across its black border. */
export const TAG_SIZE_MM = 44;
export const TAG_CELL_COUNT = 8;
export const TAG_CELL_SIZE_MM = TAG_SIZE_MM / TAG_CELL_COUNT;

export interface BarTag {
  /** The tag's id in the AprilTag 36h11 family. */
  id: number;
  leftMm: number;
  topMm: number;
  /** Rows from the top; '#' is a black cell. */
  rows: readonly string[];
}

export interface BarCell {
  leftMm: number;
  topMm: number;
  sizeMm: number;
}

const createTag = (id: number, centreMm: number, rows: string[]): BarTag => ({
  id,
  leftMm: centreMm - TAG_SIZE_MM / 2,
  topMm: (BAR_HEIGHT_MM - TAG_SIZE_MM) / 2,
  rows,
});

export const BAR_TAGS: readonly BarTag[] = [
  createTag(0, 30, [
    '########',
    '###.####',
    '##..#.##',
    '####.#.#',
    '####..##',
    '#.#...##',
    '#.#.#..#',
    '########',
  ]),
  createTag(1, 125, [
    '########',
    '#.##.###',
    '#.#..#.#',
    '####..##',
    '###....#',
    '#...#.##',
    '##..#..#',
    '########',
  ]),
  createTag(2, 220, [
    '########',
    '##...###',
    '###.####',
    '#.##.###',
    '######.#',
    '##.##.##',
    '#...#..#',
    '########',
  ]),
];

/** Returns every black square of the three tags, for drawing the bar. */
export const listBlackCells = (): BarCell[] =>
  BAR_TAGS.flatMap(({leftMm, topMm, rows}) =>
    rows.flatMap((row, rowIndex) =>
      [...row].flatMap((cell, columnIndex) =>
        cell === '#'
          ? {
              leftMm: leftMm + columnIndex * TAG_CELL_SIZE_MM,
              topMm: topMm + rowIndex * TAG_CELL_SIZE_MM,
              sizeMm: TAG_CELL_SIZE_MM,
            }
          : [],
      ),
    ),
  );
