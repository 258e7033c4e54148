import type {LocationFix} from '@tailspan/core/trips/locationFix';
import {createOpenTrip} from '@tailspan/core/trips/openTrip';
import type {Trip} from '@tailspan/core/trips/trip';
import createLimiter from 'p-limit';
import {BehaviorSubject} from 'rxjs';
import {v4 as createUuid} from 'uuid';
import type {RecordingNotification} from '../device/location';
import type {AccountResources} from '../session/accountContext';
import {
  type LocationAccess,
  LocationFeed,
  type TrackingServices,
} from './locationFeed';
import {
  createRecording,
  type RecordingProgress,
  restoreRecording,
  type TripRecording,
} from './tripRecording';

export interface LiveTrip extends RecordingProgress {
  access: LocationAccess;
  latestFix: LocationFix | null;
}

export type TrackerState =
  | {status: 'loading' | 'idle'}
  | {status: 'failed'; error: unknown}
  | ({status: 'open'} & LiveTrip);

type TrackerResources = Pick<
  AccountResources,
  'database' | 'clock' | 'closeSignal'
>;

/** Records one account's trips. It runs outside React, until the session ends. */
export class TripTracker {
  readonly state = new BehaviorSubject<TrackerState>({status: 'loading'});

  private readonly runSerially = createLimiter(1);
  private readonly feed: LocationFeed;
  private recording: TripRecording | null = null;
  private access: LocationAccess = 'background';
  private latestFix: LocationFix | null = null;

  constructor(
    private readonly resources: TrackerResources,
    services: TrackingServices,
    public notification: RecordingNotification,
  ) {
    this.feed = new LocationFeed(
      services,
      () => this.notification,
      fix => this.recordFix(fix),
    );
    const unsubscribe = services.appState.subscribe(isForeground =>
      this.handleVisibilityChange(isForeground).catch(error =>
        console.warn('The trip did not follow a visibility change', error),
      ),
    );
    resources.closeSignal.addEventListener('abort', () => {
      unsubscribe();
      this.refreshAccess();
    });
  }

  /** Continues the trip that was open when the app last exited, if any. */
  async restoreTrip(): Promise<void> {
    const {database, clock} = this.resources;
    try {
      await this.applyChange(async () => {
        this.recording ??= await restoreRecording(database, clock.now());
      });
    } catch (error) {
      this.state.next({status: 'failed', error});
    }
  }

  startTrip(): Promise<void> {
    const {database, clock} = this.resources;
    return this.applyChange(async () => {
      this.recording ??= await createRecording(
        database,
        createOpenTrip(createUuid(), clock.now(), clock.getUtcOffsetMinutes()),
      );
    });
  }

  pauseTrip(): Promise<void> {
    return this.applyChange(async () =>
      this.recording?.setState('paused', this.resources.clock.now()),
    );
  }

  resumeTrip(): Promise<void> {
    return this.applyChange(async () =>
      this.recording?.setState('active', this.resources.clock.now()),
    );
  }

  stopTrip(): Promise<Trip | undefined> {
    return this.applyChange(async () => {
      const trip = await this.recording?.end(this.resources.clock.now());
      this.recording = null;
      return trip;
    });
  }

  /** Call after a permission may have changed. */
  async refreshAccess(): Promise<void> {
    if (this.recording) {
      await this.applyChange(async () => {});
    }
  }

  /** A phone suspends an app for days without killing it, so a return counts as a launch. */
  private async handleVisibilityChange(isForeground: boolean): Promise<void> {
    if (!this.recording) {
      return;
    }
    const now = this.resources.clock.now();
    if (!isForeground) {
      this.recording.lastVisibleTime = now;
    }
    await this.applyChange(async () => this.recording?.pauseIfAbandoned(now));
  }

  private applyChange<TResult>(
    change: () => Promise<TResult>,
  ): Promise<TResult> {
    return this.runSerially(async () => {
      const result = await change();
      if (
        this.recording?.trip.state === 'active' &&
        !this.resources.closeSignal.aborted
      ) {
        this.access = await this.feed.start();
      } else {
        this.latestFix = null;
        await this.feed.stop();
      }
      this.publishState();
      return result;
    });
  }

  private recordFix(fix: LocationFix): Promise<void> {
    return this.runSerially(async () => {
      this.latestFix = fix;
      await this.recording
        ?.addFix(fix)
        .catch(error => console.warn('A trip point was not stored', error));
      this.publishState();
    });
  }

  private publishState(): void {
    const {recording, access, latestFix} = this;
    this.state.next(
      recording
        ? {status: 'open', ...recording.getProgress(), access, latestFix}
        : {status: 'idle'},
    );
  }
}
