import type {LocationFix} from '@tailspan/core/trips/locationFix';
import type {DeviceServices} from '../device/deviceServices';
import type {RecordingNotification} from '../device/location';
import type {PermissionName} from '../device/permissions';
import type {Unsubscribe} from '../device/subscription';

export type TrackingServices = Pick<
  DeviceServices,
  'appState' | 'location' | 'permissions'
>;

/** When fixes can be recorded: always, only while the app is visible, or never. */
export type LocationAccess = 'background' | 'foreground' | 'denied';

/** Runs the location watch and the background service that the permissions allow. */
export class LocationFeed {
  private stopWatch?: Unsubscribe;

  constructor(
    private readonly services: TrackingServices,
    private readonly getNotification: () => RecordingNotification,
    private readonly onFix: (fix: LocationFix) => void,
  ) {}

  /** Call again whenever the permissions or the app's visibility may have changed. */
  async start(): Promise<LocationAccess> {
    const {appState, location} = this.services;
    if (!(await this.isGranted('location'))) {
      await this.stop();
      return 'denied';
    }
    const isBackgroundEnabled =
      (await this.isGranted('backgroundLocation')) &&
      (await this.startBackgroundUpdates());
    if (isBackgroundEnabled || appState.isForeground()) {
      this.stopWatch ??= location.watchFixes(this.onFix);
    } else {
      await this.stop();
    }
    return isBackgroundEnabled ? 'background' : 'foreground';
  }

  async stop(): Promise<void> {
    if (this.stopWatch) {
      this.stopWatch();
      this.stopWatch = undefined;
      await this.services.location.stopBackgroundUpdates();
    }
  }

  private async isGranted(name: PermissionName): Promise<boolean> {
    return (
      (await this.services.permissions.checkPermission(name)) === 'granted'
    );
  }

  private async startBackgroundUpdates(): Promise<boolean> {
    try {
      await this.services.location.startBackgroundUpdates(
        this.getNotification(),
      );
      return true;
    } catch (error) {
      // Android refuses to start the service while the app is not visible.
      console.warn('Background location updates did not start', error);
      return false;
    }
  }
}
