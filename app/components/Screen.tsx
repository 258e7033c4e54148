import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, PAGE_MARGIN} from '../helpers/theme';
import {
  CAPTURE_BUTTON_CLEARANCE,
  useBottomPadding,
  useIsTabScreen,
} from '../helpers/useBottomPadding';

const FOOTER_PADDING = 12;

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  scrollContent: {flexGrow: 1},
  padded: {padding: PAGE_MARGIN, gap: 24},
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: FOOTER_PADDING,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  tabFooter: {
    justifyContent: 'center',
    minHeight: CAPTURE_BUTTON_CLEARANCE,
    paddingRight: CAPTURE_BUTTON_CLEARANCE,
  },
}));

interface ScreenProps {
  children: ReactNode;
  /** Pass false when the child is a list that scrolls by itself; it then gets no padding. */
  scrollable?: boolean;
  /** Page margins and a gap between children. Pass false for edge-to-edge content. */
  padded?: boolean;
  /** Actions that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export const Screen = ({
  children,
  scrollable = true,
  padded = true,
  footer,
  refreshControl,
}: ScreenProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);
  const bottomPadding = useBottomPadding();
  const isTabScreen = useIsTabScreen();
  const footerClearance = isTabScreen
    ? styles.tabFooter
    : {paddingBottom: insets.bottom + FOOTER_PADDING};

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}>
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.scrollContent,
            padded && styles.padded,
            !footer && bottomPadding,
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, footerClearance]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
};
