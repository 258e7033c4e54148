import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Section} from '../../components/forms/Section';
import {RowGroup} from '../../components/rows/RowGroup';
import {SwitchRow} from '../../components/rows/SwitchRow';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../navigation/hooks';
import {InfoRow} from '../settings/InfoRow';
import {messages} from './messages';
import {useDeleteAccount} from './useDeleteAccount';

export const DeleteAccount = () => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const [shouldDeleteShared, setShouldDeleteShared] = useState(true);
  const {confirmDeletion, isDeleting} = useDeleteAccount(shouldDeleteShared);

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="export"
        label={intl.formatMessage(messages.exportFirst)}
        disabled={isDeleting}
        onPress={() => navigation.navigate('ExportData')}
      />
      <Button
        variant="danger"
        icon="delete"
        label={intl.formatMessage(messages.delete)}
        loading={isDeleting}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Section title={intl.formatMessage(messages.heading)}>
        <RowGroup>
          <InfoRow
            icon="picture"
            label={messages.journal}
            description={messages.journalDetail}
          />
          <InfoRow
            icon="trophy"
            label={messages.social}
            description={messages.socialDetail}
          />
          <InfoRow
            icon="logout"
            label={messages.sessions}
            description={messages.sessionsDetail}
          />
          <SwitchRow
            icon="experiment"
            label={intl.formatMessage(messages.deleteShared)}
            description={intl.formatMessage(
              shouldDeleteShared
                ? messages.deleteSharedOn
                : messages.deleteSharedOff,
            )}
            value={shouldDeleteShared}
            disabled={isDeleting}
            onChange={setShouldDeleteShared}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
};
