import {RefreshControl} from 'react-native';
import {useColors} from './theme';
import {useSyncNow} from './useSyncNow';

/** Returns a list's refreshControl, which syncs at once and reports a failure. */
export const useSyncRefreshControl = () => {
  const colors = useColors();
  const [syncNow, isSyncing] = useSyncNow();

  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
};
