import {formatPhoneNumber} from '@tailspan/core/accounts/phoneNumber';
import type {PhoneVerification} from '@tailspan/core/accounts/signInMethods';
import {useState} from 'react';
import {CodeForm} from './CodeForm';
import {NumberForm} from './NumberForm';

const NO_BREAK_SPACE = '\u00a0';

interface PhoneCodeFlowProps {
  numberDescription: string;
  formatCodeDescription: (formattedPhone: string) => string;
  onSend: (phone: string) => Promise<unknown>;
  onVerify: (verification: PhoneVerification) => Promise<unknown>;
}

/** Asks for a number and then for its code. Serves both signing in and linking. */
export const PhoneCodeFlow = ({
  numberDescription,
  formatCodeDescription,
  onSend,
  onVerify,
}: PhoneCodeFlowProps) => {
  const [phone, setPhone] = useState('');
  const [sendCount, setSendCount] = useState(0);
  const formattedPhone = formatPhoneNumber(phone);

  const sendCode = async (recipient: string) => {
    await onSend(recipient);
    setPhone(recipient);
    setSendCount(count => count + 1);
  };

  if (sendCount === 0) {
    return (
      <NumberForm
        description={numberDescription}
        initialText={formattedPhone}
        onSend={sendCode}
      />
    );
  }
  return (
    <CodeForm
      // A new code starts with an empty form.
      key={sendCount}
      description={formatCodeDescription(
        formattedPhone.replace(/ /g, NO_BREAK_SPACE),
      )}
      onVerify={code => onVerify({phone, code})}
      onResend={() => sendCode(phone)}
      onChangeNumber={() => setSendCount(0)}
    />
  );
};
