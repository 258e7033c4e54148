import 'reflect-metadata';
import {NestFactory} from '@nestjs/core';
import type {NestExpressApplication} from '@nestjs/platform-express';
import type {RequestHandler} from 'express';
import {Logger} from 'nestjs-pino';
import {AppModule} from './app.module';
import {configureHttp} from './http/configureHttp';
import type {Settings} from './settings/settings';
import type {Measurer} from './vision/measurer';

const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 50;

/** Connects, migrates, starts the job runners and listens. outerMiddleware runs before all other. */
export const startApplication = async (
  settings: Settings,
  measurer: Measurer,
  outerMiddleware: RequestHandler[] = [],
): Promise<NestExpressApplication> => {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(settings, measurer),
    {bodyParser: false, abortOnError: false, logger: false},
  );
  app.useLogger(app.get(Logger));
  outerMiddleware.forEach(middleware => app.use(middleware));
  configureHttp(app, settings);
  await app.listen(settings.PORT, settings.HOST);
  return app;
};

/** Lets running jobs finish, and gives requests in progress DRAIN_TIMEOUT_MS. */
export const stopApplication = async (
  app: NestExpressApplication,
): Promise<void> => {
  const httpServer = app.getHttpServer();
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  // A keep-alive connection that becomes idle after close() would hold the server open.
  const drainTimer = setInterval(
    () =>
      Date.now() < deadline
        ? httpServer.closeIdleConnections()
        : httpServer.closeAllConnections(),
    DRAIN_POLL_INTERVAL_MS,
  );
  await app.close().finally(() => clearInterval(drainTimer));
};
