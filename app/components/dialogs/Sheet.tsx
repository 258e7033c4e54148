import {useEffect, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, PAGE_MARGIN} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {ConfirmProvider} from './ConfirmProvider';
import {Overlay} from './Overlay';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 200;

const useStyles = createStylesHook(colors => ({
  overlay: {justifyContent: 'flex-end', alignItems: 'flex-end'},
  sheet: {backgroundColor: colors.background},
  bottom: {width: '100%', maxHeight: '88%'},
  right: {flex: 1, width: '86%', maxWidth: 400},
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    paddingLeft: PAGE_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  content: {gap: 16, padding: PAGE_MARGIN},
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  edge?: 'bottom' | 'right';
  /** Pass false when the child is a list; the sheet then has its full height and no padding. */
  scrollable?: boolean;
  footer?: ReactNode;
}

/** A bottom sheet or right-hand drawer, open for as long as it is rendered. */
export const Sheet = ({
  title,
  onClose,
  children,
  edge = 'bottom',
  scrollable = true,
  footer,
}: SheetProps) => {
  const styles = useStyles();
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: edge === 'right' ? insets.top : 0,
    paddingBottom: insets.bottom,
  };

  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, {duration: SLIDE_DURATION_MS}));
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      edge === 'right'
        ? {translateX: offset.get()}
        : {translateY: offset.get()},
    ],
  }));

  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      {/* iOS presents a second modal only when it is nested in the first. */}
      <ConfirmProvider>
        <Animated.View
          style={[
            styles.sheet,
            styles[edge],
            !scrollable && styles.fill,
            safeAreaStyle,
            slideStyle,
          ]}>
          <View style={styles.header}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={2}
              style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={intl.formatMessage(commonMessages.close)}
              onPress={onClose}
            />
          </View>
          {scrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </ConfirmProvider>
    </Overlay>
  );
};
