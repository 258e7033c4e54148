import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Sheet} from '../../components/dialogs/Sheet';
import {IconButton} from '../../components/IconButton';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  clearJournalFilter,
  selectActiveFilterCount,
} from '../../store/journalFilter';
import {DayRangeFilter} from './DayRangeFilter';
import {messages} from './messages';
import {NotesSearch} from './NotesSearch';
import {SpeciesFilter} from './SpeciesFilter';

/** The top bar's funnel with its count, and the drawer that it opens. Changes apply at once. */
export const FilterButton = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectActiveFilterCount);
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = () => setIsDrawerOpen(false);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={intl.formatMessage(messages.clearFilters)}
        disabled={count === 0}
        onPress={() => dispatch(clearJournalFilter())}
      />
      <Button
        label={intl.formatMessage(commonMessages.done)}
        onPress={closeDrawer}
      />
    </ButtonRow>
  );

  return (
    <>
      <IconButton
        icon="filter"
        color="white"
        label={intl.formatMessage(messages.activeFilters, {count})}
        badgeCount={count}
        onPress={() => setIsDrawerOpen(true)}
      />
      {isDrawerOpen && (
        <Sheet
          edge="right"
          title={intl.formatMessage(messages.filters)}
          onClose={closeDrawer}
          footer={footer}>
          <NotesSearch />
          <DayRangeFilter />
          <SpeciesFilter />
        </Sheet>
      )}
    </>
  );
};
