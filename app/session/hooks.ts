import {useState} from 'react';
import {useRequiredContext} from '../helpers/useRequiredContext';
import type {AccountContext} from './accountContext';
import type {Session, SessionState} from './session';
import {SessionContext} from './SessionProvider';
import {useSubjectValue} from './useObservable';

export const useSession = (): {session: Session; state: SessionState} => {
  const session = useRequiredContext(SessionContext, 'SessionProvider');
  return {session, state: useSubjectValue(session.state)};
};

/** For components of the signed-in tree. One that is leaving the screen keeps its last context. */
export const useAccountContext = (): AccountContext => {
  const {state} = useSession();
  const currentContext = state.status === 'signedIn' ? state.context : null;
  const [initialContext] = useState(currentContext);
  const context = currentContext ?? initialContext;
  if (!context) {
    throw new Error(`useAccountContext was called in state "${state.status}"`);
  }
  return context;
};

export const useSyncStatus = () =>
  useSubjectValue(useAccountContext().sync.status);
