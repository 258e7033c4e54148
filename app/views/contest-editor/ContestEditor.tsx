import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {UnloadedState} from '../../components/states/UnloadedState';
import {useRouteParams} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {contestErrorMessages} from '../contests/errorMessages';
import {useContest} from '../contests/useContest';
import {ContestForm} from './ContestForm';
import {messages} from './messages';

interface SavedContestEditorProps {
  contestId: string;
}

const SavedContestEditor = ({contestId}: SavedContestEditorProps) => {
  const intl = useIntl();
  const {details, error, refetch} = useContest(contestId);
  return (
    <>
      <TopBar title={intl.formatMessage(messages.editTitle)} />
      {details ? (
        <ContestForm savedContest={details} />
      ) : (
        <Screen>
          <UnloadedState
            error={error}
            errorMessages={contestErrorMessages}
            onRetry={refetch}
          />
        </Screen>
      )}
    </>
  );
};

export const ContestEditor = () => {
  const params = useRouteParams<'ContestEditor'>();
  return params ? (
    <SavedContestEditor contestId={params.contestId} />
  ) : (
    <ContestForm />
  );
};
