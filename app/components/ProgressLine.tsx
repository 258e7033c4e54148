import {StyleSheet, View} from 'react-native';
import {fixedColors} from '../helpers/theme';

const styles = StyleSheet.create({
  track: {height: 4, backgroundColor: fixedColors.figure},
  fill: {height: '100%', backgroundColor: fixedColors.progress},
});

interface ProgressLineProps {
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressLine = ({fraction}: ProgressLineProps) => (
  <View
    role="progressbar"
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(fraction * 100)}
    style={styles.track}>
    <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
  </View>
);
