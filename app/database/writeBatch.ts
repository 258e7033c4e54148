import type {Database, Model} from '@nozbe/watermelondb';

/**
 * Collects changes and commits them in one transaction. Reads made meanwhile
 * do not see them, and a later change of a row replaces an earlier one.
 */
export class Batch {
  private readonly preparers = new Map<string, () => Model>();
  private readonly originalRows = new Map<Model, Model['_raw']>();
  private readonly commitListeners: (() => Promise<unknown>)[] = [];

  readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  create<TModel extends Model>(
    table: string,
    id: string,
    setFields: (model: TModel) => void,
  ): void {
    this.preparers.set(`${table}/${id}`, () =>
      this.database.get<TModel>(table).prepareCreate(model => {
        model._raw.id = id;
        setFields(model);
      }),
    );
  }

  update<TModel extends Model>(
    model: TModel,
    setFields: (model: TModel) => void,
  ): void {
    this.changeRow(model, () => model.prepareUpdate(() => setFields(model)));
  }

  destroy(model: Model): void {
    this.changeRow(model, () => model.prepareDestroyPermanently());
  }

  /** For side effects that must not precede the commit, such as deleting a row's files. */
  afterCommit(listener: () => Promise<unknown>): void {
    this.commitListeners.push(listener);
  }

  async commit(): Promise<void> {
    if (this.preparers.size === 0) {
      return;
    }
    try {
      await this.database.batch(
        [...this.preparers.values()].map(prepare => prepare()),
      );
    } catch (error) {
      // WatermelonDB changes its cached models before the write and does not undo that on failure.
      this.originalRows.forEach((row, model) => Object.assign(model._raw, row));
      throw error;
    }
  }

  async runCommitListeners(): Promise<void> {
    for (const listener of this.commitListeners) {
      // The changes are committed, so the caller must not be told that they failed.
      await listener().catch(error =>
        console.warn('A commit listener failed', error),
      );
    }
  }

  private changeRow(model: Model, prepare: () => Model): void {
    this.originalRows.set(model, {...model._raw});
    this.preparers.set(`${model.table}/${model.id}`, prepare);
  }
}

/** Runs `collectChanges` with no other writer active, then commits all of its changes or none. */
export const writeBatch = async <TResult>(
  database: Database,
  collectChanges: (batch: Batch) => Promise<TResult> | TResult,
): Promise<TResult> => {
  const batch = new Batch(database);
  const result = await database.write(async () => {
    const collectedResult = await collectChanges(batch);
    await batch.commit();
    return collectedResult;
  });
  await batch.runCommitListeners();
  return result;
};
