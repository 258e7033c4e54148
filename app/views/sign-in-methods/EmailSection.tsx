import {MAX_EMAIL_COUNT} from '@tailspan/core/accounts/signInMethods';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {RemovableRow} from '../../components/rows/RemovableRow';
import {useAppNavigation} from '../../navigation/hooks';
import {messages} from './messages';
import {MethodRow} from './MethodRow';
import {useSignInMethodActions} from './useSignInMethodActions';

interface EmailSectionProps {
  emails: string[];
}

export const EmailSection = ({emails}: EmailSectionProps) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const actions = useSignInMethodActions();

  return (
    <Section title={intl.formatMessage(messages.emails)}>
      {emails.length === 1 ? (
        <RemovableRow
          icon="mail"
          label={emails[0]}
          description={intl.formatMessage(messages.lastEmail)}
        />
      ) : (
        emails.map(email => (
          <MethodRow
            key={email}
            icon="mail"
            label={email}
            onRemove={() => actions.removeEmail(email)}
          />
        ))
      )}
      {emails.length < MAX_EMAIL_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={intl.formatMessage(messages.addEmail)}
          onPress={() => navigation.navigate('AddEmail')}
        />
      )}
    </Section>
  );
};
