import {useEffect} from 'react';
import {useIsOnline} from '../device/useIsOnline';
import {useIsScreenVisible} from './useIsScreenVisible';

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
