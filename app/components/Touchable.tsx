import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createStylesHook, PRESSED_OPACITY} from '../helpers/theme';

const useStyles = createStylesHook(colors => ({
  opacity: {opacity: PRESSED_OPACITY},
  highlight: {backgroundColor: colors.surface},
  disabled: {opacity: 0.45},
}));

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The pressed state: rows use highlight, everything else opacity. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's pressed and disabled states. Its default role is button. */
export const Touchable = ({
  feedback = 'opacity',
  style,
  ...pressableProps
}: TouchableProps) => {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
};
