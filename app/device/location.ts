import type {LocationFix} from '@tailspan/core/trips/locationFix';

export interface RecordingNotification {
  title: string;
  description: string;
}

/** No method asks for permission: callers request it first. */
export interface LocationService {
  /**
   * Resolves to a fresh, valid fix, or to null when none arrives before the
   * timeout. Never rejects. It is immediate while a watch is receiving fixes.
   */
  getCurrentFix: () => Promise<LocationFix | null>;
  /** Delivers fresh, valid fixes until the returned function is called. */
  watchFixes: (listener: (fix: LocationFix) => void) => () => void;
  /** Keeps watches running while the screen is locked. */
  startBackgroundUpdates: (
    notification: RecordingNotification,
  ) => Promise<void>;
  stopBackgroundUpdates: () => Promise<void>;
}
