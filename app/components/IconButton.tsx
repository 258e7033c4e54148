import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {fixedColors, MIN_TARGET_SIZE, type ColorRole} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 4,
    right: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    backgroundColor: fixedColors.progress,
  },
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Pass white in the top bar. */
  color?: ColorRole;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  disabled,
  style,
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.button, style]}>
    <Icon name={icon} color={color} />
    {badgeCount > 0 && (
      <View style={styles.badge}>
        <Text
          variant="caption"
          color="black"
          bold
          centered
          allowFontScaling={false}>
          {badgeCount}
        </Text>
      </View>
    )}
  </Touchable>
);
