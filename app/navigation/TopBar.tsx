import {useLayoutEffect, type ReactNode} from 'react';
import {useAppNavigation} from './hooks';
import {TopBarActions} from './TopBarActions';

export const createActionsRenderer = (actions?: ReactNode) => () => (
  <TopBarActions>{actions}</TopBarActions>
);

interface TopBarProps {
  /** Replaces the route's title. */
  title?: string;
  /** White IconButtons for the right side. */
  children?: ReactNode;
}

/** Configures the enclosing screen's top bar, and renders nothing in place. */
export const TopBar = ({title, children}: TopBarProps) => {
  const navigation = useAppNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({headerRight: createActionsRenderer(children)});
  }, [navigation, children]);

  useLayoutEffect(() => {
    if (title !== undefined) {
      navigation.setOptions({headerTitle: title});
    }
  }, [navigation, title]);

  return null;
};
