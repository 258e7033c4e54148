import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateContests1799400000200 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE contests (
        id uuid PRIMARY KEY,
        owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        name text NOT NULL,
        visibility text NOT NULL,
        invite_code text UNIQUE,
        start_at timestamptz NOT NULL,
        end_at timestamptz NOT NULL CHECK (end_at > start_at),
        species_codes text[] NOT NULL,
        scoring text NOT NULL,
        max_counted integer NOT NULL,
        late_upload_hours integer NOT NULL,
        are_rules_locked boolean NOT NULL DEFAULT false,
        standings_version integer NOT NULL DEFAULT 0,
        standings_epoch uuid NOT NULL,
        CHECK ((visibility = 'private') = (invite_code IS NOT NULL))
      );
      CREATE INDEX ON contests (owner_id);
      CREATE INDEX ON contests (end_at, id) WHERE visibility = 'public';

      CREATE TABLE contest_members (
        contest_id uuid REFERENCES contests ON DELETE CASCADE,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
        PRIMARY KEY (contest_id, user_id)
      );
      CREATE INDEX ON contest_members (user_id);

      CREATE TABLE contest_removals (
        contest_id uuid REFERENCES contests ON DELETE CASCADE,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        PRIMARY KEY (contest_id, user_id)
      );
      CREATE INDEX ON contest_removals (user_id);

      CREATE TABLE contest_entries (
        id uuid PRIMARY KEY,
        contest_id uuid NOT NULL REFERENCES contests ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        catch_id uuid NOT NULL REFERENCES catches ON DELETE CASCADE,
        species_code text,
        species_name text,
        length_mm double precision NOT NULL,
        record_length_mm double precision,
        record_length_source text,
        score double precision NOT NULL,
        captured_at timestamptz NOT NULL,
        submitted_at timestamptz NOT NULL,
        picture_hash bit varying NOT NULL,
        fish_hash bit varying NOT NULL,
        flags text[] NOT NULL,
        look_alike_entry_id uuid,
        status text NOT NULL,
        rejection_reason text,
        UNIQUE (catch_id, contest_id),
        CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
      );
      CREATE INDEX ON contest_entries (contest_id, status);
      CREATE INDEX ON contest_entries (user_id, contest_id);

      -- References no catch or account, so that deleting either does not lift the rejection.
      CREATE TABLE contest_rejected_pictures (
        contest_id uuid REFERENCES contests ON DELETE CASCADE,
        picture_hash bit varying,
        fish_hash bit varying NOT NULL,
        PRIMARY KEY (contest_id, picture_hash)
      );

      CREATE TABLE contest_standings (
        contest_id uuid REFERENCES contests ON DELETE CASCADE,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        score double precision NOT NULL,
        best_score double precision NOT NULL,
        best_captured_at timestamptz NOT NULL,
        best_media_id uuid NOT NULL,
        counted_entry_count integer NOT NULL,
        version integer NOT NULL,
        PRIMARY KEY (user_id, contest_id)
      );
      CREATE INDEX ON contest_standings (contest_id, version);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE contest_standings, contest_rejected_pictures, contest_entries,
        contest_removals, contest_members, contests
    `);
  }
}
