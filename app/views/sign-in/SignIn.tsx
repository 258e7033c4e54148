import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {LoadingState} from '../../components/states/LoadingState';
import {fixedColors, PAGE_MARGIN} from '../../helpers/theme';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useIsKeyboardVisible} from '../../helpers/useIsKeyboardVisible';
import {commonMessages} from '../../i18n/commonMessages';
import {EmailForm} from './EmailForm';
import {LinkSent} from './LinkSent';
import {messages} from './messages';
import {SignInHeader} from './SignInHeader';
import {useSession} from '../../session/hooks';
import {useSignInLink} from './useSignInLink';

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: fixedColors.black},
  form: {minHeight: 268, paddingHorizontal: PAGE_MARGIN, paddingTop: 24},
});

export const SignIn = () => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const isKeyboardVisible = useIsKeyboardVisible();
  const {state} = useSession();
  const {linkState, resetLinkState} = useSignInLink();
  const [email, setEmail] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);
  const isSessionExpired = state.status === 'signedOut' && state.isExpired;

  const handleSent = (sentEmail: string) => {
    setEmail(sentEmail);
    setIsLinkSent(true);
    resetLinkState();
  };

  const form = isLinkSent ? (
    <LinkSent
      email={email}
      onResent={resetLinkState}
      onChangeEmail={() => setIsLinkSent(false)}
    />
  ) : (
    <EmailForm initialEmail={email} onSent={handleSent} />
  );

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Screen padded={false}>
        {!isKeyboardVisible && <SignInHeader />}
        {linkState.status === 'failed' && (
          <Banner
            tone="error"
            message={formatError(linkState.error)}
            action={
              linkState.retry && {
                label: intl.formatMessage(commonMessages.retry),
                onPress: linkState.retry,
              }
            }
          />
        )}
        {linkState.status === 'idle' && isSessionExpired && (
          <Banner
            tone="warning"
            message={intl.formatMessage(messages.sessionExpired)}
          />
        )}
        <View style={styles.form}>
          {linkState.status === 'verifying' ? (
            <LoadingState message={intl.formatMessage(messages.verifying)} />
          ) : (
            form
          )}
        </View>
      </Screen>
    </SafeAreaView>
  );
};
