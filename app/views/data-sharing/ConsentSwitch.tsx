import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {RowGroup} from '../../components/rows/RowGroup';
import {SwitchRow} from '../../components/rows/SwitchRow';
import {
  getEffectiveConsent,
  type SharingState,
} from '../../database/tables/science';
import {useAsyncAction} from '../../helpers/useAsyncAction';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useAccountContext, useSyncStatus} from '../../session/hooks';
import {grantConsent, withdrawConsent} from '../../sync/science/consentActions';
import {grantErrorMessages, messages} from './messages';

interface ConsentSwitchProps {
  state: SharingState;
}

export const ConsentSwitch = ({state}: ConsentSwitchProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const {formatDate} = useDateFormat();
  const {isSyncing, lastFailure} = useSyncStatus();
  const [runGrant, isGranting] = useAsyncAction(
    () => grantConsent(context),
    grantErrorMessages,
  );
  const [runWithdrawal] = useAsyncAction(() => withdrawConsent(context));
  const {granted, grantedAt} = getEffectiveConsent(state);
  const isWithdrawalDelayed =
    state.isWithdrawalPending && (!isSyncing || lastFailure !== null);

  const getDescription = () => {
    if (granted && grantedAt) {
      return intl.formatMessage(messages.statusOn, {
        date: formatDate(grantedAt),
      });
    }
    return intl.formatMessage(
      isGranting ? messages.statusTurningOn : messages.statusOff,
    );
  };

  return (
    <RowGroup>
      <SwitchRow
        label={intl.formatMessage(messages.shareCatches)}
        description={getDescription()}
        value={granted}
        disabled={isGranting}
        onChange={granted ? runWithdrawal : runGrant}
      />
      {isWithdrawalDelayed && (
        <Banner
          icon="cloud-sync"
          loading={isSyncing}
          message={intl.formatMessage(messages.withdrawalPending)}
          action={{
            label: intl.formatMessage(messages.syncNow),
            onPress: runWithdrawal,
          }}
        />
      )}
    </RowGroup>
  );
};
