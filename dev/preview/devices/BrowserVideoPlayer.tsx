import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import type {VideoPlayerProps} from '../../../app/device/videoPlayer';

export const BrowserVideoPlayer = ({
  uri,
  isPaused,
  style,
  onProgress,
  onError,
}: VideoPlayerProps) => {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      video.current?.pause();
    } else {
      // play rejects when a pause interrupts it; load failures reach onError.
      video.current?.play().catch(() => {});
    }
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={video}
        className="video-player"
        src={uri}
        muted
        loop
        playsInline
        onTimeUpdate={({currentTarget: {currentTime, duration}}) =>
          onProgress?.(duration > 0 ? currentTime / duration : 0)
        }
        onError={({currentTarget}) =>
          onError?.(new Error(currentTarget.error?.message))
        }
      />
    </View>
  );
};
