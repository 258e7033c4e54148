import {View} from 'react-native';
import {createStylesHook} from '../../helpers/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {RowLabel, type RowLabelProps} from './RowLabel';
import {useRowStyles} from './useRowStyles';

const useStyles = createStylesHook(colors => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  checkbox: {borderRadius: 2},
  radio: {borderRadius: 12},
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
}));

interface CheckRowProps extends RowLabelProps {
  checked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** Secondary text before the tick, such as a count. */
  value?: string;
  disabled?: boolean;
}

export const CheckRow = ({
  checked,
  onPress,
  role = 'checkbox',
  value,
  disabled,
  ...labelProps
}: CheckRowProps) => {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      feedback="highlight"
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyles.row}>
      <RowLabel {...labelProps} />
      {value ? <Text color="secondaryText">{value}</Text> : null}
      <View style={[styles.indicator, styles[role], checked && styles.checked]}>
        {checked && <Icon name="check" color="onAccent" size={16} />}
      </View>
    </Touchable>
  );
};
