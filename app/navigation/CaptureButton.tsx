import {useIntl} from 'react-intl';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {createStylesHook, PAGE_MARGIN} from '../helpers/theme';
import {CAPTURE_BUTTON_SIZE} from '../helpers/useBottomPadding';
import {useAppNavigation} from './hooks';
import {messages} from './messages';

const useStyles = createStylesHook(colors => ({
  button: {
    position: 'absolute',
    right: PAGE_MARGIN,
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CAPTURE_BUTTON_SIZE / 2,
    backgroundColor: colors.accent,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.45)',
  },
}));

interface CaptureButtonProps {
  tabBarHeight: number;
}

export const CaptureButton = ({tabBarHeight}: CaptureButtonProps) => {
  const styles = useStyles();
  const intl = useIntl();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Capture')}
      style={[styles.button, {bottom: tabBarHeight + PAGE_MARGIN}]}>
      <Icon name="camera" color="onAccent" size={28} />
      <Text variant="caption" bold color="onAccent" allowFontScaling={false}>
        {intl.formatMessage(messages.capture)}
      </Text>
    </Touchable>
  );
};
