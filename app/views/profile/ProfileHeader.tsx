import type {Account} from '@tailspan/core/accounts/account';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {createStylesHook} from '../../helpers/theme';
import {messages} from './messages';

const useStyles = createStylesHook(colors => ({
  header: {flexDirection: 'row', alignItems: 'center', gap: 16},
  avatar: {padding: 16, backgroundColor: colors.accent},
  texts: {flex: 1},
}));

interface ProfileHeaderProps {
  account: Account;
}

export const ProfileHeader = ({account}: ProfileHeaderProps) => {
  const styles = useStyles();
  const intl = useIntl();
  const month = intl.formatDate(account.createdAt, {
    year: 'numeric',
    month: 'long',
  });

  return (
    <View style={styles.header}>
      <View style={styles.avatar}>
        <Icon name="user" color="onAccent" size={32} />
      </View>
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={2}>
          {account.displayName ?? account.emails[0]}
        </Text>
        <Text variant="caption" color="secondaryText">
          {intl.formatMessage(messages.memberSince, {month})}
        </Text>
      </View>
    </View>
  );
};
