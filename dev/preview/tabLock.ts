const LOCK_NAME = 'preview/active-tab';
const INACTIVE_TAB_PATH = '/inactive.html';

/**
 * Resolves once this is the only tab that runs the app. LokiJS holds the whole
 * database in memory, so two running tabs would overwrite each other's rows.
 * The newest tab takes over, because a sign-in link opens in a new tab.
 */
export const acquireTabLock = (
  saveState: () => Promise<void>,
): Promise<void> => {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.onmessage = async () => {
    await saveState();
    // Unloading the page stops its database and releases its lock.
    window.location.replace(INACTIVE_TAB_PATH);
  };
  channel.postMessage('release');

  return new Promise(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // A promise that never settles holds the lock until the page unloads.
      return new Promise(() => {});
    });
  });
};
