import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateScience1799400000500 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE science_consents (
        user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
        granted boolean NOT NULL,
        granted_at timestamptz,
        withdrawn_at timestamptz
      );

      CREATE TABLE shared_catches (
        catch_id uuid PRIMARY KEY REFERENCES catches ON DELETE CASCADE
      );

      -- Never add a user id, catch id, timestamp or sequence: each would group records by angler.
      CREATE TABLE science_records (
        id uuid PRIMARY KEY,
        species_code text NOT NULL,
        length_mm smallint NOT NULL,
        girth_mm smallint NOT NULL,
        date_day date NOT NULL,
        grid_cell text NOT NULL,
        secret_hash text NOT NULL UNIQUE
      );
      CREATE INDEX ON science_records (species_code, id);

      CREATE TABLE science_organizations (
        id uuid PRIMARY KEY,
        name text NOT NULL,
        contact_email text NOT NULL,
        vetting_note text NOT NULL,
        vetted_at timestamptz NOT NULL,
        key_hash text UNIQUE,
        key_changed_at timestamptz
      );
      CREATE UNIQUE INDEX ON science_organizations (lower(name));
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE science_organizations, science_records, shared_catches, science_consents',
    );
  }
}
