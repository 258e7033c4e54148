import {getStateFromPath} from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {useDevice} from '../device/useDevice';
import {useRequiredContext} from '../helpers/useRequiredContext';

const URL_PREFIX = 'tailspan://';

interface IncomingLink {
  path: string;
  token: string;
}

type PendingLinkState = [
  link: IncomingLink | null,
  setLink: (link: IncomingLink | null) => void,
];

const PendingLinkContext = createContext<PendingLinkState | null>(null);

const parseLink = (url: string | null): IncomingLink | null => {
  if (!url?.startsWith(URL_PREFIX)) {
    return null;
  }
  const route = getStateFromPath(url.slice(URL_PREFIX.length))?.routes[0];
  const {token}: {token?: unknown} = route?.params ?? {};
  return route && typeof token === 'string' ? {path: route.name, token} : null;
};

/** Holds the latest `tailspan://PATH?token=TOKEN` link until a component consumes it. */
export const IncomingLinkProvider = ({children}: PropsWithChildren) => {
  const {links} = useDevice();
  const pendingLinkState = useState<IncomingLink | null>(null);
  const [, setLink] = pendingLinkState;

  useEffect(() => {
    const receiveUrl = (url: string | null) =>
      setLink(current => parseLink(url) ?? current);
    links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [links, setLink]);

  return (
    <PendingLinkContext value={pendingLinkState}>{children}</PendingLinkContext>
  );
};

/** Calls onToken once for each link to path, including one that arrived before the caller mounted. */
export const useIncomingLink = (
  path: string,
  onToken: (token: string) => void,
): void => {
  const [link, setLink] = useRequiredContext(
    PendingLinkContext,
    'IncomingLinkProvider',
  );
  const handleToken = useEffectEvent(onToken);

  useEffect(() => {
    if (link?.path === path) {
      setLink(null);
      handleToken(link.token);
    }
  }, [link, path, setLink]);
};
