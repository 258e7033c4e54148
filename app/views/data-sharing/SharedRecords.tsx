import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Section} from '../../components/forms/Section';
import {MenuRow} from '../../components/rows/MenuRow';
import {RowGroup} from '../../components/rows/RowGroup';
import type {SharingState} from '../../database/tables/science';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useAppNavigation} from '../../navigation/hooks';
import {useAccountContext} from '../../session/hooks';
import {ensureWithdrawalTokens} from '../../sync/science/withdrawalTokens';
import {RecoveryCodeSheet} from '../recovery-code/RecoveryCodeSheet';
import {DeleteSharedButton} from './DeleteSharedButton';
import {messages} from './messages';
import {RecordCount} from './RecordCount';

interface SharedRecordsProps {
  state: SharingState;
}

export const SharedRecords = ({state}: SharedRecordsProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const navigation = useAppNavigation();
  const [visibleTokens, setVisibleTokens] = useState<string[] | null>(null);
  const [showTokens] = useAsyncAction(async () =>
    setVisibleTokens(await ensureWithdrawalTokens(context)),
  );

  return (
    <Section
      title={intl.formatMessage(messages.sharedTitle)}
      description={intl.formatMessage(messages.sharedExplanation)}>
      <RecordCount state={state} />
      <RowGroup>
        <MenuRow
          icon="key"
          label={intl.formatMessage(messages.showCode)}
          description={intl.formatMessage(messages.showCodeHint)}
          onPress={showTokens}
        />
        <MenuRow
          icon="import"
          label={intl.formatMessage(messages.enterCode)}
          description={intl.formatMessage(messages.enterCodeHint)}
          onPress={() => navigation.navigate('RecoveryCodeEntry')}
        />
      </RowGroup>
      <DeleteSharedButton />
      {visibleTokens && (
        <RecoveryCodeSheet
          tokens={visibleTokens}
          onClose={() => setVisibleTokens(null)}
        />
      )}
    </Section>
  );
};
