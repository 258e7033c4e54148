import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Section} from '../../components/forms/Section';
import {RowGroup} from '../../components/rows/RowGroup';
import {Screen} from '../../components/Screen';
import {useUnsentCatchCount} from '../../session/queryHooks';
import {InfoRow} from '../settings/InfoRow';
import {ExportActions} from './ExportActions';
import {messages} from './messages';

export const ExportData = () => {
  const intl = useIntl();
  const count = useUnsentCatchCount().data ?? 0;

  return (
    <Screen footer={<ExportActions />}>
      {count > 0 && (
        <Banner
          tone="warning"
          icon="cloud-sync"
          message={intl.formatMessage(messages.unsentWarning, {count})}
        />
      )}
      <Section
        title={intl.formatMessage(messages.heading)}
        description={intl.formatMessage(messages.description)}>
        <Banner
          icon="lock"
          message={intl.formatMessage(messages.locationWarning)}
        />
      </Section>
      <RowGroup>
        <InfoRow
          icon="table"
          label={messages.catches}
          description={messages.catchesDetail}
        />
        <InfoRow
          icon="environment"
          label={messages.trips}
          description={messages.tripsDetail}
        />
        <InfoRow
          icon="picture"
          label={messages.pictures}
          description={messages.picturesDetail}
        />
        <InfoRow
          icon="user"
          label={messages.account}
          description={messages.accountDetail}
        />
      </RowGroup>
    </Screen>
  );
};
