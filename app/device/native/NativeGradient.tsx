import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../gradient';

export const NativeGradient = (props: GradientProps) => (
  <LinearGradient {...props} />
);
