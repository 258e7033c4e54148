import type {ComponentType} from 'react';
import type {AppState} from './appState';
import type {CameraViewProps} from './camera';
import type {Connectivity} from './connectivity';
import type {CreateDatabaseAdapter} from './databaseAdapter';
import type {DatePickerProps} from './datePicker';
import type {Files} from './files';
import type {GradientProps} from './gradient';
import type {Keychain} from './keychain';
import type {KeyValueStorage} from './keyValueStorage';
import type {Links} from './links';
import type {LocationService} from './location';
import type {MapViewProps} from './mapView';
import type {Motion} from './motion';
import type {Permissions} from './permissions';
import type {Region} from './region';
import type {Resizer} from './resizer';
import type {Share} from './share';
import type {Transfers} from './transfers';
import type {VideoPlayerProps} from './videoPlayer';

/** Everything the app needs from the phone. The entry point passes it to `App`. */
export interface DeviceServices {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  MapView: ComponentType<MapViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  appState: AppState;
  connectivity: Connectivity;
  createDatabaseAdapter: CreateDatabaseAdapter;
  files: Files;
  keychain: Keychain;
  keyValueStorage: KeyValueStorage;
  links: Links;
  location: LocationService;
  motion: Motion;
  permissions: Permissions;
  region: Region;
  resizer: Resizer;
  share: Share;
  transfers: Transfers;
}
