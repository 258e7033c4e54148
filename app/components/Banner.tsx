import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  MIN_TARGET_SIZE,
  PAGE_MARGIN,
  useColors,
  type ColorRole,
} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type BannerTone = 'info' | 'warning' | 'error' | 'success';

const TONES: Record<
  BannerTone,
  {fill: ColorRole; content: ColorRole; defaultIcon: IconName}
> = {
  info: {fill: 'surface', content: 'text', defaultIcon: 'info-circle'},
  warning: {fill: 'progress', content: 'black', defaultIcon: 'warning'},
  error: {fill: 'failure', content: 'white', defaultIcon: 'exclamation-circle'},
  success: {fill: 'verified', content: 'white', defaultIcon: 'check-circle'},
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: PAGE_MARGIN,
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 200,
    gap: 12,
    paddingVertical: 12,
  },
  message: {flex: 1},
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  actionLabel: {textDecorationLine: 'underline'},
});

interface BannerProps {
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  loading?: boolean;
  action?: {label: string; onPress: () => void};
}

export const Banner = ({
  message,
  tone = 'info',
  icon,
  loading,
  action,
}: BannerProps) => {
  const colors = useColors();
  const {fill, content, defaultIcon} = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: colors[fill]}]}>
      <View style={styles.body}>
        {loading ? (
          <ActivityIndicator color={colors[content]} aria-hidden />
        ) : (
          <Icon name={icon ?? defaultIcon} color={content} size={20} />
        )}
        <Text color={content} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text bold color={content} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
};
