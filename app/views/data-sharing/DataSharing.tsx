import {useIntl} from 'react-intl';
import {Section} from '../../components/forms/Section';
import {Screen} from '../../components/Screen';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {observeSharingState} from '../../database/tables/science';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useDatabaseQuery} from '../../session/queryHooks';
import {useSyncWhenVisible} from '../contests/useSyncWhenVisible';
import {ConsentSwitch} from './ConsentSwitch';
import {ExampleRecord} from './ExampleRecord';
import {messages} from './messages';
import {SharedRecords} from './SharedRecords';

export const DataSharing = () => {
  const intl = useIntl();
  const formatError = useErrorFormat();
  const {data: state, error, retry} = useDatabaseQuery(observeSharingState);
  useSyncWhenVisible();

  if (!state) {
    return (
      <Screen>
        {error ? (
          <ErrorState message={formatError(error)} onRetry={retry} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <Section
        title={intl.formatMessage(messages.heading)}
        description={intl.formatMessage(messages.explanation)}>
        <ConsentSwitch state={state} />
      </Section>
      <ExampleRecord />
      <SharedRecords state={state} />
    </Screen>
  );
};
