import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useDevice} from '../device/useDevice';

/** True while the screen is focused and the app is in the foreground. */
export const useIsScreenVisible = (): boolean => {
  const {appState} = useDevice();
  const isForeground = useSyncExternalStore(
    appState.subscribe,
    appState.isForeground,
  );
  return useIsFocused() && isForeground;
};
