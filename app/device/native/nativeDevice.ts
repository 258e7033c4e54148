import AsyncStorage from '@react-native-async-storage/async-storage';
import type {DeviceServices} from '../deviceServices';
import {createNativeAppState} from './appState';
import {createNativeConnectivity} from './connectivity';
import {createNativeDatabaseAdapter} from './databaseAdapter';
import {nativeFiles} from './files';
import {nativeKeychain} from './keychain';
import {nativeLinks} from './links';
import {createNativeLocation} from './location';
import {nativeMotion} from './motion';
import {NativeCameraView} from './NativeCameraView';
import {NativeDatePicker} from './NativeDatePicker';
import {NativeGradient} from './NativeGradient';
import {NativeMapView} from './NativeMapView';
import {NativeVideoPlayer} from './NativeVideoPlayer';
import {nativePermissions} from './permissions';
import {nativeRegion} from './region';
import {nativeResizer} from './resizer';
import {nativeShare} from './share';
import {nativeTransfers} from './transfers';

export const createNativeDevice = (apiUrl: string): DeviceServices => ({
  apiUrl: apiUrl.replace(/\/+$/, ''),
  CameraView: NativeCameraView,
  DatePicker: NativeDatePicker,
  Gradient: NativeGradient,
  MapView: NativeMapView,
  VideoPlayer: NativeVideoPlayer,
  appState: createNativeAppState(),
  connectivity: createNativeConnectivity(),
  createDatabaseAdapter: createNativeDatabaseAdapter,
  files: nativeFiles,
  keychain: nativeKeychain,
  keyValueStorage: AsyncStorage,
  links: nativeLinks,
  location: createNativeLocation(),
  motion: nativeMotion,
  permissions: nativePermissions,
  region: nativeRegion,
  resizer: nativeResizer,
  share: nativeShare,
  transfers: nativeTransfers,
});
