import {useIntl} from 'react-intl';
import {SearchInput} from '../../components/forms/SearchInput';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectJournalFilter, setSearchText} from '../../store/journalFilter';
import {messages} from './messages';

export const NotesSearch = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const {searchText} = useAppSelector(selectJournalFilter);
  return (
    <SearchInput
      label={intl.formatMessage(messages.search)}
      value={searchText}
      onChangeText={text => dispatch(setSearchText(text))}
    />
  );
};
