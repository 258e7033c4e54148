import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useColors, type ColorRole} from '../helpers/theme';

const variants = StyleSheet.create({
  body: {fontSize: 16, lineHeight: 22},
  caption: {fontSize: 13, lineHeight: 18},
  title: {fontSize: 17, lineHeight: 24, fontWeight: '700'},
  heading: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  figure: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
});

const styles = StyleSheet.create({
  bold: {fontWeight: '700'},
  centered: {textAlign: 'center'},
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorRole;
  bold?: boolean;
  centered?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...textProps
}: TextProps) => {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      style={[
        variants[variant],
        {color: colors[color]},
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
};
