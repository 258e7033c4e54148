import {useIntl} from 'react-intl';
import {Section} from '../../components/forms/Section';
import {CheckRow} from '../../components/rows/CheckRow';
import {RowGroup} from '../../components/rows/RowGroup';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useStatistics} from '../../session/queryHooks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectJournalFilter,
  toggleSpeciesFilter,
} from '../../store/journalFilter';
import {messages as reviewMessages} from '../catch-review/messages';
import {messages} from './messages';

export const SpeciesFilter = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const getSpeciesName = useSpeciesName();
  const {speciesCodes: selectedCodes} = useAppSelector(selectJournalFilter);
  const {data: statistics} = useStatistics();

  const countsByCode = new Map(
    statistics?.speciesBests.map(best => [best.speciesCode, best.catchCount]),
  );
  const collator = new Intl.Collator(intl.locale);
  // A selected species stays listed after its last catch is gone, so that it can be deselected.
  const codes = [...new Set([...countsByCode.keys(), ...selectedCodes])].sort(
    (left, right) =>
      collator.compare(getSpeciesName(left), getSpeciesName(right)),
  );
  const isEmpty = statistics !== undefined && codes.length === 0;

  return (
    <Section
      title={intl.formatMessage(reviewMessages.species)}
      description={
        isEmpty ? intl.formatMessage(messages.noSpecies) : undefined
      }>
      {codes.length > 0 && (
        <RowGroup>
          {codes.map(code => (
            <CheckRow
              key={code}
              label={getSpeciesName(code)}
              value={intl.formatNumber(countsByCode.get(code) ?? 0)}
              checked={selectedCodes.includes(code)}
              onPress={() => dispatch(toggleSpeciesFilter(code))}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};
