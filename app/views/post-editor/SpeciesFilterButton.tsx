import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Sheet} from '../../components/dialogs/Sheet';
import {IconButton} from '../../components/IconButton';
import {SpeciesSearchList} from '../../components/species/SpeciesSearchList';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';
import {toggleItem} from './toggleItem';

interface SpeciesFilterButtonProps {
  speciesCodes: string[];
  onChange: (speciesCodes: string[]) => void;
}

export const SpeciesFilterButton = ({
  speciesCodes,
  onChange,
}: SpeciesFilterButtonProps) => {
  const intl = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const title = intl.formatMessage(messages.filterBySpecies);
  const closeSheet = () => setIsOpen(false);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={intl.formatMessage(commonMessages.clear)}
        disabled={speciesCodes.length === 0}
        onPress={() => onChange([])}
      />
      <Button
        label={intl.formatMessage(commonMessages.done)}
        onPress={closeSheet}
      />
    </ButtonRow>
  );

  return (
    <>
      <IconButton
        icon="filter"
        label={title}
        badgeCount={speciesCodes.length}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          scrollable={false}
          footer={footer}
          onClose={closeSheet}>
          <SpeciesSearchList
            selectedCodes={speciesCodes}
            onPress={code => onChange(toggleItem(speciesCodes, code))}
          />
        </Sheet>
      )}
    </>
  );
};
