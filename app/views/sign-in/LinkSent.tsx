import {EMAIL_LINK_LIFETIME_MINUTES} from '@tailspan/core/auth/auth';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useToast} from '../../components/dialogs/ToastProvider';
import {Section} from '../../components/forms/Section';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useSession} from '../../session/hooks';
import {messages} from './messages';

interface LinkSentProps {
  email: string;
  onResent: () => void;
  onChangeEmail: () => void;
}

export const LinkSent = ({email, onResent, onChangeEmail}: LinkSentProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const {session} = useSession();

  const [resendLink, isSending] = useAsyncAction(async () => {
    await session.requestEmailLink(email, intl.locale);
    showToast(intl.formatMessage(messages.sentAgain));
    onResent();
  });

  return (
    <Section
      title={intl.formatMessage(messages.sentTitle)}
      description={intl.formatMessage(messages.sentMessage, {
        email,
        minutes: EMAIL_LINK_LIFETIME_MINUTES,
      })}>
      <Button
        variant="secondary"
        icon="reload"
        label={intl.formatMessage(messages.sendAgain)}
        loading={isSending}
        onPress={resendLink}
      />
      <Button
        variant="text"
        label={intl.formatMessage(messages.changeEmail)}
        onPress={onChangeEmail}
      />
    </Section>
  );
};
