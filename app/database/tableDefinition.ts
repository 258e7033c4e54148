import type {Model, TableSchema} from '@nozbe/watermelondb';

export type ModelClass<TModel extends Model = Model> = {table: string} & (new (
  ...parameters: ConstructorParameters<typeof Model>
) => TModel);

export interface TableDefinition {
  schema: TableSchema;
  modelClass: ModelClass;
}
