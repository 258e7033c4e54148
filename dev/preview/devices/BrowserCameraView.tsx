import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {createPortal} from 'react-dom';
import {View} from 'react-native';
import {BehaviorSubject, filter, firstValueFrom} from 'rxjs';
import {MAX_VIDEO_DURATION_MS} from '@tailspan/core/measuring/limits';
import type {CameraViewProps} from '../../../app/device/camera';
import {CameraSourcePicker} from '../CameraSourcePicker';
import {createTemporaryFile} from './disk';
import {useCameraFeed} from './useCameraFeed';

export const BrowserCameraView = ({
  ref,
  isActive,
  style,
  onReady,
  onError,
}: CameraViewProps) => {
  const feed = useCameraFeed(isActive, onError);
  const viewfinder = useRef<HTMLDivElement>(null);
  const endRecording = useRef<() => void>(null);
  const reportReady = useEffectEvent(() => onReady?.());

  useEffect(() => {
    if (!feed) {
      return;
    }
    viewfinder.current?.append(feed.element);
    reportReady();
    return () => {
      endRecording.current?.();
      feed.element.remove();
    };
  }, [feed]);

  // A change of source reloads the feed while the shutter stays enabled.
  const [feeds] = useState(() => new BehaviorSubject(feed));
  useEffect(() => feeds.next(feed), [feeds, feed]);
  const waitForFeed = () => firstValueFrom(feeds.pipe(filter(Boolean)));

  useImperativeHandle(ref, () => ({
    takePhoto: async () =>
      createTemporaryFile(await (await waitForFeed()).takePhoto()),
    recordVideo: async () => {
      const recording = (await waitForFeed()).startRecording();
      await new Promise<void>(resolve => {
        endRecording.current = resolve;
        setTimeout(resolve, MAX_VIDEO_DURATION_MS);
      });
      return createTemporaryFile(await recording.finish());
    },
    stopRecording: async () => endRecording.current?.(),
  }));

  const hasPanel = window !== window.top;
  return (
    <View style={style}>
      <div ref={viewfinder} className="viewfinder" data-testid="viewfinder" />
      {isActive &&
        !hasPanel &&
        createPortal(
          <div className="floating-camera-picker">
            <CameraSourcePicker />
          </div>,
          document.body,
        )}
    </View>
  );
};
