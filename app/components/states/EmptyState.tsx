import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../../helpers/theme';
import {Button, type ButtonProps} from '../Button';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
  },
  artwork: {marginBottom: 12},
  iconSquare: {padding: 20, backgroundColor: colors.surface},
  action: {marginTop: 12, minWidth: 180},
}));

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
  action?: ButtonProps;
  /** Further actions below the main one. */
  children?: ReactNode;
}

export const EmptyState = ({
  title,
  message,
  icon,
  illustration,
  action,
  children,
}: EmptyStateProps) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration ? <View style={styles.artwork}>{illustration}</View> : null}
      {icon && (
        <View style={[styles.artwork, styles.iconSquare]}>
          <Icon name={icon} color="accent" size={40} />
        </View>
      )}
      <Text variant="title" role="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text color="secondaryText" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
};
