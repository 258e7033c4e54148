import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../components/Button';
import {Screen} from '../components/Screen';
import {EmptyState} from '../components/states/EmptyState';
import {LoadingState} from '../components/states/LoadingState';
import {useAsyncAction} from '../helpers/useAsyncAction';
import {commonMessages} from '../i18n/commonMessages';
import {useSession} from '../session/hooks';
import {selectAccountId, switchAccount} from '../store/account';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {messages} from './messages';
import {RootStack} from './RootStack';
import {SignedInApp} from './SignedInApp';

/** Selects the screens for the session's state. */
export const SessionGate = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const {state, session} = useSession();
  const [signOut] = useAsyncAction(session.signOut);
  const storedAccountId = useAppSelector(selectAccountId);
  const accountId =
    state.status === 'signedIn' ? state.context.accountId : null;
  const hasSignedOut = state.status === 'signedOut' && !state.isExpired;
  const isStoreStale =
    (accountId !== null || hasSignedOut) && accountId !== storedAccountId;

  useEffect(() => {
    if (isStoreStale) {
      dispatch(switchAccount(accountId));
    }
  }, [isStoreStale, accountId, dispatch]);

  if (state.status === 'signedOut') {
    return <RootStack phase="signedOut" />;
  }
  if (state.status === 'signedIn' && !isStoreStale) {
    return <SignedInApp key={accountId} isNewAccount={state.isNewAccount} />;
  }
  return (
    <Screen>
      {state.status === 'unreadable' ? (
        <EmptyState
          icon="lock"
          title={intl.formatMessage(messages.unreadableTitle)}
          message={intl.formatMessage(messages.unreadableMessage)}
          action={{
            label: intl.formatMessage(commonMessages.retry),
            onPress: session.restore,
          }}>
          <Button
            variant="text"
            label={intl.formatMessage(messages.signInAgain)}
            onPress={signOut}
          />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
};
