import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createNativeConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const emitNetworkState = (isConnected: boolean | null) =>
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({isConnected} as any);

test('notifies a listener of changes only', () => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);

  [true, false, false, true].forEach(emitNetworkState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('counts an unknown network as online', () => {
  const connectivity = createNativeConnectivity();

  [false, null].forEach(emitNetworkState);

  expect(connectivity.isOnline()).toBe(true);
});

test('rereads the network state on returning to the foreground', () => {
  createNativeConnectivity();

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
