import type {TableDefinition} from '../tableDefinition';

export const contestTables: TableDefinition[] = [];
