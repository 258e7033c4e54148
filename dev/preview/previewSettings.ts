import type {PermissionName} from '../../app/device/permissions';
import type {Unsubscribe} from '../../app/device/subscription';

const STORAGE_KEY = 'preview/settings';

export type CameraSource =
  | {kind: 'sample'; fileName: string}
  | {kind: 'file'; name: string; id: string}
  | {kind: 'webcam'};

/** The state of the simulated phone, shared by the panel and the app's frame. */
export interface PreviewSettings {
  /** `automatic` is the first sample that shows the angler's active marker. */
  cameraSource: CameraSource | {kind: 'automatic'};
  /** The permissions whose prompts the simulated user refuses. */
  refusedPermissions: PermissionName[];
  requestedPermissions: PermissionName[];
  isOffline: boolean;
  isDiskFull: boolean;
  isReplayingRoute: boolean;
  /** The phone's angle from lying flat. */
  tiltDegrees: number;
}

const DEFAULT_SETTINGS: PreviewSettings = {
  cameraSource: {kind: 'automatic'},
  // A browser cannot record in the background.
  refusedPermissions: ['backgroundLocation'],
  requestedPermissions: [],
  isOffline: false,
  isDiskFull: false,
  isReplayingRoute: false,
  tiltDegrees: 0,
};

const listeners = new Set<() => void>();

const readSettings = (): PreviewSettings => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

let settings = readSettings();

const reloadSettings = () => {
  settings = readSettings();
  listeners.forEach(listener => listener());
};

// The storage event reports writes made by the other frame.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEY) {
    reloadSettings();
  }
});

export const getPreviewSettings = (): PreviewSettings => settings;

export const updatePreviewSettings = (changes: Partial<PreviewSettings>) => {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({...readSettings(), ...changes}),
  );
  reloadSettings();
};

export const subscribeToPreviewSettings = (
  listener: () => void,
): Unsubscribe => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Calls `listener` each time the setting named `key` changes. */
export const watchPreviewSetting = <Key extends keyof PreviewSettings>(
  key: Key,
  listener: (value: PreviewSettings[Key]) => void,
): Unsubscribe => {
  let previousJson = JSON.stringify(settings[key]);
  return subscribeToPreviewSettings(() => {
    const json = JSON.stringify(settings[key]);
    if (json !== previousJson) {
      previousJson = json;
      listener(settings[key]);
    }
  });
};
