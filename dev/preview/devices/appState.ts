import type {AppState} from '../../../app/device/appState';
import {createObservableValue} from '../../../app/device/subscription';
import {watchPreviewSetting} from '../previewSettings';

export const createBrowserAppState = (): AppState => {
  const state = createObservableValue(!document.hidden);
  document.addEventListener('visibilitychange', () =>
    state.setValue(!document.hidden),
  );
  // On a phone, the user leaves the app to change a permission and then returns.
  watchPreviewSetting('refusedPermissions', () => {
    state.setValue(false);
    setTimeout(() => state.setValue(!document.hidden));
  });
  return {isForeground: state.getValue, subscribe: state.subscribe};
};
