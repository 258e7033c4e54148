import type {TableDefinition} from '../tableDefinition';

export const postTables: TableDefinition[] = [];
