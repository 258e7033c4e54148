import {MAX_VIDEO_DURATION_MS} from '@tailspan/core/measuring/limits';
import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ProgressLine} from '../../components/ProgressLine';
import {Text} from '../../components/Text';
import {MIN_TARGET_SIZE} from '../../helpers/theme';
import {messages} from './messages';

const UPDATE_INTERVAL_MS = 100;

const styles = StyleSheet.create({
  countdown: {alignSelf: 'stretch', minHeight: MIN_TARGET_SIZE, gap: 12},
});

/** Counts down from the moment it mounts. The camera enforces the limit itself. */
export const Countdown = () => {
  const intl = useIntl();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(
      () =>
        setElapsedMs(Math.min(Date.now() - startTime, MAX_VIDEO_DURATION_MS)),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.ceil((MAX_VIDEO_DURATION_MS - elapsedMs) / 1000);

  return (
    <View style={styles.countdown}>
      <ProgressLine fraction={elapsedMs / MAX_VIDEO_DURATION_MS} />
      <Text variant="heading" centered color="white" role="timer">
        {intl.formatMessage(messages.secondsLeft, {seconds})}
      </Text>
    </View>
  );
};
