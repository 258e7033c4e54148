import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStylesHook, PAGE_MARGIN} from '../../helpers/theme';

const useStyles = createStylesHook(colors => ({
  group: {
    marginHorizontal: -PAGE_MARGIN,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));

/** Extends rows to the screen's edges from inside a padded page. */
export const RowGroup = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
};
