import AsyncStorage from '@react-native-async-storage/async-storage';
import type {DeviceServices} from '../../../app/device/deviceServices';
import {getPreviewSettings, watchPreviewSetting} from '../previewSettings';
import {createBrowserAppState} from './appState';
import {BrowserCameraView} from './BrowserCameraView';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserGradient} from './BrowserGradient';
import {BrowserVideoPlayer} from './BrowserVideoPlayer';
import {createBrowserConnectivity} from './connectivity';
import {createBrowserDatabaseAdapter} from './databaseAdapter';
import {openDisk} from './disk';
import {createBrowserFiles} from './files';
import {browserKeychain} from './keychain';
import {createBrowserLinks} from './links';
import {browserLocation, setRouteReplay} from './location';
import {BrowserMapView} from './map/BrowserMapView';
import {browserMotion} from './motion';
import {browserPermissions} from './permissions';
import {browserRegion} from './region';
import {browserResizer} from './resizer';
import {createBrowserShare} from './share';
import {createBrowserTransfers} from './transfers';

export const createBrowserDevice = async (
  apiUrl: string,
): Promise<DeviceServices> => {
  const disk = await openDisk();
  setRouteReplay(getPreviewSettings().isReplayingRoute);
  watchPreviewSetting('isReplayingRoute', setRouteReplay);

  return {
    apiUrl,
    CameraView: BrowserCameraView,
    DatePicker: BrowserDatePicker,
    Gradient: BrowserGradient,
    MapView: BrowserMapView,
    VideoPlayer: BrowserVideoPlayer,
    appState: createBrowserAppState(),
    connectivity: createBrowserConnectivity(),
    createDatabaseAdapter: createBrowserDatabaseAdapter,
    files: createBrowserFiles(disk),
    keychain: browserKeychain,
    keyValueStorage: AsyncStorage,
    links: createBrowserLinks(),
    location: browserLocation,
    motion: browserMotion,
    permissions: browserPermissions,
    region: browserRegion,
    resizer: browserResizer,
    share: createBrowserShare(disk),
    transfers: createBrowserTransfers(disk),
  };
};
