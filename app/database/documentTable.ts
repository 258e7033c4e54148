import {
  type ColumnSchema,
  type Database,
  Model,
  Q,
  tableSchema,
} from '@nozbe/watermelondb';
import {json} from '@nozbe/watermelondb/decorators';
import {distinctUntilChanged, type Observable} from 'rxjs';
import {hasSameItems, observeTables} from './observeTables';
import type {ModelClass, TableDefinition} from './tableDefinition';
import type {Batch} from './writeBatch';

export class DocumentModel extends Model {
  // The memo keeps an unchanged document's identity, which React.memo relies on.
  @json('document', document => document, {memo: true}) document!: unknown;
}

/** A table of JSON documents. Callers must not mutate the documents that it returns. */
export interface DocumentTable<TDocument> extends TableDefinition {
  find(database: Database, id: string): Promise<TDocument | null>;
  query(database: Database, ...clauses: Q.Clause[]): Promise<TDocument[]>;
  count(database: Database, ...clauses: Q.Clause[]): Promise<number>;
  observe(database: Database, ...clauses: Q.Clause[]): Observable<TDocument[]>;
  observeById(database: Database, id: string): Observable<TDocument | null>;
  /** Inserts or replaces by id. */
  put(batch: Batch, documents: TDocument[]): Promise<void>;
  remove(batch: Batch, ids: string[]): Promise<void>;
}

interface DocumentTableOptions<TDocument, TModel extends DocumentModel> {
  modelClass: ModelClass<TModel>;
  getId: (document: TDocument) => string;
  /** Columns to filter and sort by; `setColumns` copies them from the document. */
  columns?: ColumnSchema[];
  setColumns?: (model: TModel, document: TDocument) => void;
}

export const defineDocumentTable = <
  TDocument,
  TModel extends DocumentModel = DocumentModel,
>({
  modelClass,
  getId,
  columns = [],
  setColumns,
}: DocumentTableOptions<TDocument, TModel>): DocumentTable<TDocument> => {
  const createQuery = (database: Database, ...clauses: Q.Clause[]) =>
    database.get<TModel>(modelClass.table).query(...clauses);

  const fetchModels = (database: Database, ids: string[]) =>
    ids.length === 0
      ? []
      : createQuery(database, Q.where('id', Q.oneOf(ids))).fetch();

  // Collection.find answers from its cache or by primary key, but rejects alike
  // for a missing row and a failed read. The query tells those two apart.
  const findModel = (database: Database, id: string) =>
    database
      .get<TModel>(modelClass.table)
      .find(id)
      .catch(async () => (await fetchModels(database, [id])).at(0));

  const table: DocumentTable<TDocument> = {
    modelClass,
    schema: tableSchema({
      name: modelClass.table,
      columns: [{name: 'document', type: 'string'}, ...columns],
    }),

    find: async (database, id) => {
      const model = await findModel(database, id);
      return model ? (model.document as TDocument) : null;
    },

    query: async (database, ...clauses) => {
      const models = await createQuery(database, ...clauses).fetch();
      return models.map(model => model.document as TDocument);
    },

    count: (database, ...clauses) =>
      createQuery(database, ...clauses).fetchCount(),

    observe: (database, ...clauses) =>
      observeTables(database, [table], () =>
        table.query(database, ...clauses),
      ).pipe(distinctUntilChanged(hasSameItems)),

    observeById: (database, id) =>
      observeTables(database, [table], () => table.find(database, id)).pipe(
        distinctUntilChanged(),
      ),

    put: async (batch, documents) => {
      const models = await fetchModels(batch.database, documents.map(getId));
      const modelsById = new Map(models.map(model => [model.id, model]));
      for (const document of documents) {
        const setFields = (model: TModel) => {
          model.document = document;
          setColumns?.(model, document);
        };
        const existingModel = modelsById.get(getId(document));
        if (existingModel) {
          batch.update(existingModel, setFields);
        } else {
          batch.create(modelClass.table, getId(document), setFields);
        }
      }
    },

    remove: async (batch, ids) => {
      const models = await fetchModels(batch.database, ids);
      models.forEach(model => batch.destroy(model));
    },
  };
  return table;
};
