import {useIsOnline} from '../../device/useIsOnline';
import {useSyncStatus} from '../../session/hooks';

/** True when a queued catch will not be uploaded at once: the phone is offline or the last sync failed. */
export const useIsUploadDelayed = (): boolean => {
  const isOnline = useIsOnline();
  const {lastFailure} = useSyncStatus();
  return !isOnline || lastFailure !== null;
};
