import {useSyncExternalStore} from 'react';
import {useDevice} from './useDevice';

export const useIsOnline = (): boolean => {
  const {connectivity} = useDevice();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
};
