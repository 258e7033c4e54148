import {useIntl} from 'react-intl';
import {EmptyState} from '../../components/states/EmptyState';
import {useSyncStatus} from '../../session/hooks';
import {useAppSelector} from '../../store/hooks';
import {selectActiveFilterCount} from '../../store/journalFilter';
import {JournalEmptyState} from '../journal/JournalEmptyState';
import {MapIllustration} from './MapIllustration';
import {messages} from './messages';

export const MapEmptyState = () => {
  const intl = useIntl();
  const {hasDownloaded} = useSyncStatus();
  const filterCount = useAppSelector(selectActiveFilterCount);

  return hasDownloaded && filterCount === 0 ? (
    <EmptyState
      illustration={<MapIllustration />}
      title={intl.formatMessage(messages.emptyTitle)}
      message={intl.formatMessage(messages.emptyMessage)}
    />
  ) : (
    <JournalEmptyState />
  );
};
