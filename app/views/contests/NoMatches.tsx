import {useIntl} from 'react-intl';
import {EmptyState} from '../../components/states/EmptyState';
import {messages} from './messages';

export const NoMatches = () => {
  const intl = useIntl();
  return (
    <EmptyState
      icon="search"
      title={intl.formatMessage(messages.noMatchesTitle)}
      message={intl.formatMessage(messages.noMatchesMessage)}
    />
  );
};
