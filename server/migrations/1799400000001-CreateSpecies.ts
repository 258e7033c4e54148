import type {MigrationInterface, QueryRunner} from 'typeorm';
import seedSpecies from '../species/species.json';

export class CreateSpecies1799400000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE species (
        code text PRIMARY KEY,
        common_name text NOT NULL,
        scientific_name text NOT NULL,
        record_length_mm double precision CHECK (record_length_mm > 0),
        record_length_source text,
        record_weight_g double precision CHECK (record_weight_g > 0),
        record_weight_source text,
        girth_ratio double precision CHECK (girth_ratio > 0),
        girth_ratio_source text
      );

      -- One row, renewed by any write to species, which tells phones to reload the table.
      CREATE TABLE species_version (version uuid PRIMARY KEY);
      INSERT INTO species_version VALUES (gen_random_uuid());

      CREATE FUNCTION renew_species_version() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE species_version SET version = gen_random_uuid();
        RETURN NULL;
      END $$;

      CREATE TRIGGER renew_species_version
        AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON species
        FOR EACH STATEMENT EXECUTE FUNCTION renew_species_version();
    `);
    await queryRunner.query(
      `INSERT INTO species SELECT * FROM json_to_recordset($1) AS seed (
         code text, "commonName" text, "scientificName" text,
         "recordLengthMm" float8, "recordLengthSource" text,
         "recordWeightG" float8, "recordWeightSource" text,
         "girthRatio" float8, "girthRatioSource" text
       )`,
      [JSON.stringify(seedSpecies)],
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE species, species_version;
      DROP FUNCTION renew_species_version;
    `);
  }
}
