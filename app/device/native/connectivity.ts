import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Connectivity} from '../connectivity';
import {createObservableValue} from '../subscription';

export const createNativeConnectivity = (): Connectivity => {
  // By default, the library polls a Google server to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const state = createObservableValue(true);
  // isConnected is null while the network type is unknown.
  NetInfo.addEventListener(({isConnected}) =>
    state.setValue(isConnected !== false),
  );
  // iOS delivers no network changes to a suspended app.
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });
  return {isOnline: state.getValue, subscribe: state.subscribe};
};
