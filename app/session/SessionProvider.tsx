import {createContext, type ReactNode, useEffect} from 'react';
import {useDevice} from '../device/useDevice';
import type {Session} from './session';

export const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export const SessionProvider = ({session, children}: SessionProviderProps) => {
  const {appState} = useDevice();

  useEffect(() => {
    session.restore();
    // A keychain that was locked at a background launch is readable in the foreground.
    return appState.subscribe(
      isForeground => isForeground && session.restore(),
    );
  }, [session, appState]);

  return <SessionContext value={session}>{children}</SessionContext>;
};
