import type {Species} from '@tailspan/core/species/species';
import {COLUMN_NAMES, SPECIES_FIELDS} from './csv/speciesColumns';

const indexByCode = (table: Species[]) =>
  new Map(table.map(species => [species.code, species]));

export const listRemovedCodes = (
  oldTable: Species[],
  newTable: Species[],
): string[] => {
  const newByCode = indexByCode(newTable);
  return oldTable.map(({code}) => code).filter(code => !newByCode.has(code));
};

const describeEdits = (oldSpecies: Species, newSpecies: Species): string[] =>
  SPECIES_FIELDS.filter(field => oldSpecies[field] !== newSpecies[field]).map(
    field =>
      `Change ${newSpecies.code}: ${COLUMN_NAMES[field]} from ${JSON.stringify(oldSpecies[field])} to ${JSON.stringify(newSpecies[field])}`,
  );

/** Returns a line for each added or removed species and for each changed value. */
export const describeTableChanges = (
  oldTable: Species[],
  newTable: Species[],
): string[] => {
  const oldByCode = indexByCode(oldTable);
  return [
    ...newTable.flatMap(newSpecies => {
      const oldSpecies = oldByCode.get(newSpecies.code);
      return oldSpecies
        ? describeEdits(oldSpecies, newSpecies)
        : `Add ${newSpecies.code}`;
    }),
    ...listRemovedCodes(oldTable, newTable).map(code => `Remove ${code}`),
  ];
};
