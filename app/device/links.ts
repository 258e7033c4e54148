import type {Unsubscribe} from './subscription';

/** Incoming `tailspan://` URLs. */
export interface Links {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each URL opened while the app is running. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
