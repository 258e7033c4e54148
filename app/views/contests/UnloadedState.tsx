import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {contestErrorMessages} from './errorMessages';

interface UnloadedStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Stands in for contest data that is still loading or has failed to load. */
export const UnloadedState = ({error, onRetry}: UnloadedStateProps) => {
  const formatError = useErrorFormat(contestErrorMessages);
  return error ? (
    <ErrorState message={formatError(error)} onRetry={onRetry} />
  ) : (
    <LoadingState />
  );
};
