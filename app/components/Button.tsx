import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Button as BaseButton} from 'react-native-ui-lib';
import {
  CORNER_RADIUS,
  MIN_TARGET_SIZE,
  useColors,
  type ColorRole,
} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonColors {
  content: ColorRole;
  fill?: ColorRole;
  outline?: ColorRole;
}

const ENABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: {content: 'onAccent', fill: 'accent'},
  secondary: {content: 'text', outline: 'secondaryText'},
  danger: {content: 'danger', outline: 'danger'},
  text: {content: 'accent'},
};

const DISABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: {content: 'secondaryText', fill: 'divider'},
  secondary: {content: 'secondaryText', outline: 'divider'},
  danger: {content: 'secondaryText', outline: 'divider'},
  text: {content: 'secondaryText'},
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    gap: 8,
  },
  label: {flexShrink: 1},
});

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const colors = useColors();
  const {content, fill, outline} = (
    disabled ? DISABLED_COLORS : ENABLED_COLORS
  )[variant];
  const colorStyle = {
    backgroundColor: fill ? colors[fill] : 'transparent',
    borderColor: outline ? colors[outline] : 'transparent',
  };

  return (
    <BaseButton
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      borderRadius={CORNER_RADIUS}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, colorStyle, style]}>
      {loading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!loading && icon && <Icon name={icon} color={content} size={20} />}
      <Text bold centered color={content} style={styles.label}>
        {label}
      </Text>
    </BaseButton>
  );
};
