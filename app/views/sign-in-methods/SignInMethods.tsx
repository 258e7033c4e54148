import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {AccountLoader} from '../settings/AccountLoader';
import {EmailSection} from './EmailSection';
import {messages} from './messages';
import {PhoneSection} from './PhoneSection';

export const SignInMethods = () => {
  const intl = useIntl();
  return (
    <AccountLoader>
      {({emails, phone}) => (
        <Screen>
          <Text color="secondaryText">
            {intl.formatMessage(messages.description)}
          </Text>
          <EmailSection emails={emails} />
          <PhoneSection phone={phone} />
        </Screen>
      )}
    </AccountLoader>
  );
};
