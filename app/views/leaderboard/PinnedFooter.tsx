import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../../helpers/theme';

const useStyles = createStylesHook(colors => ({
  footer: {
    borderTopWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));

/** Unlike Screen's footer it has no margins, so a pinned row lines up with the table. */
export const PinnedFooter = ({children}: PropsWithChildren) => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return children ? (
    <View style={[styles.footer, {paddingBottom: bottom}]}>{children}</View>
  ) : null;
};
