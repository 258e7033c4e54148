import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateBaseTables1799400000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        display_name text,
        phone text UNIQUE,
        units text NOT NULL DEFAULT 'metric',
        sync_version bigint NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE user_emails (
        email text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON user_emails (user_id);

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);
      CREATE INDEX ON sessions (expires_at);

      CREATE TABLE email_links (
        token_hash text PRIMARY KEY,
        purpose text NOT NULL,
        email text NOT NULL,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE products (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        type text NOT NULL,
        model text NOT NULL,
        serial text NOT NULL,
        known_size_mm double precision NOT NULL,
        registered_at timestamptz NOT NULL,
        is_removed boolean NOT NULL DEFAULT false,
        PRIMARY KEY (user_id, id)
      );

      CREATE TABLE catches (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        status text NOT NULL CHECK (status IN ('measuring', 'measured', 'failed')),
        fail_reason text,
        media_type text NOT NULL,
        media_id uuid UNIQUE,
        media_content_type text NOT NULL,
        captured_at timestamptz(3) NOT NULL,
        utc_offset_minutes smallint NOT NULL,
        clock_offset_ms double precision NOT NULL DEFAULT 0,
        lat double precision,
        lon double precision,
        -- No foreign key: a catch can arrive before its trip.
        trip_id uuid,
        product_id uuid NOT NULL,
        marker_model text NOT NULL,
        marker_size_mm double precision NOT NULL,
        length_mm double precision,
        tolerance_mm double precision,
        depth_mm double precision,
        girth_mm double precision,
        weight_est_g integer,
        -- No foreign key: the operator can replace the species table.
        species_code text,
        species_confidence double precision,
        species_candidates jsonb NOT NULL DEFAULT '[]',
        species_edited_by_user boolean NOT NULL DEFAULT false,
        overlay_geometry jsonb,
        fingerprint text,
        weather jsonb,
        notes text NOT NULL DEFAULT '',
        is_saved boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL DEFAULT now(),
        CHECK ((lat IS NULL) = (lon IS NULL))
      );
      CREATE INDEX ON catches (user_id, captured_at, id);
      CREATE INDEX ON catches (user_id) WHERE status = 'measuring';

      CREATE TABLE catch_tombstones (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        catch_id uuid NOT NULL,
        PRIMARY KEY (user_id, catch_id)
      );

      CREATE TABLE sync_changes (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL,
        record_id text NOT NULL,
        version bigint NOT NULL,
        PRIMARY KEY (user_id, kind, record_id)
      );
      CREATE UNIQUE INDEX ON sync_changes (user_id, version);

      -- The columns, and their order, are those of rate-limiter-flexible.
      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );

      CREATE TABLE job_leases (
        job_id bigint PRIMARY KEY,
        expires_at timestamptz NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE job_leases, rate_limits, sync_changes, catch_tombstones, catches,
        products, email_links, sessions, user_emails, users
    `);
  }
}
