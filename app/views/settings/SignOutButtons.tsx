import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useSession} from '../../session/hooks';
import {signOutEverywhere} from '../../sync/accounts/signInMethods';
import {messages as signInMessages} from '../sign-in/messages';
import {useConfirmSignOut} from '../sign-in/useConfirmSignOut';
import {messages} from './messages';

const styles = StyleSheet.create({
  buttons: {gap: 8},
});

export const SignOutButtons = () => {
  const intl = useIntl();
  const {session} = useSession();
  const confirmSignOut = useConfirmSignOut();

  const [handleSignOut] = useAsyncAction(async () => {
    if (await confirmSignOut()) {
      await session.signOut();
    }
  });

  const [endAllSessions, isEndingSessions] = useAsyncAction(signOutEverywhere);

  const handleSignOutEverywhere = async () => {
    const title = intl.formatMessage(messages.signOutEverywhereTitle);
    if (await confirmSignOut(title)) {
      await endAllSessions(session);
    }
  };

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="logout"
        label={intl.formatMessage(signInMessages.signOut)}
        onPress={handleSignOut}
      />
      <Button
        variant="text"
        label={intl.formatMessage(messages.signOutEverywhere)}
        loading={isEndingSessions}
        onPress={handleSignOutEverywhere}
      />
    </View>
  );
};
