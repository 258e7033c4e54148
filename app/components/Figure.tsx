import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12},
  label: {flexDirection: 'row', alignItems: 'center', gap: 4},
  figure: {minWidth: '50%', maxWidth: '100%', paddingRight: 8},
});

interface FigureProps {
  label: string;
  value: string;
  /** Smaller text after the value, such as a tolerance. */
  suffix?: string;
  /** Follows the label. */
  icon?: IconName;
  testID?: string;
}

/** A labelled measurement in large tabular digits. */
export const Figure = ({label, value, suffix, icon, testID}: FigureProps) => (
  <View accessible style={styles.figure} testID={testID}>
    <View style={styles.label}>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      {icon && <Icon name={icon} color="secondaryText" size={13} />}
    </View>
    <Text variant="figure" maxFontSizeMultiplier={1.5}>
      {value}
      {suffix !== undefined && (
        <Text bold color="secondaryText">
          {` ${suffix}`}
        </Text>
      )}
    </Text>
  </View>
);

/** Lays figures out in two columns, or in one when they are too wide. */
export const FigureGrid = ({children}: PropsWithChildren) => (
  <View style={styles.grid}>{children}</View>
);
