import type {Database} from '@nozbe/watermelondb';
import type {LocationFix} from '@tailspan/core/trips/locationFix';
import {
  changeTripState,
  endTrip,
  type OpenTrip,
} from '@tailspan/core/trips/openTrip';
import {extendRoute} from '@tailspan/core/trips/route';
import type {Trip, TripPoint, TripTotals} from '@tailspan/core/trips/trip';
import {TripRecorder} from '@tailspan/core/trips/tripRecorder';
import {
  fetchTripPoints,
  findOpenTrip,
  openTripTable,
  putTripPoints,
} from '../database/tables/trips';
import {type Batch, writeBatch} from '../database/writeBatch';
import {saveTrip} from '../sync/trips/uploadTrip';

const ABANDONED_TRIP_TIMEOUT_MS = 12 * 3_600_000;

export interface RecordingProgress extends TripTotals {
  trip: OpenTrip;
  /** Simplified for drawing. */
  route: TripPoint[];
  /** True from a failed write until the next successful one. */
  hasUnstoredPoints: boolean;
}

/** One open trip and its storage. Its asynchronous methods must not overlap. */
export class TripRecording {
  private readonly recorder: TripRecorder;
  private route: TripPoint[];
  private storedPointCount: number;
  /** When the app last left the foreground; 0 if it has not since its launch. */
  lastVisibleTime = 0;

  constructor(
    private readonly database: Database,
    public trip: OpenTrip,
    private readonly points: TripPoint[],
  ) {
    this.recorder = new TripRecorder(points);
    this.route = extendRoute([], points);
    this.storedPointCount = points.length;
    const isSegmentOpen =
      trip.state === 'active' &&
      this.getLastActivityTime() > trip.stateChangeTime;
    if (!isSegmentOpen) {
      this.recorder.endSegment();
    }
  }

  getProgress(): RecordingProgress {
    return {
      trip: this.trip,
      route: this.route,
      hasUnstoredPoints: this.points.length > this.storedPointCount,
      ...this.recorder.getTotals(),
    };
  }

  /** If the write fails, its points stay in memory and go with the next one. */
  async addFix(fix: LocationFix): Promise<void> {
    // A fix from before Start or Resume is a cached one.
    if (this.trip.state !== 'active' || fix.t < this.trip.stateChangeTime) {
      return;
    }
    const points = this.recorder.addFix(fix);
    if (points.length > 0) {
      await this.storePoints(points, async () => {});
    }
  }

  async setState(state: OpenTrip['state'], time: number): Promise<void> {
    const trip = changeTripState(this.trip, state, time);
    await this.storePoints(this.recorder.endSegment(), batch =>
      openTripTable.put(batch, [trip]),
    );
    this.trip = trip;
  }

  /** Pauses a trip left since an earlier day, so that it does not record the angler's home. */
  async pauseIfAbandoned(now: number): Promise<void> {
    const lastActivityTime = this.getLastActivityTime();
    if (
      this.trip.state === 'active' &&
      now - lastActivityTime > ABANDONED_TRIP_TIMEOUT_MS
    ) {
      await this.setState('paused', lastActivityTime);
    }
  }

  end(time: number): Promise<Trip> {
    return this.storePoints(this.recorder.endSegment(), async batch => {
      const endedTrip = endTrip(this.trip, this.points, time);
      await openTripTable.remove(batch, [endedTrip.id]);
      await saveTrip(batch, endedTrip);
      return endedTrip;
    });
  }

  private getLastActivityTime(): number {
    return Math.max(
      this.trip.stateChangeTime,
      this.points.at(-1)?.t ?? 0,
      this.lastVisibleTime,
    );
  }

  private async storePoints<TResult>(
    newPoints: TripPoint[],
    collectOtherChanges: (batch: Batch) => Promise<TResult>,
  ): Promise<TResult> {
    const {database, points, storedPointCount, trip} = this;
    points.push(...newPoints);
    this.route = extendRoute(this.route, newPoints);
    const result = await writeBatch(database, async batch => {
      await putTripPoints(
        batch,
        trip.id,
        storedPointCount,
        points.slice(storedPointCount),
      );
      return collectOtherChanges(batch);
    });
    this.storedPointCount = points.length;
    return result;
  }
}

export const createRecording = async (
  database: Database,
  trip: OpenTrip,
): Promise<TripRecording> => {
  await writeBatch(database, batch => openTripTable.put(batch, [trip]));
  return new TripRecording(database, trip, []);
};

export const restoreRecording = async (
  database: Database,
  now: number,
): Promise<TripRecording | null> => {
  const trip = await findOpenTrip(database);
  if (!trip) {
    return null;
  }
  const recording = new TripRecording(
    database,
    trip,
    await fetchTripPoints(database, trip.id),
  );
  await recording.pauseIfAbandoned(now);
  return recording;
};
