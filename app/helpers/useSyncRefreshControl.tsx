import {RefreshControl} from 'react-native';
import {ApiError} from '../api/apiError';
import {useAccountContext} from '../session/hooks';
import {useColors} from './theme';
import {useAsyncAction} from './useAsyncAction';

/** Returns a list's refreshControl, which syncs at once and reports a failure. */
export const useSyncRefreshControl = () => {
  const colors = useColors();
  const {sync} = useAccountContext();

  const [syncNow, isSyncing] = useAsyncAction(async () => {
    await sync.syncNow();
    const {lastFailure} = sync.status.value;
    if (lastFailure) {
      throw new ApiError(lastFailure);
    }
  });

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
