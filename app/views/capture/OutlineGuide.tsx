import type {MarkerType} from '@tailspan/core/markers/markerModels';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {FISH_OUTLINE} from '../../components/illustrations/FishShape';
import {useDevice} from '../../device/useDevice';
import {fixedColors} from '../../helpers/theme';
import {getUprightRotationDegrees} from './tilt';

const MARKER_OUTLINES: Record<MarkerType, string> = {
  ball: 'M90 102a10 10 0 1 0 20 0a10 10 0 1 0 -20 0',
  bar: 'M50 96h100v24h-100z',
};

// The margin around the 200-unit fish makes the angler step back, which reduces perspective error.
const VIEW_BOX = '-24 -64 248 248';
const SIDEWAYS_SCALE = 1.25;

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    pointerEvents: 'none',
  },
});

interface OutlineGuideProps {
  markerType: MarkerType;
}

export const OutlineGuide = ({markerType}: OutlineGuideProps) => {
  const {useGravity} = useDevice().motion;
  const gravity = useGravity();
  const rotation = useDerivedValue(() =>
    getUprightRotationDegrees(gravity.get()),
  );
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      {rotate: withTiming(`${rotation.get()}deg`)},
      {scale: withTiming(rotation.get() === 0 ? 1 : SIDEWAYS_SCALE)},
    ],
  }));
  const outline = FISH_OUTLINE + MARKER_OUTLINES[markerType];

  return (
    <Animated.View aria-hidden style={[styles.guide, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <G
          fill="none"
          strokeLinejoin="round"
          strokeLinecap="round"
          strokeDasharray="4 4">
          <Path d={outline} stroke={fixedColors.scrim} strokeWidth={2.6} />
          <Path d={outline} stroke={fixedColors.white} strokeWidth={1.4} />
        </G>
      </Svg>
    </Animated.View>
  );
};
