import type {NestExpressApplication} from '@nestjs/platform-express';
import type {RequestHandler} from 'express';
import helmet from 'helmet';
import type {Settings} from '../settings/settings';
import {NotFoundApiException} from './api.exception';
import {serveOpenApi} from './openApi';

export const MAX_JSON_BYTES = 2_000_000;

const IDLE_TIMEOUT_MS = 60_000;
// Longer than the 60 s of common proxies, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
// Node's default of five minutes would cut off a video that is progressing on a weak signal.
const REQUEST_TIMEOUT_MS = 3 * 60 * 60 * 1000;

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

const allowOnlyHealthChecks: RequestHandler = (request, _response, next) =>
  next(
    request.path.startsWith('/health/')
      ? undefined
      : new NotFoundApiException(),
  );

export const configureHttp = (
  app: NestExpressApplication,
  settings: Settings,
): void => {
  app.set('trust proxy', settings.TRUSTED_PROXIES ?? false);
  app.disable('etag');
  // A signed URL is its own permission, whichever origin embeds it.
  app.use(helmet({crossOriginResourcePolicy: {policy: 'cross-origin'}}));
  app.use(disableCaching);
  if (settings.ROLE === 'worker') {
    app.use(allowOnlyHealthChecks);
  }
  app.useBodyParser('json', {limit: MAX_JSON_BYTES});
  serveOpenApi(app);

  const httpServer = app.getHttpServer();
  httpServer.timeout = IDLE_TIMEOUT_MS;
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
};
