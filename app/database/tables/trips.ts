import type {TableDefinition} from '../tableDefinition';

export const tripTables: TableDefinition[] = [];
