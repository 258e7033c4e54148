import type {ExportQuery} from '@tailspan/core/science/exportQuery';
import type {ScienceRecord} from '@tailspan/core/science/scienceRecord';
import type {EntityManager} from 'typeorm';
import {ScienceRecordEntity} from '../records/scienceRecord.entity';

export const EXPORT_PAGE_SIZE = 1000;

// Decimal arithmetic, so that an area that ends on a cell's edge excludes that cell.
const CELL_SOUTH = "split_part(grid_cell, ',', 1)::numeric";
const CELL_WEST = "split_part(grid_cell, ',', 2)::numeric";

export interface RecordFilter extends Omit<ExportQuery, 'species'> {
  /** Empty selects every species. */
  speciesCodes: string[];
}

const createPageQuery = (manager: EntityManager, filter: RecordFilter) => {
  const {speciesCodes, from, to, south, north, west, east} = filter;
  const query = manager
    .createQueryBuilder(ScienceRecordEntity, 'record')
    .select([
      'id',
      'species_code AS "speciesCode"',
      'length_mm AS "lengthMm"',
      'girth_mm AS "girthMm"',
      `to_char(date_day, 'YYYY-MM-DD') AS "dateDay"`,
      'grid_cell AS "gridCell"',
    ])
    .orderBy('id')
    .limit(EXPORT_PAGE_SIZE);
  if (speciesCodes.length > 0) {
    query.andWhere('species_code IN (:...speciesCodes)', {speciesCodes});
  }
  if (from) {
    query.andWhere('date_day >= :from', {from});
  }
  if (to) {
    query.andWhere('date_day <= :to', {to});
  }
  if (west !== undefined && east !== undefined) {
    const crossesAntimeridian = west > east;
    query
      .andWhere(`${CELL_SOUTH} + 0.1 > :south AND ${CELL_SOUTH} < :north`, {
        south,
        north,
      })
      .andWhere(
        `(${CELL_WEST} + 0.1 > :west ${crossesAntimeridian ? 'OR' : 'AND'} ${CELL_WEST} < :east)`,
        {west, east},
      );
  }
  return query;
};

/**
 * Yields records in the order of their random ids, which is unrelated to insertion.
 * Unlike a database cursor, paging holds no connection while a slow client reads.
 */
export async function* readRecordPages(
  manager: EntityManager,
  filter: RecordFilter,
): AsyncGenerator<ScienceRecord[]> {
  let page = await createPageQuery(manager, filter).getRawMany<ScienceRecord>();
  yield page;
  while (page.length === EXPORT_PAGE_SIZE) {
    page = await createPageQuery(manager, filter)
      .andWhere('id > :lastId', {lastId: page[EXPORT_PAGE_SIZE - 1].id})
      .getRawMany<ScienceRecord>();
    yield page;
  }
}
