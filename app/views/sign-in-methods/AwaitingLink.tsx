import {EMAIL_LINK_LIFETIME_MINUTES} from '@tailspan/core/auth/auth';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useToast} from '../../components/dialogs/ToastProvider';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {messages} from '../sign-in/messages';
import {useSignInMethodActions} from './useSignInMethodActions';

interface AwaitingLinkProps {
  email: string;
  onChangeEmail: () => void;
}

export const AwaitingLink = ({email, onChangeEmail}: AwaitingLinkProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const actions = useSignInMethodActions();

  const [resendLink, isSending] = useAsyncAction(async () => {
    await actions.sendEmailLink(email);
    showToast(intl.formatMessage(messages.sentAgain));
  });

  return (
    <Screen padded={false}>
      <EmptyState
        icon="mail"
        title={intl.formatMessage(messages.sentTitle)}
        message={intl.formatMessage(messages.sentMessage, {
          email,
          minutes: EMAIL_LINK_LIFETIME_MINUTES,
        })}
        action={{
          variant: 'secondary',
          icon: 'reload',
          label: intl.formatMessage(messages.sendAgain),
          loading: isSending,
          onPress: resendLink,
        }}>
        <Button
          variant="text"
          label={intl.formatMessage(messages.changeEmail)}
          onPress={onChangeEmail}
        />
      </EmptyState>
    </Screen>
  );
};
