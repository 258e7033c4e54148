import {useField} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Sheet} from '../../components/dialogs/Sheet';
import {MenuRow} from '../../components/rows/MenuRow';
import {RowGroup} from '../../components/rows/RowGroup';
import {SpeciesSearchList} from '../../components/species/SpeciesSearchList';
import {commonMessages} from '../../i18n/commonMessages';
import {messages as contestsMessages} from '../contests/messages';
import {useContestFormat} from '../contests/useContestFormat';
import {messages} from './messages';

interface SpeciesFieldProps {
  disabled: boolean;
}

export const SpeciesField = ({disabled}: SpeciesFieldProps) => {
  const intl = useIntl();
  const {formatSpecies} = useContestFormat();
  const [{value: codes}, , {setValue}] = useField<string[]>('speciesCodes');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const closeSheet = () => setIsSheetOpen(false);
  const toggleSpecies = (code: string) =>
    setValue(
      codes.includes(code)
        ? codes.filter(otherCode => otherCode !== code)
        : [...codes, code],
    );
  const allowAllSpecies = () => {
    setValue([]);
    closeSheet();
  };

  return (
    <RowGroup>
      <MenuRow
        label={intl.formatMessage(messages.species)}
        value={formatSpecies(codes)}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={formatSpecies(codes)}
          scrollable={false}
          onClose={closeSheet}
          footer={
            <ButtonRow>
              <Button
                variant="secondary"
                label={intl.formatMessage(contestsMessages.allSpecies)}
                onPress={allowAllSpecies}
              />
              <Button
                label={intl.formatMessage(commonMessages.done)}
                onPress={closeSheet}
              />
            </ButtonRow>
          }>
          <SpeciesSearchList selectedCodes={codes} onPress={toggleSpecies} />
        </Sheet>
      )}
    </RowGroup>
  );
};
