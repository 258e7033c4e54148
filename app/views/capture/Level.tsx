import {MAX_LEVEL_TILT_DEGREES} from '@tailspan/core/measuring/limits';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/useDevice';
import {fixedColors} from '../../helpers/theme';
import {messages} from './messages';
import {getTilt} from './tilt';

const VIAL_SIZE = 56;
const BUBBLE_SIZE = 14;
const POINTS_PER_DEGREE = 1.5;
// The bubble touches the target ring at the tilt limit.
const TARGET_SIZE =
  BUBBLE_SIZE + 2 * MAX_LEVEL_TILT_DEGREES * POINTS_PER_DEGREE;
const MAX_BUBBLE_OFFSET = 18;

const createCircleStyle = (size: number) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
});

const styles = StyleSheet.create({
  level: {alignItems: 'center', gap: 4},
  vial: {
    ...createCircleStyle(VIAL_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: fixedColors.white,
  },
  target: {
    ...createCircleStyle(TARGET_SIZE),
    position: 'absolute',
    borderWidth: 1,
    borderColor: fixedColors.white,
  },
  bubble: createCircleStyle(BUBBLE_SIZE),
});

/** A bubble level. It renders nothing on a phone without a gravity sensor. */
export const Level = () => {
  const intl = useIntl();
  const {useGravity} = useDevice().motion;
  const gravity = useGravity();
  const tilt = useDerivedValue(() => getTilt(gravity.get()));
  const [degrees, setDegrees] = useState<number | null>(null);

  useAnimatedReaction(
    () => {
      const currentTilt = tilt.get();
      return (
        currentTilt && Math.round(Math.hypot(currentTilt.x, currentTilt.y))
      );
    },
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setDegrees, current);
      }
    },
  );

  const bubbleStyle = useAnimatedStyle(() => {
    const {x, y} = tilt.get() ?? {x: 0, y: 0};
    const scale = Math.min(
      POINTS_PER_DEGREE,
      MAX_BUBBLE_OFFSET / Math.hypot(x, y),
    );
    return {transform: [{translateX: x * scale}, {translateY: y * scale}]};
  });

  if (degrees === null) {
    return null;
  }
  const isLevel = degrees <= MAX_LEVEL_TILT_DEGREES;
  const bubbleColor = isLevel
    ? fixedColors.accentOnBlack
    : fixedColors.progress;

  return (
    <View accessible style={styles.level}>
      <View style={styles.vial}>
        <View style={styles.target} />
        <Animated.View
          style={[styles.bubble, {backgroundColor: bubbleColor}, bubbleStyle]}
        />
      </View>
      <Text
        variant="caption"
        bold
        centered
        color="white"
        maxFontSizeMultiplier={1.3}>
        {intl.formatMessage(isLevel ? messages.level : messages.tilted, {
          degrees,
        })}
      </Text>
    </View>
  );
};
