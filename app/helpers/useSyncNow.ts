import {ApiError} from '../api/apiError';
import {useAccountContext} from '../session/hooks';
import {useAsyncAction} from './useAsyncAction';

/** Returns an action that syncs at once, whatever the backoff, and reports a failure. */
export const useSyncNow = () => {
  const {sync} = useAccountContext();

  return useAsyncAction(async () => {
    await sync.syncNow();
    const {lastFailure} = sync.status.value;
    if (lastFailure) {
      throw new ApiError(lastFailure);
    }
  });
};
