import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {useRowStyles} from '../../components/rows/useRowStyles';
import {Text} from '../../components/Text';

const styles = StyleSheet.create({
  texts: {flex: 1},
});

interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Shown in place of an empty value. */
  placeholder?: string;
  caption?: string;
  /** A control at the right. */
  children?: ReactNode;
}

export const DetailRow = ({
  icon,
  label,
  value,
  placeholder,
  caption,
  children,
}: DetailRowProps) => {
  const rowStyles = useRowStyles();
  return (
    <View style={rowStyles.row}>
      <Icon name={icon} color="secondaryText" />
      <View accessible style={styles.texts}>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text color={value ? 'text' : 'secondaryText'}>
          {value || placeholder}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
};
