import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {fixedColors} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
  counter: {minWidth: 52, fontVariant: ['tabular-nums']},
  segments: {flex: 1, flexDirection: 'row', gap: 2, marginHorizontal: 12},
  segment: {flex: 1, height: 4, backgroundColor: fixedColors.figure},
  currentSegment: {backgroundColor: fixedColors.white},
});

interface CarouselControlsProps {
  currentIndex: number;
  slideCount: number;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  onStep: (step: 1 | -1) => void;
}

/** The buttons are on the left, where the Capture button never covers them. */
export const CarouselControls = ({
  currentIndex,
  slideCount,
  isPaused,
  onPausedChange,
  onStep,
}: CarouselControlsProps) => {
  const intl = useIntl();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPaused ? 'play-circle' : 'pause-circle'}
        color="white"
        label={intl.formatMessage(isPaused ? messages.play : messages.pause)}
        onPress={() => onPausedChange(!isPaused)}
      />
      <IconButton
        icon="left"
        color="white"
        label={intl.formatMessage(messages.previous)}
        onPress={() => onStep(-1)}
      />
      <Text
        variant="caption"
        color="white"
        bold
        centered
        maxFontSizeMultiplier={1.6}
        style={styles.counter}
        testID="slide-counter">
        {intl.formatMessage(messages.slideCounter, {
          number: currentIndex + 1,
          count: slideCount,
        })}
      </Text>
      <IconButton
        icon="right"
        color="white"
        label={intl.formatMessage(messages.next)}
        onPress={() => onStep(1)}
      />
      <View style={styles.segments}>
        {Array.from({length: slideCount}, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index === currentIndex && styles.currentSegment,
            ]}
          />
        ))}
      </View>
    </View>
  );
};
