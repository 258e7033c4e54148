import {type InferType, object, string} from 'yup';

export const SYNC_PAGE_SIZE = 200;

/** The current state of one record. Base kinds: `catch`, `product`, `account`. */
export type SyncChange<TRecord = unknown> =
  | {kind: string; id: string; record: TRecord; deleted?: undefined}
  | {kind: string; id: string; record?: undefined; deleted: true};

/** `GET /sync`. Each record appears at most once, in the order of its last change. */
export interface SyncPage {
  changes: SyncChange[];
  /** Opaque; sent with the next request once `changes` is stored. */
  cursor: string;
  hasMore: boolean;
  speciesVersion: string;
}

/** An absent or empty cursor requests everything. */
export const syncQuerySchema = object({
  cursor: string().matches(/^\d{0,18}$/, 'invalid_cursor'),
});

export type SyncQuery = InferType<typeof syncQuerySchema>;
