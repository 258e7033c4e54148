import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../../../app/device/gradient';

export const BrowserGradient = ({colors, style, children}: GradientProps) => {
  // react-native-web passes this CSS property through.
  const background = {
    backgroundImage: `linear-gradient(${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, background]}>{children}</View>;
};
