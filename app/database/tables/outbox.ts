import {Model, tableSchema} from '@nozbe/watermelondb';
import {field, json} from '@nozbe/watermelondb/decorators';
import type {TableDefinition} from '../tableDefinition';

/** One change that the server has not acknowledged yet. */
export class OutboxItemModel extends Model {
  static table = 'outbox_items';

  @field('operation_type') operationType!: string;
  /** The record that the change belongs to. */
  @field('subject_id') subjectId!: string;
  @json('payload', payload => payload) payload!: unknown;
  /** Increases with each item; unlike a timestamp, it survives a clock change. */
  @field('sequence') sequence!: number;
  @field('failure_count') failureCount!: number;
  /** Epoch milliseconds; 0 until the first failure. */
  @field('next_attempt_at') nextAttemptAt!: number;
}

export const outboxTable: TableDefinition = {
  modelClass: OutboxItemModel,
  schema: tableSchema({
    name: OutboxItemModel.table,
    columns: [
      {name: 'operation_type', type: 'string'},
      {name: 'subject_id', type: 'string', isIndexed: true},
      {name: 'payload', type: 'string', isOptional: true},
      {name: 'sequence', type: 'number', isIndexed: true},
      {name: 'failure_count', type: 'number'},
      {name: 'next_attempt_at', type: 'number'},
    ],
  }),
};
