import type {TableDefinition} from '../tableDefinition';

export const accountTables: TableDefinition[] = [];
