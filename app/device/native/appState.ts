import {AppState as NativeAppState} from 'react-native';
import type {AppState} from '../appState';
import {createObservableValue} from '../subscription';

// iOS reports `inactive` under a permission prompt, while the app is still visible.
const isForeground = (status: string | null) => status !== 'background';

export const createNativeAppState = (): AppState => {
  const state = createObservableValue(
    isForeground(NativeAppState.currentState),
  );
  NativeAppState.addEventListener('change', status =>
    state.setValue(isForeground(status)),
  );
  return {isForeground: state.getValue, subscribe: state.subscribe};
};
