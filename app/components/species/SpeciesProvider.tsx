import type {Species} from '@tailspan/core/species/species';
import {createContext, useMemo, type PropsWithChildren} from 'react';
import {useRequiredContext} from '../../helpers/useRequiredContext';
import {SPECIES_NAMES} from '../../i18n/catalogues';
import {useLocale} from '../../i18n/useLocale';
import {useSpecies} from '../../session/queryHooks';

export interface LocalizedSpecies extends Species {
  localizedName: string;
}

const SpeciesContext = createContext<ReadonlyMap<
  string,
  LocalizedSpecies
> | null>(null);

/** Iterates in the order of localized names. Empty until the table has been downloaded. */
export const useSpeciesByCode = () =>
  useRequiredContext(SpeciesContext, 'SpeciesProvider');

/** Shares one query of the species table among all the rows that display a name. */
export const SpeciesProvider = ({children}: PropsWithChildren) => {
  const {data: allSpecies} = useSpecies();
  const {language} = useLocale();
  const speciesByCode = useMemo(() => {
    const collator = new Intl.Collator(language);
    const localizedSpecies = allSpecies
      ?.map(species => ({
        ...species,
        localizedName:
          SPECIES_NAMES[language][species.code] ?? species.commonName,
      }))
      .sort((left, right) =>
        collator.compare(left.localizedName, right.localizedName),
      );
    return new Map(localizedSpecies?.map(species => [species.code, species]));
  }, [allSpecies, language]);
  return <SpeciesContext value={speciesByCode}>{children}</SpeciesContext>;
};
