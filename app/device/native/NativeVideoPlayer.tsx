import {useMemo} from 'react';
import Video from 'react-native-video';
import type {VideoPlayerProps} from '../videoPlayer';

export const NativeVideoPlayer = ({
  uri,
  isPaused,
  style,
  onProgress,
  onError,
}: VideoPlayerProps) => {
  const source = useMemo(() => ({uri}), [uri]);
  return (
    <Video
      source={source}
      style={style}
      paused={isPaused}
      resizeMode="contain"
      muted
      repeat
      // These two keep the user's music playing, on Android and on iOS.
      disableFocus
      mixWithOthers="mix"
      onProgress={({currentTime, seekableDuration}) =>
        onProgress?.(seekableDuration > 0 ? currentTime / seekableDuration : 0)
      }
      onError={({error}) =>
        onError?.(new Error(error.errorString ?? error.localizedDescription))
      }
    />
  );
};
