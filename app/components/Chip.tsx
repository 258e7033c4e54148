import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {fixedColors} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export type ChipTone =
  'species' | 'figure' | 'progress' | 'verified' | 'failure';

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  label: {flexShrink: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 2},
});

export interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
}

export const Chip = ({label, tone = 'figure', icon}: ChipProps) => {
  const contentColor = tone === 'progress' ? 'black' : 'white';
  return (
    <View style={[styles.chip, {backgroundColor: fixedColors[tone]}]}>
      {icon && <Icon name={icon} color={contentColor} size={14} />}
      <Text
        variant="caption"
        bold
        color={contentColor}
        maxFontSizeMultiplier={1.6}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
};

export const ChipRow = ({children}: PropsWithChildren) => (
  <View style={styles.row}>{children}</View>
);
