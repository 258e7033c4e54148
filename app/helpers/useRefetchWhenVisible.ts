import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {useDevice} from '../device/useDevice';
import {useIsOnline} from '../device/useIsOnline';

/** True while the screen is focused and the app is in the foreground. */
export const useIsScreenVisible = (): boolean => {
  const {appState} = useDevice();
  const isForeground = useSyncExternalStore(
    appState.subscribe,
    appState.isForeground,
  );
  return useIsFocused() && isForeground;
};

/**
 * Refetches an RTK query when its screen becomes visible or connectivity changes.
 * Call it after the query's hook in the same component: refetch throws until
 * that hook's effect has run.
 */
export const useRefetchWhenVisible = (refetch: () => unknown): void => {
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isVisible) {
      refetch();
    }
  }, [isVisible, isOnline, refetch]);
};
