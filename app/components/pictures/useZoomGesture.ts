import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  clampOffset,
  clampScale,
  getFocusedOffset,
  MIN_SCALE,
} from './zoomGeometry';

const TOGGLED_SCALE = 2.5;

/** Pinch, pan and double-tap handling for content that fills a frame of the given size. */
export const useZoomGesture = (width: number, height: number) => {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const toggleZoom = () => {
    scale.set(withTiming(isZoomed ? MIN_SCALE : TOGGLED_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
    setIsZoomed(!isZoomed);
  };

  const setOffset = (x: number, y: number) => {
    'worklet';
    offsetX.set(clampOffset(x, width, scale.get()));
    offsetY.set(clampOffset(y, height, scale.get()));
  };

  const pinch = Gesture.Pinch()
    .onChange(event => {
      const nextScale = clampScale(scale.get() * event.scaleChange);
      const scaleChange = nextScale / scale.get();
      scale.set(nextScale);
      setOffset(
        getFocusedOffset(offsetX.get(), event.focalX - width / 2, scaleChange),
        getFocusedOffset(offsetY.get(), event.focalY - height / 2, scaleChange),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > MIN_SCALE));

  // Disabled at the minimum scale, so that a drag scrolls the enclosing screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(event =>
      setOffset(offsetX.get() + event.changeX, offsetY.get() + event.changeY),
    );

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(toggleZoom);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    transformStyle,
    isZoomed,
    toggleZoom,
  };
};
