import {App} from '../../app/App';
import {writeStoredSession} from '../../app/session/sessionStorage';
import {chooseCameraFile} from './cameraSource';
import {createBrowserDevice} from './devices/browserDevice';
import {saveDatabases} from './devices/databaseAdapter';
import type {PreviewConfig} from './previewConfig';
import {updatePreviewSettings} from './previewSettings';
import {renderRoot} from './renderRoot';
import {acquireTabLock} from './tabLock';

export const startApp = async (config: PreviewConfig) => {
  await acquireTabLock(saveDatabases);
  const device = await createBrowserDevice(config.apiUrl);
  const isFirstLaunch = localStorage.length === 0;
  if (config.initialSession && isFirstLaunch) {
    await writeStoredSession(device, config.initialSession);
  }
  window.previewControls = {
    updatePreviewSettings,
    chooseCameraFile,
    saveDatabases,
  };
  renderRoot(<App device={device} />);
};
