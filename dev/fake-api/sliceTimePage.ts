import type {Page, PageQuery} from '@tailspan/core/api/paging';

/** Returns a page of the rows, newest first by `timeField`. */
export const sliceTimePage = <TRow extends {id: string}>(
  allRows: TRow[],
  timeField: keyof TRow,
  {cursor, limit}: PageQuery,
): Page<TRow> => {
  const getSortKey = (row: TRow) => `${row[timeField]}_${row.id}`;
  const rows = allRows
    .filter(row => !cursor || getSortKey(row) < cursor)
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? getSortKey(rows[limit - 1]) : null,
  };
};
