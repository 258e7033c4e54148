import type {Links} from '../../../app/device/links';
import {APP_LINK_PATH} from '../previewConfig';

export const createBrowserLinks = (): Links => {
  const {href, origin} = window.location;
  const linkPrefix = origin + APP_LINK_PATH;
  const initialUrl = href.startsWith(linkPrefix)
    ? href.replace(linkPrefix, 'tailspan://')
    : null;

  // A reload must not deliver the same single-use link again.
  window.history.replaceState(null, '', '/');

  return {
    getInitialUrl: async () => initialUrl,
    // Following a link always loads the page, so none arrives while it runs.
    subscribe: () => () => {},
  };
};
