import type {Connectivity} from '../../../app/device/connectivity';
import {createObservableValue} from '../../../app/device/subscription';
import {getPreviewSettings, watchPreviewSetting} from '../previewSettings';

/** A URL that the browser fails with a network error, without sending anything. */
const UNREACHABLE_URL = 'about:invalid';

const isOnline = () => navigator.onLine && !getPreviewSettings().isOffline;

/** Gives the offline switch its effect on axios, which uses XMLHttpRequest. */
class SwitchableHttpRequest extends XMLHttpRequest {
  open(method: string, url: string | URL) {
    super.open(method, getPreviewSettings().isOffline ? UNREACHABLE_URL : url);
  }
}

export const createBrowserConnectivity = (): Connectivity => {
  window.XMLHttpRequest = SwitchableHttpRequest;

  const state = createObservableValue(isOnline());
  const refreshState = () => state.setValue(isOnline());
  window.addEventListener('online', refreshState);
  window.addEventListener('offline', refreshState);
  watchPreviewSetting('isOffline', refreshState);
  return {isOnline: state.getValue, subscribe: state.subscribe};
};
