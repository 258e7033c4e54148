import {useIntl} from 'react-intl';
import {useSession} from '../../session/hooks';
import {sendSignInCode, signInByCode} from '../../sync/accounts/signInMethods';
import {messages} from './messages';
import {PhoneCodeFlow} from './PhoneCodeFlow';

export const PhoneSignIn = () => {
  const intl = useIntl();
  const {session} = useSession();

  return (
    <PhoneCodeFlow
      numberDescription={intl.formatMessage(messages.numberDescription)}
      formatCodeDescription={phone =>
        intl.formatMessage(messages.codeDescription, {phone})
      }
      onSend={phone => sendSignInCode(session, phone, intl.locale)}
      onVerify={verification => signInByCode(session, verification)}
    />
  );
};
