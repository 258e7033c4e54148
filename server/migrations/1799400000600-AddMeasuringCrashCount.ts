import type {MigrationInterface, QueryRunner} from 'typeorm';

export class AddMeasuringCrashCount1799400000600 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'ALTER TABLE catches ADD measuring_crash_count smallint NOT NULL DEFAULT 0',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE catches DROP measuring_crash_count');
  }
}
