import type {Species} from '@tailspan/core/species/species';
import {createContext, useMemo, type PropsWithChildren} from 'react';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import {useSpecies} from '../../session/hooks';

const SpeciesContext = createContext<ReadonlyMap<string, Species> | null>(null);

/** Iterates in the order of common names. Empty until the table has been downloaded. */
export const useSpeciesByCode = () =>
  useRequiredContext(SpeciesContext, 'SpeciesProvider');

/** Shares one query of the species table among all the rows that display a name. */
export const SpeciesProvider = ({children}: PropsWithChildren) => {
  const {data: allSpecies} = useSpecies();
  const speciesByCode = useMemo(
    () => new Map(allSpecies?.map(species => [species.code, species])),
    [allSpecies],
  );
  return <SpeciesContext value={speciesByCode}>{children}</SpeciesContext>;
};
