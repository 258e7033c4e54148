import {useIntl} from 'react-intl';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {errorMessages} from '../../i18n/errorMessages';
import {useRouteParams} from '../../navigation/hooks';
import {useCatch, useJournal} from '../../session/queryHooks';
import {hasLocation} from '../map/catchClusters';
import {PinForm} from './PinForm';

export const PinEditor = () => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const {catchId} = useRouteParams<'PinEditor'>();
  const {data: fish, error, retry} = useCatch(catchId);
  const locatedQuery = useJournal({hasLocation: true});

  if (error) {
    return <ErrorState message={formatError(error)} onRetry={retry} />;
  }
  if (fish === null) {
    return (
      <ErrorState message={intl.formatMessage(errorMessages.catch_deleted)} />
    );
  }
  if (!fish || !(locatedQuery.data ?? locatedQuery.error)) {
    return <LoadingState />;
  }
  return (
    <PinForm
      catchId={catchId}
      savedPin={hasLocation(fish) ? fish : null}
      fallbackCenter={locatedQuery.data?.catches.find(hasLocation)}
    />
  );
};
