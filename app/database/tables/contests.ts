import {type Database, Q} from '@nozbe/watermelondb';
import {field} from '@nozbe/watermelondb/decorators';
import type {Contest} from '@tailspan/core/contests/contest';
import type {Entry} from '@tailspan/core/contests/entry';
import type {ApiFailure} from '../../api/apiError';
import {defineDocumentTable, DocumentModel} from '../documentTable';
import type {TableDefinition} from '../tableDefinition';

export type EntryAction = 'submit' | 'withdraw';

/** What this phone knows of one catch in one contest. */
export interface LocalEntry extends Pick<
  Entry,
  'id' | 'contestId' | 'catchId'
> {
  serverEntry: Entry | null;
  /** The angler's latest request, until the server answers it. */
  pendingAction: EntryAction | null;
  /** Why the server refused the latest request. */
  refusal: ApiFailure | null;
}

class ContestModel extends DocumentModel {
  static table = 'contests';
}

class EntryModel extends DocumentModel {
  static table = 'contest_entries';

  @field('contest_id') contestId!: string;
  @field('catch_id') catchId!: string;
}

/** The contests that the angler organizes or has joined. */
export const contestTable = defineDocumentTable<Contest>({
  modelClass: ContestModel,
  getId: ({id}) => id,
});

export const entryTable = defineDocumentTable<LocalEntry, EntryModel>({
  modelClass: EntryModel,
  getId: ({id}) => id,
  columns: [
    {name: 'contest_id', type: 'string'},
    {name: 'catch_id', type: 'string', isIndexed: true},
  ],
  setColumns: (model, {contestId, catchId}) => {
    model.contestId = contestId;
    model.catchId = catchId;
  },
});

export const contestTables: TableDefinition[] = [contestTable, entryTable];

export const observeContests = (database: Database) =>
  contestTable.observe(database);

export const observeCatchEntries = (database: Database, catchId: string) =>
  entryTable.observe(database, Q.where('catch_id', catchId));
