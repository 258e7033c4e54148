import type {PoolClient} from 'pg';
import {type EntityManager, QueryFailedError} from 'typeorm';

export interface PreparedStatement {
  /** Unique in the server. */
  name: string;
  text: string;
}

/**
 * For a read of every request or poll, where planning costs PostgreSQL more than execution.
 * TypeORM cannot name a statement, so this uses the underlying client, except in a transaction.
 */
export const queryPrepared = async <TRow>(
  manager: EntityManager,
  {name, text}: PreparedStatement,
  values: unknown[],
): Promise<TRow[]> => {
  if (manager.queryRunner) {
    return manager.query(text, values);
  }
  const queryRunner = manager.dataSource.createQueryRunner();
  try {
    const client: PoolClient = await queryRunner.connect();
    return (await client.query({name, text, values})).rows;
  } catch (error) {
    // describeError leaves out the message of this type, which can quote a value.
    throw new QueryFailedError(text, values, error as Error);
  } finally {
    await queryRunner.release();
  }
};
