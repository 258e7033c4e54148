import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';

const styles = StyleSheet.create({
  section: {gap: 12},
  header: {flexDirection: 'row', alignItems: 'center', gap: 8},
  titles: {flex: 1, gap: 2},
});

interface SectionProps {
  title: string;
  description?: string;
  /** A control at the right of the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export const Section = ({
  title,
  description,
  accessory,
  children,
}: SectionProps) => (
  <View style={styles.section}>
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {description ? <Text color="secondaryText">{description}</Text> : null}
      </View>
      {accessory}
    </View>
    {children}
  </View>
);
