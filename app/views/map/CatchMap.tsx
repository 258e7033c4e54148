import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useIsOnline} from '../../device/useIsOnline';
import {TopBar} from '../../navigation/TopBar';
import {useAppSelector} from '../../store/hooks';
import {selectJournalFilter} from '../../store/journalFilter';
import {CatchList} from '../journal/CatchList';
import {FilterButton} from '../journal/FilterButton';
import {MapContent} from './MapContent';
import {MapEmptyState} from './MapEmptyState';
import {messages} from './messages';

export const CatchMap = () => {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const filter = useAppSelector(selectJournalFilter);
  const onlineListState = useState(false);
  const offlineListState = useState(true);
  const [isListShown, setIsListShown] = isOnline
    ? onlineListState
    : offlineListState;

  return (
    <Screen scrollable={false}>
      <TopBar>
        <IconButton
          icon={isListShown ? 'environment' : 'unordered-list'}
          color="white"
          label={intl.formatMessage(
            isListShown ? messages.showMap : messages.showList,
          )}
          onPress={() => setIsListShown(!isListShown)}
        />
        <FilterButton />
      </TopBar>
      {!isOnline && (
        <Banner
          icon="disconnect"
          message={intl.formatMessage(
            isListShown ? messages.offline : messages.offlineMap,
          )}
        />
      )}
      {isListShown ? (
        <CatchList filter={filter} emptyState={<MapEmptyState />} />
      ) : (
        <MapContent filter={filter} onShowList={() => setIsListShown(true)} />
      )}
    </Screen>
  );
};
