import type {Page, PageQuery} from '@tailspan/core/api/paging';
import {formatTimeCursor, parseTimeCursor} from '../http/timeCursor';

/** Returns the SQL parameters for `(created_at, id) < (time, id) ... LIMIT rowCount`. */
export const getPageParameters = ({
  cursor,
  limit,
}: PageQuery): [time: Date | string, id: string | null, rowCount: number] => {
  const {time, id} = cursor
    ? parseTimeCursor(cursor)
    : {time: 'infinity', id: null};
  return [time, id, limit + 1];
};

/** Builds the page from the rows that were selected with getPageParameters. */
export const createTimePage = <
  TRow extends {id: string; createdAt: Date},
  TItem,
>(
  rows: TRow[],
  {limit}: PageQuery,
  toItem: (row: TRow) => TItem,
): Page<TItem> => {
  const lastRow = rows.length > limit ? rows[limit - 1] : null;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor:
      lastRow && formatTimeCursor({time: lastRow.createdAt, id: lastRow.id}),
  };
};
