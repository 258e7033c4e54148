import type {LocationFix} from '@tailspan/core/trips/locationFix';
import {firstValueFrom, skip} from 'rxjs';
import type {PermissionName} from '../../app/device/permissions';
import {type LiveTrip, TripTracker} from '../../app/tracking/tripTracker';
import type {HeadlessPhone} from '../headless-phone/headlessPhone';
import {simulateTrack} from './simulateTrack';

/** The app's tracker on a headless phone, with a location receiver that the caller drives. */
export class HeadlessTracker {
  readonly tracker: TripTracker;
  deniedPermissions: PermissionName[] = [];
  isServiceRunning = false;
  listener?: (fix: LocationFix) => void;

  constructor(private readonly phone: HeadlessPhone) {
    const getStatus = async (name: PermissionName) =>
      this.deniedPermissions.includes(name) ? 'denied' : 'granted';
    this.tracker = new TripTracker(
      phone.context,
      {
        appState: phone.context.device.appState,
        permissions: {
          checkPermission: getStatus,
          requestPermission: getStatus,
          openSettings: async () => {},
        },
        location: {
          getCurrentFix: async () => null,
          watchFixes: listener => {
            this.listener = listener;
            return () => (this.listener = undefined);
          },
          startBackgroundUpdates: async () => {
            this.isServiceRunning = true;
          },
          stopBackgroundUpdates: async () => {
            this.isServiceRunning = false;
          },
        },
      },
      {title: 'Recording', description: ''},
    );
  }

  getLiveTrip(): LiveTrip {
    const state = this.tracker.state.value;
    if (state.status !== 'open') {
      throw new Error(`The tracker's status is "${state.status}"`);
    }
    return state;
  }

  /** Moves the phone's clock to each fix, and waits until the tracker has handled it. */
  async deliverFixes(fixes: LocationFix[]): Promise<void> {
    for (const fix of fixes) {
      this.phone.clock.timeMs = fix.t;
      if (this.listener) {
        const nextState = firstValueFrom(this.tracker.state.pipe(skip(1)));
        this.listener(fix);
        await nextState;
      }
    }
  }

  /** Travels north without noise, between two distances from a fixed origin. */
  travelNorth(fromM: number, toM: number, speedMps = 2): Promise<void> {
    return this.deliverFixes(
      simulateTrack({
        getPosition: seconds => ({
          eastM: 0,
          northM: fromM + speedMps * seconds,
        }),
        durationSeconds: (toM - fromM) / speedMps,
        errorM: 0,
        startTime: this.phone.clock.now() + 1000,
      }),
    );
  }
}
