import {useRefreshControl} from './useRefreshControl';
import {useSyncNow} from './useSyncNow';

/** Returns a list's refreshControl, which syncs at once and reports a failure. */
export const useSyncRefreshControl = () => {
  const [syncNow, isSyncing] = useSyncNow();
  return useRefreshControl(syncNow, isSyncing);
};
