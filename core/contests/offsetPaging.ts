import type {Page, PageQuery} from '../api/paging';

export const getPageOffset = ({cursor}: PageQuery): number =>
  Number(cursor ?? 0);

/** itemsFromOffset holds more than query.limit items exactly when a next page exists. */
export const createOffsetPage = <TItem>(
  itemsFromOffset: TItem[],
  query: PageQuery,
): Page<TItem> => ({
  items: itemsFromOffset.slice(0, query.limit),
  nextCursor:
    itemsFromOffset.length > query.limit
      ? String(getPageOffset(query) + query.limit)
      : null,
});

export const sliceOffsetPage = <TItem>(
  allItems: TItem[],
  query: PageQuery,
): Page<TItem> => {
  const offset = getPageOffset(query);
  return createOffsetPage(
    allItems.slice(offset, offset + query.limit + 1),
    query,
  );
};
