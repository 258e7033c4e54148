import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/dialogs/Sheet';
import {SpeciesSearchList} from '../../components/species/SpeciesSearchList';
import {commonMessages} from '../../i18n/commonMessages';
import type {CatchProps} from './CatchLoader';
import {messages} from './messages';
import {useChooseSpecies} from './useChooseSpecies';

interface SpeciesSheetProps extends CatchProps {
  onClose: () => void;
}

export const SpeciesSheet = ({fish, onClose}: SpeciesSheetProps) => {
  const intl = useIntl();
  const chooseSpecies = useChooseSpecies(fish);

  const chooseAndClose = (code: string | null) => {
    chooseSpecies(code);
    onClose();
  };

  return (
    <Sheet
      title={intl.formatMessage(messages.chooseSpecies)}
      scrollable={false}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="question-circle"
          label={intl.formatMessage(commonMessages.unknownSpecies)}
          onPress={() => chooseAndClose(null)}
        />
      }>
      {fish.isSaved && !fish.needsSpecies && (
        <Banner
          tone="warning"
          message={intl.formatMessage(messages.withdrawalWarning)}
        />
      )}
      <SpeciesSearchList
        role="radio"
        candidates={fish.speciesCandidates}
        selectedCodes={fish.speciesCode ? [fish.speciesCode] : []}
        onPress={chooseAndClose}
      />
    </Sheet>
  );
};
