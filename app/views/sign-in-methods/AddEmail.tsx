import {useEffect, useState} from 'react';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccount} from '../../session/queryHooks';
import {AddEmailForm} from './AddEmailForm';
import {AwaitingLink} from './AwaitingLink';

export const AddEmail = () => {
  const navigation = useAppNavigation();
  const linkedEmails = useAccount().data?.emails ?? [];
  const [email, setEmail] = useState('');
  const [isLinkSent, setIsLinkSent] = useState(false);
  const isLinked = isLinkSent && linkedEmails.includes(email);

  useEffect(() => {
    if (isLinked) {
      navigation.goBack();
    }
  }, [isLinked, navigation]);

  const handleSent = (sentEmail: string) => {
    setEmail(sentEmail);
    setIsLinkSent(true);
  };

  return isLinkSent ? (
    <AwaitingLink email={email} onChangeEmail={() => setIsLinkSent(false)} />
  ) : (
    <AddEmailForm
      initialEmail={email}
      linkedEmails={linkedEmails}
      onSent={handleSent}
    />
  );
};
