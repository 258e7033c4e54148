import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from '../messages';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  /** Translated text, usually from useErrorFormat. */
  message: string;
  title?: string;
  onRetry?: () => void;
}

export const ErrorState = ({message, title, onRetry}: ErrorStateProps) => {
  const intl = useIntl();
  return (
    <EmptyState
      icon="exclamation-circle"
      title={title ?? intl.formatMessage(messages.errorTitle)}
      message={message}
      action={
        onRetry && {
          label: intl.formatMessage(commonMessages.retry),
          icon: 'reload',
          onPress: onRetry,
        }
      }
    />
  );
};
