import {StyleSheet} from 'react-native';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {RowLabel, type RowLabelProps} from './RowLabel';
import {useRowStyles} from './useRowStyles';

const styles = StyleSheet.create({
  value: {maxWidth: '45%', marginRight: -8},
});

interface MenuRowProps extends RowLabelProps {
  /** The current setting, shown before the chevron. */
  value?: string;
  onPress: () => void;
  disabled?: boolean;
}

export const MenuRow = ({
  value,
  onPress,
  disabled,
  ...labelProps
}: MenuRowProps) => {
  const rowStyles = useRowStyles();
  return (
    <Touchable
      feedback="highlight"
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyles.row}>
      <RowLabel {...labelProps} />
      {value ? (
        <Text color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      <Icon name="right" color="secondaryText" size={16} />
    </Touchable>
  );
};
