import type {PhoneVerification} from '@tailspan/core/accounts/signInMethods';
import {useIntl} from 'react-intl';
import {useToast} from '../../components/dialogs/ToastProvider';
import {useAppNavigation} from '../../navigation/hooks';
import {PhoneCodeFlow} from '../phone-sign-in/PhoneCodeFlow';
import {messages} from './messages';
import {useSignInMethodActions} from './useSignInMethodActions';

export const AddPhone = () => {
  const intl = useIntl();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const actions = useSignInMethodActions();

  const linkPhone = async (verification: PhoneVerification) => {
    await actions.linkPhone(verification);
    showToast(intl.formatMessage(messages.phoneAdded));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <PhoneCodeFlow
      numberDescription={intl.formatMessage(messages.numberDescription)}
      formatCodeDescription={phone =>
        intl.formatMessage(messages.codeDescription, {phone})
      }
      onSend={actions.sendPhoneCode}
      onVerify={linkPhone}
    />
  );
};
