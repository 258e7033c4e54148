import {randomUUID} from 'node:crypto';
import {type DevServer, startDevServer} from '../dev/server/devServer';
import {waitForJobs} from '../dev/server/inspection';
import {listExampleRequests} from '../dev/server/routes/exampleRequests';
import {listRoutes, type Route} from '../dev/server/routes/listRoutes';
import {listMalformedRequests} from '../dev/server/routes/malformedRequests';
import {
  populateAccount,
  type PopulatedAccount,
} from '../dev/server/routes/populateAccount';
import {sendRouteRequest} from '../dev/server/routes/sendRouteRequest';
import {createApiClient, signInAngler} from '../dev/server/testAngler';
import {RateLimiterService} from './rate-limits/rateLimiter.service';

jest.setTimeout(300_000);

const OWNER_VALUES = {text: 'Secret cove', lat: 44.97531, lon: -93.23469};
const OTHER_VALUES = {text: 'Other text', lat: 10.5, lon: 20.5};

let server: DevServer;
let routes: Route[];
let owner: PopulatedAccount;

const signInNamedAngler = () => signInAngler(server, {displayName: 'Angler'});

beforeAll(async () => {
  server = await startDevServer();
  // A 429 would answer in place of the route under test.
  jest.spyOn(server.app.get(RateLimiterService), 'consume').mockResolvedValue();
  routes = await listRoutes(server.url);
  owner = await populateAccount(
    await signInNamedAngler(),
    routes,
    OWNER_VALUES,
  );
  await waitForJobs(server);
});

afterAll(() => server.stop());

const sendAll = async (api, route: Route, requests) => {
  const results = [];
  for (const request of requests) {
    const {status, data} = await sendRouteRequest(api, route, request);
    results.push({route, request, status, data});
  }
  return results;
};

const describeResults = results =>
  results.map(({route, request, status}) =>
    `${status} ${route.title} ${JSON.stringify(request)}`.replace(
      /(.)\1{40,}/g,
      '$1…',
    ),
  );

/** Everything that the owner can read, without the URL signatures that change each hour. */
const readOwnerView = async () => {
  const bodies: string[] = [];
  for (const [route, request] of owner.acceptedRequests) {
    if (route.method === 'GET') {
      const {data, headers} = await sendRouteRequest(
        owner.angler.api,
        route,
        request,
      );
      if (String(headers['content-type']).includes('json')) {
        bodies.push(data.replace(/\?expires=[^"]+|"expiresAt":"[^"]+"/g, ''));
      }
    }
  }
  return bodies;
};

const listOwnerSecrets = async () => {
  const [{media_id: mediaId}] = await server.dataSource.query(
    'SELECT media_id FROM catches WHERE user_id = $1',
    [owner.angler.id],
  );
  return [
    ...Object.values(OWNER_VALUES).map(String),
    owner.angler.email,
    mediaId,
  ];
};

const findLeaks = async results => {
  const secrets = await listOwnerSecrets();
  return describeResults(
    results.filter(({data}) => secrets.some(secret => data.includes(secret))),
  );
};

const findServerErrors = results =>
  describeResults(
    results.filter(
      ({status, data}) =>
        status === 500 || data.includes('service_unavailable'),
    ),
  );

describe('the generated requests', () => {
  test('cover every route that Express serves', () => {
    const servedTitles = server.app
      .getHttpAdapter()
      .getInstance()
      // Nest mounts middleware on a wildcard route.
      .router.stack.filter(({route}) => route && !route.path.includes('*'))
      .flatMap(({route}) =>
        Object.keys(route.methods).map(
          method =>
            `${method.toUpperCase()} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
        ),
      );
    expect(
      [...routes.map(route => route.title), 'GET /openapi.json'].sort(),
    ).toEqual(servedTitles.sort());
  });

  // If this fails for a new route, a field needs a value in getNamedExamples.
  test('create a record for every private route that reads one by id', () => {
    const unreachedRoutes = routes.filter(
      route =>
        route.method === 'GET' &&
        !route.isPublic &&
        route.pathParameterNames.length > 0 &&
        !owner.acceptedRequests.has(route),
    );
    expect(unreachedRoutes.map(route => route.title)).toEqual([]);
  });

  test('store secrets that their owner can read back', async () => {
    const view = (await readOwnerView()).join();
    expect(
      (await listOwnerSecrets()).filter(secret => !view.includes(secret)),
    ).toEqual([]);
  });
});

describe('a caller without a session', () => {
  const results = [];

  beforeAll(async () => {
    for (const route of routes) {
      const requests = listExampleRequests(route, owner.ids, OTHER_VALUES);
      results.push(
        ...(await sendAll(
          createApiClient(server.url),
          route,
          route.isPublic ? requests : [requests[0]],
        )),
      );
    }
  });

  test('gets 401 from every route that is not public', () => {
    expect(
      describeResults(
        results.filter(({route, status}) => !route.isPublic && status !== 401),
      ),
    ).toEqual([]);
  });

  test('reads nothing of an angler', async () => {
    expect(await findLeaks(results)).toEqual([]);
  });
});

describe('another angler who knows every id of the owner', () => {
  const results = [];
  let viewBefore: string[];

  beforeAll(async () => {
    viewBefore = await readOwnerView();
    const otherAccount = await populateAccount(
      await signInNamedAngler(),
      routes,
      OTHER_VALUES,
    );
    const ids = [...owner.ids, ...otherAccount.ids, randomUUID()];
    // Writes go first, so that the reads show whatever a write attached to the other account's records.
    for (const method of ['POST', 'PUT', 'PATCH', 'GET', 'DELETE']) {
      for (const route of routes.filter(
        candidate => candidate.method === method,
      )) {
        // A DELETE can end the session or the account.
        const {api} =
          method === 'DELETE' ? await signInNamedAngler() : otherAccount.angler;
        const requests = listExampleRequests(
          route,
          method === 'DELETE' ? owner.ids : ids,
          OTHER_VALUES,
        );
        results.push(...(await sendAll(api, route, requests)));
      }
    }
  });

  test('reads nothing of the owner', async () => {
    expect(await findLeaks(results)).toEqual([]);
  });

  test('changes nothing of the owner', async () => {
    expect(await readOwnerView()).toEqual(viewBefore);
  });

  test('causes no server error', () => {
    expect(findServerErrors(results)).toEqual([]);
  });
});

test('malformed, oversized and deeply nested input causes no server error', async () => {
  const {angler, acceptedRequests} = await populateAccount(
    await signInNamedAngler(),
    routes,
    OTHER_VALUES,
  );
  const results = [];
  for (const route of routes) {
    const request =
      acceptedRequests.get(route) ??
      listExampleRequests(route, [randomUUID()], OTHER_VALUES)[0];
    results.push(
      ...(await sendAll(
        angler.api,
        route,
        listMalformedRequests(route, request),
      )),
    );
  }
  expect(findServerErrors(results)).toEqual([]);
});
