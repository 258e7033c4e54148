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

/** Calls an RTK query's refetch when its screen becomes visible, and when connectivity changes there. */
export const useRefetchWhenVisible = (refetch: () => unknown): void => {
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isVisible) {
      refetch();
    }
  }, [isVisible, isOnline, refetch]);
};
