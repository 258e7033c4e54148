type StopService = () => Promise<unknown>;

/**
 * Runs `startServices`, then stops each service that it registered, newest
 * first, on SIGINT, on SIGTERM or if the start fails.
 */
export const runUntilSignal = async (
  startServices: (registerStop: (stop: StopService) => void) => Promise<void>,
) => {
  const stops: StopService[] = [];
  // The listeners stay registered because npm forwards a second copy of Ctrl+C.
  const signal = new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });

  try {
    await Promise.race([startServices(stop => stops.unshift(stop)), signal]);
    await signal;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }

  for (const stop of stops) {
    await stop();
  }
  process.exit();
};
