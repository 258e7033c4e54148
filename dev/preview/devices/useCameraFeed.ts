import {useEffect, useEffectEvent, useState} from 'react';
import {openCameraSource} from '../cameraSource';
import {createCameraFeed, type CameraFeed} from './cameraFeed';
import {useCameraSource} from './useCameraSource';

/** Returns the feed of the selected source, or null while it loads or is inactive. */
export const useCameraFeed = (
  isActive: boolean,
  onError?: (error: Error) => void,
): CameraFeed | null => {
  const source = useCameraSource();
  const [feed, setFeed] = useState<CameraFeed | null>(null);
  const reportError = useEffectEvent((error: Error) => onError?.(error));

  useEffect(() => {
    if (!isActive || !source) {
      return;
    }
    let isCancelled = false;
    let openFeed: CameraFeed | undefined;
    openCameraSource(source)
      .then(createCameraFeed)
      .then(createdFeed => {
        if (isCancelled) {
          createdFeed.close();
        } else {
          openFeed = createdFeed;
          setFeed(createdFeed);
        }
      })
      .catch(error => reportError(error));
    return () => {
      isCancelled = true;
      openFeed?.close();
      setFeed(null);
    };
  }, [isActive, source]);

  return feed;
};
