import {StyleSheet, View} from 'react-native';
import type {ColorRole} from '../../helpers/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

const styles = StyleSheet.create({
  texts: {flex: 1},
});

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorRole;
}

/** The leading icon, label and description that every kind of row starts with. */
export const RowLabel = ({label, description, icon, color}: RowLabelProps) => (
  <>
    {icon && <Icon name={icon} color={color} />}
    <View style={styles.texts}>
      <Text color={color}>{label}</Text>
      {description ? (
        <Text variant="caption" color="secondaryText">
          {description}
        </Text>
      ) : null}
    </View>
  </>
);
