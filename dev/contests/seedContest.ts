import {randomUUID} from 'node:crypto';
import {queryDatabase} from '../server/database';
import {generateToken, hashToken} from '../../server/auth/tokens';

export const ENTRIES_PER_ANGLER = 10;

interface SeedOptions {
  databaseUrl: string;
  /** A length contest whose maxCounted is ENTRIES_PER_ANGLER. */
  contestId: string;
  /** Copied for every entry. Every standing shows its thumbnail. */
  templateCatchId: string;
  anglerCount: number;
}

/** Fills the contest in SQL, and resolves to the new anglers' session tokens. */
export const seedContest = async ({
  databaseUrl,
  contestId,
  templateCatchId,
  anglerCount,
}: SeedOptions): Promise<string[]> => {
  const runSql = (sql: string, parameters?: unknown[]) =>
    queryDatabase(databaseUrl, sql, parameters);
  const userIds = Array.from({length: anglerCount}, () => randomUUID());
  const sessionTokens = userIds.map(generateToken);

  await runSql(
    `INSERT INTO users (id, display_name)
     SELECT id, 'Angler ' || number FROM unnest($1::uuid[]) WITH ORDINALITY AS input (id, number)`,
    [userIds],
  );
  await runSql(
    `INSERT INTO sessions (user_id, token_hash, expires_at)
     SELECT *, now() + interval '400 days' FROM unnest($1::uuid[], $2::text[])`,
    [userIds, sessionTokens.map(hashToken)],
  );
  await runSql(
    'INSERT INTO contest_members (contest_id, user_id) SELECT $1, unnest($2::uuid[])',
    [contestId, userIds],
  );
  await runSql(
    `INSERT INTO catches
     SELECT copy.* FROM catches, unnest($2::uuid[]) AS angler_id, generate_series(1, $3) AS number,
       jsonb_populate_record(catches, jsonb_build_object(
         'id', gen_random_uuid(), 'media_id', gen_random_uuid(), 'user_id', angler_id,
         'captured_at', now() - number * interval '1 hour', 'length_mm', 200 + floor(random() * 500)
       )) AS copy
     WHERE catches.id = $1`,
    [templateCatchId, userIds, ENTRIES_PER_ANGLER],
  );
  await runSql(
    `INSERT INTO contest_entries (id, contest_id, user_id, catch_id, species_code, species_name,
       length_mm, score, captured_at, submitted_at, picture_hash, fish_hash, flags, status)
     SELECT gen_random_uuid(), $1, user_id, id, species_code, 'Largemouth bass',
       length_mm, length_mm, captured_at, now(),
       ('x' || encode(sha512(id::text::bytea), 'hex'))::varbit,
       ('x' || encode(sha256(id::text::bytea), 'hex'))::varbit, '{}', 'accepted'
     FROM catches WHERE user_id = ANY($2)`,
    [contestId, userIds],
  );
  await runSql(
    `INSERT INTO contest_standings (contest_id, user_id, score, best_score, best_captured_at,
       best_media_id, counted_entry_count, version)
     SELECT $1, user_id, sum(score), max(score), (array_agg(captured_at ORDER BY score DESC))[1],
       (SELECT media_id FROM catches WHERE id = $2), count(*), 1
     FROM contest_entries WHERE user_id = ANY($3) GROUP BY user_id`,
    [contestId, templateCatchId, userIds],
  );
  await runSql(
    'UPDATE contests SET standings_version = 1, are_rules_locked = true WHERE id = $1',
    [contestId],
  );
  await runSql('VACUUM ANALYZE');
  return sessionTokens;
};
