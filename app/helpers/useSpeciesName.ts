import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {useSpeciesByCode} from '../components/species/SpeciesProvider';
import {commonMessages} from '../i18n/commonMessages';

const formatCode = (code: string) =>
  code.charAt(0).toUpperCase() + code.slice(1).replaceAll('-', ' ');

/** Returns a function from a species code to its name. A null code is "Unknown". */
export const useSpeciesName = () => {
  const intl = useIntl();
  const speciesByCode = useSpeciesByCode();
  return useCallback(
    (code: string | null): string =>
      code === null
        ? intl.formatMessage(commonMessages.unknownSpecies)
        : (speciesByCode.get(code)?.localizedName ?? formatCode(code)),
    [intl, speciesByCode],
  );
};
