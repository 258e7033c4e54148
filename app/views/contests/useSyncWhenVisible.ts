import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useAccountContext} from '../../session/hooks';

/** Syncs when the screen gains focus, because organizers change contests and reject entries. */
export const useSyncWhenVisible = (isEnabled = true): void => {
  const {sync} = useAccountContext();
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        sync.syncNow();
      }
    }, [isEnabled, sync]),
  );
};
