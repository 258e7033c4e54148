import {type Database, Q} from '@nozbe/watermelondb';
import {
  DEFAULT_CONSENT,
  type ScienceConsent,
} from '@tailspan/core/science/consent';
import {map, type Observable} from 'rxjs';
import {defineDocumentTable, DocumentModel} from '../documentTable';
import type {TableDefinition} from '../tableDefinition';
import {type Batch, writeBatch} from '../writeBatch';

/** What the server holds under this phone's withdrawal tokens. */
export interface RecordTally {
  recordCount: number;
  /** Of the active token. */
  nextSecretIndex: number;
}

export interface SharingState extends RecordTally {
  serverConsent: ScienceConsent;
  /** True from a withdrawal on this phone until the server acknowledges it. */
  isWithdrawalPending: boolean;
  /** False whenever the tally may differ from the server's records. */
  isTallyCurrent: boolean;
}

const STATE_ID = 'state';

const DEFAULT_STATE: SharingState = {
  serverConsent: DEFAULT_CONSENT,
  isWithdrawalPending: false,
  recordCount: 0,
  nextSecretIndex: 0,
  isTallyCurrent: false,
};

class SharingStateModel extends DocumentModel {
  static table = 'sharing_state';
}

class SharingCandidateModel extends DocumentModel {
  static table = 'sharing_candidates';
}

/** Holds one row. */
const stateTable = defineDocumentTable<SharingState>({
  modelClass: SharingStateModel,
  getId: () => STATE_ID,
});

/** The catches that this phone captured under consent and has not shared yet. */
export const candidateTable = defineDocumentTable<{id: string}>({
  modelClass: SharingCandidateModel,
  getId: ({id}) => id,
});

export const scienceTables: TableDefinition[] = [stateTable, candidateTable];

export const fetchSharingState = async (
  database: Database,
): Promise<SharingState> =>
  (await stateTable.find(database, STATE_ID)) ?? DEFAULT_STATE;

export const observeSharingState = (
  database: Database,
): Observable<SharingState> =>
  stateTable
    .observeById(database, STATE_ID)
    .pipe(map(state => state ?? DEFAULT_STATE));

export const updateSharingState = async (
  batch: Batch,
  fields: Partial<SharingState>,
): Promise<void> => {
  const state = await fetchSharingState(batch.database);
  await stateTable.put(batch, [{...state, ...fields}]);
};

export const commitSharingState = (
  database: Database,
  fields: Partial<SharingState>,
): Promise<void> =>
  writeBatch(database, batch => updateSharingState(batch, fields));

/** Returns the consent that this phone acts on, where an unsent withdrawal already counts. */
export const getEffectiveConsent = ({
  serverConsent,
  isWithdrawalPending,
}: SharingState): ScienceConsent =>
  isWithdrawalPending ? {...serverConsent, granted: false} : serverConsent;

/** Resolves to those of `catchIds` that are candidates. */
export const fetchCandidateIds = async (
  database: Database,
  catchIds: string[],
): Promise<Set<string>> => {
  const candidates = await candidateTable.query(
    database,
    Q.where('id', Q.oneOf(catchIds)),
  );
  return new Set(candidates.map(({id}) => id));
};
