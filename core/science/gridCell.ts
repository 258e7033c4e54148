import {type Coordinates, getDistanceM} from '../trips/coordinates';

const CELLS_PER_DEGREE = 10;
const LAST_ROW_INDEX = 90 * CELLS_PER_DEGREE - 1;

export interface CellBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const getCellIndex = (degrees: number): number => {
  const index = Math.floor(degrees * CELLS_PER_DEGREE);
  // The multiplication can round a value just below an edge up to that edge.
  return index / CELLS_PER_DEGREE > degrees ? index - 1 : index;
};

/**
 * Returns the south-west corner of the 0.1° cell, such as `45.0,-93.5`. In every
 * hemisphere, a cell includes its south and west edges.
 */
export const getGridCell = ({lat, lon}: Coordinates): string => {
  const rowIndex = Math.min(getCellIndex(lat), LAST_ROW_INDEX);
  const columnIndex = getCellIndex(lon === 180 ? -180 : lon);
  return [rowIndex, columnIndex]
    .map(index => (index / CELLS_PER_DEGREE).toFixed(1))
    .join();
};

/** Returns the point at `fraction` of the way from the south-west corner to the north-east one. */
const getDiagonalPoint = (gridCell: string, fraction: number): Coordinates => {
  const [lat, lon] = gridCell
    .split(',')
    .map(degrees => Math.round(Number(degrees) * CELLS_PER_DEGREE))
    .map(index => (index + fraction) / CELLS_PER_DEGREE);
  return {lat, lon};
};

export const getCellCenter = (gridCell: string): Coordinates =>
  getDiagonalPoint(gridCell, 0.5);

export const getCellBounds = (gridCell: string): CellBounds => {
  const {lat: south, lon: west} = getDiagonalPoint(gridCell, 0);
  const {lat: north, lon: east} = getDiagonalPoint(gridCell, 1);
  return {south, west, north, east};
};

/** Returns the distance from the center to the farthest corner. */
export const getCellRadiusM = (gridCell: string): number => {
  const center = getCellCenter(gridCell);
  return Math.max(
    getDistanceM(center, getDiagonalPoint(gridCell, 0)),
    getDistanceM(center, getDiagonalPoint(gridCell, 1)),
  );
};
