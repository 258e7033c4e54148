import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ChoiceSquares} from '../../components/forms/ChoiceSquares';
import {Section} from '../../components/forms/Section';
import {CheckRow} from '../../components/rows/CheckRow';
import {MenuRow} from '../../components/rows/MenuRow';
import {RowGroup} from '../../components/rows/RowGroup';
import {formatConfidence} from '../../components/species/formatConfidence';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import type {CatchProps} from './CatchLoader';
import {messages} from './messages';
import {SpeciesSheet} from './SpeciesSheet';
import {useChooseSpecies} from './useChooseSpecies';

/** The model's top 3, a search of all species, and "Unknown". */
export const SpeciesPicker = ({fish}: CatchProps) => {
  const intl = useIntl();
  const getSpeciesName = useSpeciesName();
  const chooseSpecies = useChooseSpecies(fish);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {speciesCode, speciesCandidates, needsSpecies} = fish;

  const title = intl.formatMessage(messages.species);
  const choices = speciesCandidates.map(({code, confidence}) => ({
    value: code,
    label: getSpeciesName(code),
    caption: intl.formatMessage(messages.confidence, {
      percent: formatConfidence(intl, confidence),
    }),
  }));
  const isOtherSpecies =
    speciesCode !== null &&
    speciesCandidates.every(({code}) => code !== speciesCode);

  return (
    <Section
      title={title}
      description={
        needsSpecies ? intl.formatMessage(messages.speciesRequired) : undefined
      }>
      <ChoiceSquares
        label={title}
        choices={choices}
        value={speciesCode}
        onChange={chooseSpecies}
      />
      <RowGroup>
        <MenuRow
          icon="search"
          label={intl.formatMessage(messages.otherSpecies)}
          value={isOtherSpecies ? getSpeciesName(speciesCode) : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
        <CheckRow
          role="radio"
          icon="question-circle"
          label={getSpeciesName(null)}
          checked={speciesCode === null && !needsSpecies}
          onPress={() => chooseSpecies(null)}
        />
      </RowGroup>
      {isSheetOpen && (
        <SpeciesSheet fish={fish} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
};
