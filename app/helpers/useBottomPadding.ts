import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_MARGIN} from './theme';

export const CAPTURE_BUTTON_SIZE = 72;
export const CAPTURE_BUTTON_CLEARANCE = CAPTURE_BUTTON_SIZE + 2 * PAGE_MARGIN;

export const useIsTabScreen = (): boolean =>
  useContext(BottomTabBarHeightContext) !== undefined;

/** Returns the style that keeps scrolled content clear of the Capture button or the home bar. */
export const useBottomPadding = (): {paddingBottom: number} => {
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  return {
    paddingBottom: isTabScreen
      ? CAPTURE_BUTTON_CLEARANCE
      : insets.bottom + PAGE_MARGIN,
  };
};
