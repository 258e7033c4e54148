import {useState} from 'react';
import {ApiError} from '../../api/apiError';
import {useUnitSystem} from '../../helpers/useUnitSystem';
import {useIncomingLink} from '../../navigation/IncomingLinkProvider';
import {useSession} from '../../session/hooks';

export const SIGN_IN_LINK_PATH = 'sign-in';

type LinkState =
  | {status: 'idle' | 'verifying'}
  /** retry is absent when the server refused the token. */
  | {status: 'failed'; error: unknown; retry?: () => void};

/** Exchanges each incoming sign-in link for a session. */
export const useSignInLink = () => {
  const {session} = useSession();
  const units = useUnitSystem();
  const [linkState, setLinkState] = useState<LinkState>({status: 'idle'});

  const verifyToken = async (token: string) => {
    setLinkState({status: 'verifying'});
    try {
      await session.verifyEmailLink(token, units);
    } catch (error) {
      const isInvalid = error instanceof ApiError && error.statusCode === 400;
      setLinkState({
        status: 'failed',
        error,
        retry: isInvalid ? undefined : () => verifyToken(token),
      });
    }
  };

  useIncomingLink(SIGN_IN_LINK_PATH, verifyToken);

  return {linkState, resetLinkState: () => setLinkState({status: 'idle'})};
};
