import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateTrips1799400000100 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE trips (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        started_at timestamptz NOT NULL,
        ended_at timestamptz NOT NULL,
        utc_offset_minutes smallint NOT NULL,
        duration_ms float8 NOT NULL,
        distance_m float8 NOT NULL,
        elevation_gain_m float8 NOT NULL,
        point_count integer NOT NULL,
        route text[] NOT NULL,
        elevation_profile_m float8[] NOT NULL,
        PRIMARY KEY (user_id, id)
      );
      CREATE INDEX ON trips (user_id, started_at DESC, id DESC);

      CREATE TABLE trip_point_batches (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        trip_id uuid NOT NULL,
        batch_index integer NOT NULL,
        points jsonb NOT NULL,
        PRIMARY KEY (user_id, trip_id, batch_index),
        FOREIGN KEY (user_id, trip_id) REFERENCES trips ON DELETE CASCADE
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE trip_point_batches, trips');
  }
}
