import {Screen} from '../../components/Screen';
import {UnloadedState} from '../../components/states/UnloadedState';
import {Text} from '../../components/Text';
import {useRouteParams} from '../../navigation/hooks';
import {contestErrorMessages} from '../contests/errorMessages';
import {useContest} from '../contests/useContest';
import {ContestRules} from './ContestRules';
import {ExitButton} from './ExitButton';
import {OrganizerActions} from './OrganizerActions';

export const ContestDetails = () => {
  const {contestId} = useRouteParams<'ContestDetails'>();
  const {contest, details, error, refetch} = useContest(contestId);

  if (!contest) {
    return (
      <Screen>
        <UnloadedState
          error={error}
          errorMessages={contestErrorMessages}
          onRetry={refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Text variant="heading" role="heading">
        {contest.name}
      </Text>
      {contest.role === 'organizer' && (
        <OrganizerActions
          contest={contest}
          memberCount={details?.memberCount}
        />
      )}
      <ContestRules contest={contest} details={details} />
      {contest.role !== null && (
        <ExitButton contestId={contestId} contestRole={contest.role} />
      )}
    </Screen>
  );
};
