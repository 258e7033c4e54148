import type {Unsubscribe} from './subscription';

/** A hint only: a phone that reports itself offline may still reach the API. */
export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
