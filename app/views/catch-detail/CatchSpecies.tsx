import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {formatConfidence} from '../../components/species/formatConfidence';
import {useSpeciesByCode} from '../../components/species/SpeciesProvider';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {commonMessages} from '../../i18n/commonMessages';
import type {CatchProps} from '../catch-review/CatchLoader';
import {messages as reviewMessages} from '../catch-review/messages';
import {SpeciesSheet} from '../catch-review/SpeciesSheet';
import {DetailRow} from './DetailRow';
import {messages} from './messages';

export const CatchSpecies = ({fish}: CatchProps) => {
  const intl = useIntl();
  const getSpeciesName = useSpeciesName();
  const speciesByCode = useSpeciesByCode();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const scientificName =
    fish.speciesCode && speciesByCode.get(fish.speciesCode)?.scientificName;
  const source = fish.speciesEditedByUser
    ? intl.formatMessage(messages.chosenByAngler)
    : intl.formatMessage(reviewMessages.confidence, {
        percent: formatConfidence(intl, fish.speciesConfidence ?? 0),
      });

  return (
    <DetailRow
      icon="tag"
      label={intl.formatMessage(reviewMessages.species)}
      value={getSpeciesName(fish.speciesCode)}
      caption={scientificName ? `${scientificName} · ${source}` : source}>
      <Button
        variant="text"
        label={intl.formatMessage(commonMessages.edit)}
        accessibilityLabel={intl.formatMessage(messages.editSpecies)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SpeciesSheet fish={fish} onClose={() => setIsSheetOpen(false)} />
      )}
    </DetailRow>
  );
};
