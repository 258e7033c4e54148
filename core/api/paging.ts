import {type InferType, number, object, string} from 'yup';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export interface Page<TItem> {
  items: TItem[];
  /** The `cursor` of the next page, or null on the last page. */
  nextCursor: string | null;
}

export const pageQuerySchema = object({
  cursor: string().max(200, 'invalid_cursor'),
  limit: number()
    .integer('out_of_range')
    .min(1, 'out_of_range')
    .max(MAX_PAGE_SIZE, 'out_of_range')
    .default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = InferType<typeof pageQuerySchema>;
