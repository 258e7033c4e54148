import {MEDIA_TYPES} from '@tailspan/core/catches/catch';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {CameraMode} from '../../device/camera';
import {fixedColors, MIN_TARGET_SIZE} from '../../helpers/theme';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  option: {
    minWidth: 88,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedOption: {borderColor: fixedColors.progress},
});

interface ModeSwitchProps {
  mode: CameraMode;
  onChange: (mode: CameraMode) => void;
  disabled: boolean;
}

export const ModeSwitch = ({mode, onChange, disabled}: ModeSwitchProps) => {
  const intl = useIntl();
  return (
    <View role="tablist" style={styles.row}>
      {MEDIA_TYPES.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === mode}
          disabled={disabled}
          onPress={() => onChange(option)}
          style={[styles.option, option === mode && styles.selectedOption]}>
          <Text
            bold
            centered
            color={option === mode ? 'progress' : 'white'}
            maxFontSizeMultiplier={1.5}>
            {intl.formatMessage(messages[option])}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};
