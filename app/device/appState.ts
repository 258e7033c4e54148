import type {Unsubscribe} from './subscription';

export interface AppState {
  isForeground(): boolean;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
