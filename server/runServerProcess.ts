import {Logger} from '@nestjs/common';
import {startApplication, stopApplication} from './application';
import {describeError} from './logging/describeError';
import {readSettings, type Settings} from './settings/settings';
import type {Measurer} from './vision/measurer';

type MeasurerFactory = (settings: Settings) => Measurer;

/** The listeners stay, because Ctrl-C arrives twice under npm: from the terminal and from npm. */
const waitForStopSignal = (): Promise<unknown> =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

const runUntilSignal = async (createMeasurer: MeasurerFactory) => {
  const logger = new Logger('Server');
  const settings = readSettings(process.env);
  const measurer = createMeasurer(settings);
  const app = await startApplication(settings, measurer);
  // Node's own report would print the error's properties, such as a query's parameters.
  process.on('uncaughtException', error => {
    console.error(JSON.stringify(describeError(error)));
    process.exit(1);
  });
  // graphile-worker leaves one if it cannot record a job's outcome; the job's lease then expires and it runs again.
  process.on('unhandledRejection', error =>
    logger.error({msg: 'Unhandled rejection', error: describeError(error)}),
  );
  logger.log(`Role ${settings.ROLE} is listening on port ${settings.PORT}`);

  await waitForStopSignal();
  logger.log('Shutting down');
  await stopApplication(app);
  await measurer.close();
};

/** Runs the server from the environment's settings until SIGTERM or SIGINT. */
export const runServerProcess = (createMeasurer: MeasurerFactory): void => {
  runUntilSignal(createMeasurer).catch(error => {
    console.error(`Tailspan stopped: ${error.message || error.code}`);
    process.exit(1);
  });
};
