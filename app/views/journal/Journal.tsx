import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import type {FlatList} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import type {CatchSummary} from '../../database/catches/localCatch';
import {useSyncRefreshControl} from '../../helpers/useSyncRefreshControl';
import {useAppNavigation} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {useAppSelector} from '../../store/hooks';
import {selectJournalFilter} from '../../store/journalFilter';
import {messages as statisticsMessages} from '../statistics/messages';
import {CatchList} from './CatchList';
import {FilterButton} from './FilterButton';
import {JournalEmptyState} from './JournalEmptyState';
import {NotesSearch} from './NotesSearch';
import {UnsentBanner} from './UnsentBanner';

export const Journal = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const filter = useAppSelector(selectJournalFilter);
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlatList<CatchSummary>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  return (
    <Screen scrollable={false}>
      <TopBar>
        <IconButton
          icon="bar-chart"
          color="white"
          label={intl.formatMessage(statisticsMessages.title)}
          onPress={() => navigation.navigate('Statistics')}
        />
        <FilterButton />
      </TopBar>
      <NotesSearch />
      <UnsentBanner />
      <CatchList
        ref={listRef}
        filter={filter}
        emptyState={<JournalEmptyState />}
        refreshControl={refreshControl}
      />
    </Screen>
  );
};
