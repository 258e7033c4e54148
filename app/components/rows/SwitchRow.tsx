import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-ui-lib';
import {useColors} from '../../helpers/theme';
import {Touchable} from '../Touchable';
import {RowLabel, type RowLabelProps} from './RowLabel';
import {useRowStyles} from './useRowStyles';

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control; the switch only displays its state. */
export const SwitchRow = ({
  value,
  onChange,
  disabled,
  ...labelProps
}: SwitchRowProps) => {
  const rowStyles = useRowStyles();
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      feedback="highlight"
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}>
      <RowLabel {...labelProps} />
      <View aria-hidden style={styles.indicator}>
        {/* Switch computes its thumb's style only on mount, hence the key. */}
        <Switch
          key={colors.background}
          value={value}
          onColor={colors.accent}
          offColor={colors.secondaryText}
          thumbColor={colors.background}
          width={48}
          height={28}
          thumbSize={24}
        />
      </View>
    </Touchable>
  );
};
