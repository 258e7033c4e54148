import {type ErrorMessages, useErrorFormat} from '../../helpers/useErrorFormat';
import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

interface UnloadedStateProps {
  error: unknown;
  errorMessages?: ErrorMessages;
  onRetry: () => unknown;
}

/** Stands in for server data that is still loading or has failed to load. */
export const UnloadedState = ({
  error,
  errorMessages,
  onRetry,
}: UnloadedStateProps) => {
  const formatError = useErrorFormat(errorMessages);
  return error ? (
    <ErrorState message={formatError(error)} onRetry={onRetry} />
  ) : (
    <LoadingState />
  );
};
