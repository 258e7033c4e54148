import {Injectable} from '@nestjs/common';
import {
  SYNC_PAGE_SIZE,
  type SyncChange,
  type SyncPage,
} from '@tailspan/core/sync/sync';
import {DataSource} from 'typeorm';
import {
  type PreparedStatement,
  queryPrepared,
} from '../database/preparedStatement';
import {getSpeciesVersion} from '../species/speciesQueries';

/** Returns the user's records by id. An id that it leaves out is reported as deleted. */
export type SyncLoader = (
  userId: string,
  ids: string[],
) => Promise<Map<string, unknown>>;

interface ChangeRow {
  kind: string;
  id: string;
  version: string;
}

const SELECT_CHANGES: PreparedStatement = {
  name: 'select_changes',
  text: `SELECT kind, record_id AS id, version FROM sync_changes
       WHERE user_id = $1 AND version > $2 ORDER BY version LIMIT ${SYNC_PAGE_SIZE + 1}`,
};

@Injectable()
export class SyncService {
  private readonly loaders = new Map<string, SyncLoader>();

  constructor(private readonly dataSource: DataSource) {}

  /** Call from onModuleInit. */
  registerLoader(kind: string, loader: SyncLoader): void {
    this.loaders.set(kind, loader);
  }

  async getPage(userId: string, cursor: string): Promise<SyncPage> {
    const rows = await queryPrepared<ChangeRow>(
      this.dataSource.manager,
      SELECT_CHANGES,
      [userId, cursor],
    );
    const pageRows = rows.slice(0, SYNC_PAGE_SIZE);
    return {
      changes: await this.loadChanges(userId, pageRows),
      cursor: pageRows.at(-1)?.version ?? cursor,
      hasMore: rows.length > SYNC_PAGE_SIZE,
      speciesVersion: await getSpeciesVersion(this.dataSource.manager),
    };
  }

  // A record that changes between the two reads is sent now and again on a later page.
  private async loadChanges(
    userId: string,
    rows: ChangeRow[],
  ): Promise<SyncChange[]> {
    const recordsByKind = new Map<string, Map<string, unknown>>();
    for (const kind of new Set(rows.map(row => row.kind))) {
      const loadRecords = this.loaders.get(kind);
      if (!loadRecords) {
        throw new Error(`No sync loader is registered for kind "${kind}"`);
      }
      const ids = rows.filter(row => row.kind === kind).map(row => row.id);
      recordsByKind.set(kind, await loadRecords(userId, ids));
    }
    return rows.map(({kind, id}) => {
      const record = recordsByKind.get(kind)?.get(id);
      return record ? {kind, id, record} : {kind, id, deleted: true};
    });
  }
}
