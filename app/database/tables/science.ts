import type {TableDefinition} from '../tableDefinition';

export const scienceTables: TableDefinition[] = [];
