import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useIntl} from 'react-intl';
import {Button} from '../components/Button';
import {Screen} from '../components/Screen';
import {EmptyState} from '../components/states/EmptyState';
import {commonMessages} from '../i18n/commonMessages';
import {useAppNavigation} from './hooks';
import {messages} from './messages';

const CrashedScreen = ({resetErrorBoundary}: FallbackProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  return (
    <Screen padded={false}>
      <EmptyState
        icon="exclamation-circle"
        title={intl.formatMessage(messages.crashTitle)}
        message={intl.formatMessage(messages.crashMessage)}
        action={{
          label: intl.formatMessage(commonMessages.retry),
          icon: 'reload',
          onPress: resetErrorBoundary,
        }}>
        {navigation.canGoBack() && (
          <Button
            variant="text"
            label={intl.formatMessage(messages.goBack)}
            onPress={navigation.goBack}
          />
        )}
      </EmptyState>
    </Screen>
  );
};

/** A navigator's screenLayout: confines a render error to the screen that threw it. */
export const renderInErrorBoundary = ({children}: PropsWithChildren) => (
  <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>
);
