import {type Database, Q} from '@nozbe/watermelondb';
import {filter, type Observable} from 'rxjs';
import {v4 as createUuid} from 'uuid';
import type {ApiFailure} from '../api/apiError';
import {OutboxItemModel} from '../database/tables/outbox';
import type {Batch} from '../database/writeBatch';
import type {AccountResources} from '../session/accountContext';

export interface OutboxItem<TPayload = void> {
  subjectId: string;
  payload: TPayload;
}

/** `wait` keeps the item, without backoff, until other data has changed. */
export type SendResult = 'done' | 'wait';

export interface OutboxOperation<TPayload = void> {
  /** Stored with each item, so it must never be renamed. */
  type: string;
  /**
   * Must be idempotent, because a lost response causes a repeat. If it throws a
   * refusal, the item is dropped; after any other error it is retried.
   */
  send(
    resources: AccountResources,
    item: OutboxItem<TPayload>,
  ): Promise<SendResult>;
  /** Stores the refusal on the item's record, for a screen to show. */
  recordRefusal?(
    resources: AccountResources,
    item: OutboxItem<TPayload>,
    refusal: ApiFailure,
  ): Promise<unknown>;
}

export const fetchOutboxItems = (database: Database, ...clauses: Q.Clause[]) =>
  database
    .get<OutboxItemModel>(OutboxItemModel.table)
    .query(...clauses)
    .fetch();

const lastSequenceByBatch = new WeakMap<Batch, number>();

const fetchLastSequence = async (database: Database): Promise<number> => {
  const [lastItem] = await fetchOutboxItems(
    database,
    Q.sortBy('sequence', Q.desc),
    Q.take(1),
  );
  return lastItem?.sequence ?? 0;
};

const createItem = (
  batch: Batch,
  fields: Pick<
    OutboxItemModel,
    'operationType' | 'subjectId' | 'payload' | 'sequence'
  >,
): void =>
  batch.create(OutboxItemModel.table, createUuid(), item => {
    Object.assign(item, fields);
  });

/**
 * Adds an item in the same transaction as the change that it sends. Items of
 * one `subjectId` are sent in order; different subjects never block each other.
 */
export const enqueueItem = async <TPayload>(
  batch: Batch,
  {type: operationType}: OutboxOperation<TPayload>,
  subjectId: string,
  payload?: TPayload,
): Promise<void> => {
  const lastSequence =
    lastSequenceByBatch.get(batch) ?? (await fetchLastSequence(batch.database));
  const sequence = lastSequence + 1;
  lastSequenceByBatch.set(batch, sequence);
  createItem(batch, {operationType, subjectId, payload, sequence});
};

/** Adds an item ahead of the subject's queued items, which depend on it. */
export const enqueueFirst = (
  batch: Batch,
  {type: operationType}: OutboxOperation,
  subjectId: string,
): void =>
  createItem(batch, {operationType, subjectId, payload: null, sequence: 0});

/** Drops the items of `subjectId`. One that is in flight can still reach the server. */
export const discardOutboxItems = async (
  batch: Batch,
  subjectId: string,
): Promise<void> => {
  const items = await fetchOutboxItems(
    batch.database,
    Q.where('subject_id', subjectId),
  );
  items.forEach(item => batch.destroy(item));
};

/** Resolves to the subjects that have an unsent item of `operation`. */
export const fetchQueuedSubjectIds = async (
  database: Database,
  operation: Pick<OutboxOperation, 'type'>,
): Promise<Set<string>> => {
  const items = await fetchOutboxItems(
    database,
    Q.where('operation_type', operation.type),
  );
  return new Set(items.map(({subjectId}) => subjectId));
};

/** Emits after each commit that adds an item. */
export const observeEnqueues = (database: Database): Observable<unknown> =>
  database
    .withChangesForTables([OutboxItemModel.table])
    .pipe(filter(changes => !!changes?.some(({type}) => type === 'created')));
