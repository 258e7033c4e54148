import type {Species} from '@tailspan/core/species/species';
import speciesSeed from '../../server/species/species.json';

export const FAKE_SPECIES: Species[] = speciesSeed;
