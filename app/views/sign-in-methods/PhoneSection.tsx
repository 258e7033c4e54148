import {formatPhoneNumber} from '@tailspan/core/accounts/phoneNumber';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {useAppNavigation} from '../../navigation/hooks';
import {messages} from './messages';
import {MethodRow} from './MethodRow';
import {useSignInMethodActions} from './useSignInMethodActions';

interface PhoneSectionProps {
  phone: string | null;
}

export const PhoneSection = ({phone}: PhoneSectionProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const actions = useSignInMethodActions();

  return (
    <Section
      title={intl.formatMessage(messages.phone)}
      description={phone ? undefined : intl.formatMessage(messages.noPhone)}>
      {phone !== null && (
        <MethodRow
          icon="mobile"
          label={formatPhoneNumber(phone)}
          onRemove={actions.removePhone}
        />
      )}
      <Button
        variant="secondary"
        icon={phone ? 'edit' : 'plus'}
        label={intl.formatMessage(
          phone ? messages.changePhone : messages.addPhone,
        )}
        onPress={() => navigation.navigate('AddPhone')}
      />
    </Section>
  );
};
