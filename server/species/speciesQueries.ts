import {type EntityManager, In} from 'typeorm';
import {SpeciesEntity} from './species.entity';

export const getSpeciesVersion = async (
  manager: EntityManager,
): Promise<string> => {
  const [{version}] = await manager.query<Array<{version: string}>>(
    'SELECT version FROM species_version',
  );
  return version;
};

/** Has an entry for each of the codes that is in the table. */
export const findGirthRatios = async (
  manager: EntityManager,
  codes: string[],
): Promise<Map<string, number | null>> => {
  const rows = await manager.findBy(SpeciesEntity, {code: In(codes)});
  return new Map(rows.map(row => [row.code, row.girthRatio]));
};
