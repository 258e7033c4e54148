import {randomUUID} from 'node:crypto';
import {MAX_JSON_BYTES} from '../../../server/http/configureHttp';
import type {Fields, RouteRequest} from './exampleRequests';
import type {Route} from './listRoutes';

const BAD_URL_VALUES = [
  '-1',
  '1.5',
  '1e999',
  '9'.repeat(30),
  "'%_\\",
  '\0',
  'x'.repeat(3000),
];

const BAD_JSON_VALUES: unknown[] = [
  ...BAD_URL_VALUES,
  undefined,
  null,
  true,
  '',
  -1,
  0.5,
  2 ** 31,
  1e308,
  [],
  [null],
  {},
  {toString: 1, length: 1},
  '0000-00-00T00:00:00Z',
];

const BAD_BODIES = [
  '',
  '{"a":',
  'null',
  '[]',
  '{"constructor":1,"__proto__":{"id":1}}',
  '['.repeat(100_000) + ']'.repeat(100_000),
  JSON.stringify({text: 'x'.repeat(MAX_JSON_BYTES)}),
];

/** Returns copies of the value, each with one field or first element, at any depth, replaced. */
const corruptValue = (value: unknown): unknown[] => {
  if (Array.isArray(value)) {
    return [...BAD_JSON_VALUES, ...corruptValue(value[0])].map(item => [item]);
  }
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([name, child]) =>
    [...BAD_JSON_VALUES, ...corruptValue(child)].map(badValue => ({
      ...value,
      [name]: badValue,
    })),
  );
};

/** A repeated id would be answered from the stored record, before the bad value is used. */
const corruptBody = (body: Fields): Fields[] =>
  (corruptValue(body) as Fields[]).map(copy =>
    body.id && copy.id === body.id ? {...copy, id: randomUUID()} : copy,
  );

/** Returns copies of a valid request, each with one part malformed, oversized or deeply nested. */
export const listMalformedRequests = (
  route: Route,
  request: RouteRequest,
): RouteRequest[] => {
  const badPaths = route.pathParameterNames.flatMap(name =>
    BAD_URL_VALUES.map(value => ({...request.path, [name]: value})),
  );
  const badQueries = Object.keys(route.querySchema.properties ?? {}).flatMap(
    name =>
      [...BAD_URL_VALUES, '', ['a', 'b']].map(value => ({
        ...request.query,
        [name]: value,
      })),
  );
  const badBodies = route.bodySchema
    ? [...BAD_BODIES, ...corruptBody(request.body as Fields)]
    : [];
  return [
    ...badPaths.map(path => ({...request, path})),
    ...badQueries.map(query => ({...request, query})),
    ...badBodies.map(body => ({...request, body})),
  ];
};
