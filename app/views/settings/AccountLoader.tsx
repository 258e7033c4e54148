import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import type {LocalAccount} from '../../database/tables/ownAccount';
import {useErrorFormat} from '../../helpers/useErrorFormat';
import {useSyncNow} from '../../helpers/useSyncNow';
import {useSyncStatus} from '../../session/hooks';
import {useAccount} from '../../session/queryHooks';

interface AccountLoaderProps {
  children: (account: LocalAccount) => ReactNode;
}

/** Renders children with the stored account, or a screen that says why there is none yet. */
export const AccountLoader = ({children}: AccountLoaderProps) => {
  const formatError = useErrorFormat();
  const {data: account, error: readError} = useAccount();
  const {lastFailure} = useSyncStatus();
  const [syncNow] = useSyncNow();

  if (account) {
    return children(account);
  }
  const error = readError ?? (account === null ? lastFailure : null);
  return (
    <Screen>
      {error ? (
        <ErrorState message={formatError(error)} onRetry={syncNow} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
};
