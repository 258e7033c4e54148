import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {contestErrorMessages} from '../contests/errorMessages';
import {messages} from './messages';

export const UnavailableContest = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TopBar />
      <EmptyState
        icon="stop"
        title={intl.formatMessage(messages.unavailableTitle)}
        message={intl.formatMessage(contestErrorMessages.contest_not_found)}
        action={{
          label: intl.formatMessage(commonMessages.back),
          onPress: navigation.goBack,
        }}
      />
    </Screen>
  );
};
