import {createServer} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import cors from 'cors';
import express, {type RequestHandler} from 'express';
import {
  closeHttpServer,
  listenOnLoopback,
  LOOPBACK_HOST,
} from '../server/listen';
import {FakeApiError, sendError} from './fakeApiError';
import {FakeStore, type RegisterRoutes} from './fakeStore';
import {registerAccountRoutes} from './routes/accounts';
import {registerAuthRoutes} from './routes/auth';
import {registerCatchRoutes} from './routes/catches';
import {registerCatchUploadRoutes} from './routes/catchUploads';
import {registerContestRoutes} from './routes/contests';
import {registerPostRoutes} from './routes/posts';
import {registerProductRoutes} from './routes/products';
import {registerScienceRoutes} from './routes/science';
import {registerSyncRoutes} from './routes/sync';
import {registerTripRoutes} from './routes/trips';

const ROUTE_GROUPS: RegisterRoutes[] = [
  registerAuthRoutes,
  registerSyncRoutes,
  registerProductRoutes,
  registerCatchRoutes,
  registerCatchUploadRoutes,
  registerTripRoutes,
  registerContestRoutes,
  registerPostRoutes,
  registerAccountRoutes,
  registerScienceRoutes,
];

export interface FakeApi {
  url: string;
  store: FakeStore;
  close(): Promise<void>;
}

interface FakeApiOptions {
  /** 0, the default, takes a free port. */
  port?: number;
  /** Precedes `sign-in?token=…` in an emailed link. */
  appLinkPrefix?: string;
}

const applySwitches =
  ({switches}: FakeStore): RequestHandler =>
  async (request, _response, next) => {
    if (switches.latencyMs > 0) {
      await sleep(switches.latencyMs);
    }
    if (switches.isOffline) {
      request.socket.destroy();
      return;
    }
    const status = switches.failureStatus;
    if (status !== null) {
      const code = status < 500 ? 'invalid_request' : 'internal_error';
      throw new FakeApiError(status, code, `failureStatus is ${status}`);
    }
    next();
  };

export const startFakeApi = async ({
  port = 0,
  appLinkPrefix = 'tailspan://',
}: FakeApiOptions = {}): Promise<FakeApi> => {
  const store = new FakeStore(appLinkPrefix);
  const app = express();
  app.use(cors(), express.json({limit: '2mb'}));

  app.get('/fake/messages', (_, response) => response.json(store.messages));
  app.get('/fake/switches', (_, response) => response.json(store.switches));
  app.patch('/fake/switches', (request, response) => {
    store.setSwitches(request.body);
    response.json(store.switches);
  });

  const router = express.Router();
  ROUTE_GROUPS.forEach(registerRoutes => registerRoutes(router, store));
  app.use(applySwitches(store), router, () => {
    throw new FakeApiError(404, 'not_found');
  });
  app.use(sendError);

  const server = createServer(app);
  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server, port)}`,
    store,
    close: () => closeHttpServer(server),
  };
};
