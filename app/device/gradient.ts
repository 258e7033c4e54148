import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** A view with a vertical linear gradient as its background. */
export interface GradientProps {
  /** Evenly spaced colour stops, from top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
