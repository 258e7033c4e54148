import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  cell: {flexGrow: 1, minWidth: '30%', maxWidth: '100%'},
});

/** Lays buttons side by side, and wraps them when their labels need the room. */
export const ButtonRow = ({children}: PropsWithChildren) => (
  <View style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </View>
);
