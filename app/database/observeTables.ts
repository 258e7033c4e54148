import type {Database} from '@nozbe/watermelondb';
import {type Observable, switchMap} from 'rxjs';
import type {TableDefinition} from './tableDefinition';

/**
 * Emits the result of `read` now and after every change of `tables`. Unlike
 * `Query.observe`, it also reacts to a changed field of a row already listed.
 */
export const observeTables = <TResult>(
  database: Database,
  tables: TableDefinition[],
  read: () => Promise<TResult>,
): Observable<TResult> =>
  database
    .withChangesForTables(tables.map(({schema}) => schema.name))
    .pipe(switchMap(read));

export const hasSameItems = <TItem>(left: TItem[], right: TItem[]): boolean =>
  left.length === right.length &&
  left.every((item, index) => item === right[index]);
