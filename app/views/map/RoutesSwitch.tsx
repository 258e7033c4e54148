import {useIntl} from 'react-intl';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  CORNER_RADIUS,
  createStylesHook,
  MIN_TARGET_SIZE,
} from '../../helpers/theme';
import {MAP_CONTROL_MARGIN} from './MapFrame';
import {messages} from './messages';

const useStyles = createStylesHook(colors => ({
  control: {
    position: 'absolute',
    top: MAP_CONTROL_MARGIN,
    left: MAP_CONTROL_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
}));

interface RoutesSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export const RoutesSwitch = ({value, onChange}: RoutesSwitchProps) => {
  const styles = useStyles();
  const intl = useIntl();
  const color = value ? 'onAccent' : 'text';
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.control, value && styles.checked]}>
      <Icon name={value ? 'check-square' : 'border'} color={color} size={20} />
      <Text bold color={color} maxFontSizeMultiplier={1.4}>
        {intl.formatMessage(messages.routes)}
      </Text>
    </Touchable>
  );
};
