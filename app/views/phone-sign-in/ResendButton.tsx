import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useToast} from '../../components/dialogs/ToastProvider';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {messages, phoneErrorMessages} from './messages';
import {useCountdown} from './useCountdown';

// A new code replaces the previous one, which may still be on its way.
const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  onResend: () => Promise<unknown>;
}

export const ResendButton = ({onResend}: ResendButtonProps) => {
  const intl = useIntl();
  const showToast = useToast();
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  const [resendCode, isSending] = useAsyncAction(async () => {
    await onResend();
    showToast(intl.formatMessage(messages.resent));
  }, phoneErrorMessages);

  return (
    <Button
      variant="secondary"
      icon="reload"
      label={
        isWaiting
          ? intl.formatMessage(messages.resendDelay, {
              seconds: remainingSeconds,
            })
          : intl.formatMessage(messages.resend)
      }
      disabled={isWaiting}
      loading={isSending}
      onPress={resendCode}
    />
  );
};
