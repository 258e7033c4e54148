import type {StyleProp, ViewStyle} from 'react-native';

/** A muted, looping, letterboxed player with no controls of its own. */
export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  style?: StyleProp<ViewStyle>;
  /** Receives the playback position as a fraction of the duration, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  onError?: (error: Error) => void;
}
