import {RefreshControl} from 'react-native';
import {useColors} from './theme';

/** Returns a list's refreshControl, in the theme's colours. */
export const useRefreshControl = (
  onRefresh: () => void,
  isRefreshing: boolean,
) => {
  const colors = useColors();

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
};
