import {idSchema} from '@tailspan/core/api/fields';
import type {Page, PageQuery} from '@tailspan/core/api/paging';
import {InvalidInputError} from '@tailspan/core/api/parseInput';
import type {SelectQueryBuilder} from 'typeorm';

// Pages are ordered by a time and then an id, newest first. The time column must have millisecond precision.

type TimedRow<TTimeKey extends string> = {id: string} & Record<TTimeKey, Date>;

const parseCursor = (cursor: string): {time: Date; id: string} => {
  const [, epochMs, id] = /^(\d{1,15})_(.+)$/.exec(cursor) ?? [];
  if (!idSchema.isValidSync(id)) {
    throw new InvalidInputError({cursor: 'invalid_cursor'});
  }
  return {time: new Date(Number(epochMs)), id};
};

/** Returns the SQL parameters for `(created_at, id) < (time, id) ... LIMIT rowCount`. */
export const getPageParameters = ({
  cursor,
  limit,
}: PageQuery): [time: Date | string, id: string | null, rowCount: number] => {
  const {time, id} = cursor
    ? parseCursor(cursor)
    : {time: 'infinity', id: null};
  return [time, id, limit + 1];
};

/** Builds the page from the rows that were selected with getPageParameters. */
export const createTimePage = <
  TTimeKey extends string,
  TRow extends TimedRow<TTimeKey>,
  TItem,
>(
  rows: TRow[],
  timeKey: TTimeKey,
  {limit}: PageQuery,
  toItem: (row: TRow) => TItem,
): Page<TItem> => {
  const lastRow = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow && `${lastRow[timeKey].getTime()}_${lastRow.id}`,
  };
};

/** Selects and builds a page of the builder's entities. */
export const findTimePage = async <
  TTimeKey extends string,
  TRow extends TimedRow<TTimeKey>,
  TItem,
>(
  builder: SelectQueryBuilder<TRow>,
  timeKey: TTimeKey,
  query: PageQuery,
  toItem: (row: TRow) => TItem,
): Promise<Page<TItem>> => {
  const [time, id, rowCount] = getPageParameters(query);
  const timeColumn = `${builder.alias}.${timeKey}`;
  const idColumn = `${builder.alias}.id`;
  const rows = await builder
    .andWhere(`(${timeColumn}, ${idColumn}) < (:time, :id)`, {time, id})
    .orderBy({[timeColumn]: 'DESC', [idColumn]: 'DESC'})
    .limit(rowCount)
    .getMany();
  return createTimePage(rows, timeKey, query, toItem);
};
