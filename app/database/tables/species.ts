import type {Database} from '@nozbe/watermelondb';
import type {Species} from '@tailspan/core/species/species';
import {map, type Observable} from 'rxjs';
import {defineDocumentTable, DocumentModel} from '../documentTable';

class SpeciesModel extends DocumentModel {
  static table = 'species';
}

export const speciesTable = defineDocumentTable<Species>({
  modelClass: SpeciesModel,
  getId: ({code}) => code,
});

export const fetchSpeciesByCode = async (
  database: Database,
): Promise<Map<string, Species>> => {
  const allSpecies = await speciesTable.query(database);
  return new Map(allSpecies.map(species => [species.code, species]));
};

/** Emits every species, ordered by common name. */
export const observeSpecies = (database: Database): Observable<Species[]> =>
  speciesTable
    .observe(database)
    .pipe(
      map(allSpecies =>
        [...allSpecies].sort((left, right) =>
          left.commonName.localeCompare(right.commonName),
        ),
      ),
    );
