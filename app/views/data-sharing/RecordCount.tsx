import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {defer, EMPTY} from 'rxjs';
import {Banner} from '../../components/Banner';
import type {SharingState} from '../../database/tables/science';
import {commonMessages} from '../../i18n/commonMessages';
import {useAccountContext} from '../../session/hooks';
import {useObservable} from '../../session/useObservable';
import {refreshRecordTally} from '../../sync/science/recordTally';
import {messages} from './messages';

interface RecordCountProps {
  state: SharingState;
}

export const RecordCount = ({
  state: {recordCount, isTallyCurrent},
}: RecordCountProps) => {
  const intl = useIntl();
  const context = useAccountContext();
  const refresh = useMemo(
    () => (isTallyCurrent ? EMPTY : defer(() => refreshRecordTally(context))),
    [context, isTallyCurrent],
  );
  const {error, retry} = useObservable(refresh);

  if (isTallyCurrent) {
    return (
      <Banner
        icon="database"
        message={intl.formatMessage(messages.recordCount, {count: recordCount})}
      />
    );
  }
  return error ? (
    <Banner
      tone="warning"
      message={intl.formatMessage(messages.countFailed)}
      action={{label: intl.formatMessage(commonMessages.retry), onPress: retry}}
    />
  ) : (
    <Banner loading message={intl.formatMessage(messages.counting)} />
  );
};
