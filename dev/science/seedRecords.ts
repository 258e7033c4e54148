import {deriveSecret, hashSecret} from '@tailspan/core/science/withdrawalToken';
import type {DataSource} from 'typeorm';

/** Adds records of every species, spread evenly over 2024 to 2026 and over 30–50° N, 70–120° W. */
export const seedRecords = async (
  dataSource: DataSource,
  recordCount: number,
): Promise<void> => {
  await dataSource.query(
    `INSERT INTO science_records
     SELECT
       gen_random_uuid(),
       codes[1 + index % cardinality(codes)],
       100 + index % 83 * 10,
       60 + index % 53 * 10,
       date '2024-01-01' + index % 1093,
       (30 + index % 199 * 0.1) || ',' || (-120 + index % 499 * 0.1),
       encode(sha256(uuid_send(gen_random_uuid())), 'hex')
     FROM generate_series(1, $1::integer) AS index,
       (SELECT array_agg(code ORDER BY code) AS codes FROM species) AS species_codes`,
    [recordCount],
  );
  await dataSource.query('VACUUM ANALYZE science_records');
};

/** Adds records under the token's first indexes, and resolves to their secrets. */
export const seedTokenRecords = async (
  dataSource: DataSource,
  token: string,
  recordCount: number,
): Promise<string[]> => {
  const secrets = Array.from({length: recordCount}, (_, index) =>
    deriveSecret(token, index),
  );
  await dataSource.query(
    `INSERT INTO science_records
     SELECT gen_random_uuid(), 'bluegill', 200, 190, '2026-06-14', '45.0,-93.5', secret_hash
     FROM unnest($1::text[]) AS secret_hash`,
    [secrets.map(hashSecret)],
  );
  return secrets;
};
