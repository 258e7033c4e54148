import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateSignInMethods1799400000400 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE phone_codes (
        scope_hash text PRIMARY KEY,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        code_hash text NOT NULL,
        failure_count smallint NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE account_notices (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        recipient text NOT NULL,
        subject text NOT NULL,
        text text NOT NULL,
        expires_at timestamptz NOT NULL
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE account_notices, phone_codes');
  }
}
