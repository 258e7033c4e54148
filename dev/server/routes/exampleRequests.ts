import {randomInt, randomUUID} from 'node:crypto';
import {generateSerial} from '@tailspan/core/products/serial';
import type {JsonSchema, Route} from './listRoutes';

const HOUR_MS = 3_600_000;
const EXAMPLE_DIGEST = 'ab'.repeat(32);
const ID_NAME_PATTERN = /^id$|Ids?$/;

export type Fields = Record<string, unknown>;

export interface RouteRequest {
  path: Fields;
  query: Fields;
  /** A string is sent as it is. */
  body?: Fields | string;
}

/** What one angler writes into every text and coordinate field, so that a leak can be recognized. */
export interface PrivateValues {
  text: string;
  lat: number;
  lon: number;
}

/** Valid values for the fields whose rules a JSON schema does not show. Add new ones here. */
const getNamedExamples = ({lat, lon}: PrivateValues): Fields => ({
  lat,
  lon,
  email: `${randomUUID()}@example.com`,
  phone: `+1612555${randomInt(1000, 10_000)}`,
  serial: generateSerial('bar'),
  type: 'bar',
  visibility: 'private',
  speciesCode: 'largemouth-bass',
  speciesCodes: [],
  secretHash: EXAMPLE_DIGEST,
  previousSecretHash: EXAMPLE_DIGEST,
  secretHashes: [EXAMPLE_DIGEST],
  secrets: [EXAMPLE_DIGEST],
  route: ['_p~iF~ps|U'],
});

const createExample = (
  name: string,
  schema: JsonSchema,
  values: PrivateValues,
): unknown => {
  const namedExample = getNamedExamples(values)[name] ?? schema.enum?.[0];
  if (namedExample !== undefined) {
    return namedExample;
  }
  if (name.endsWith('At')) {
    const hours =
      Number(name.startsWith('end')) - Number(name.startsWith('start'));
    return new Date(Date.now() + hours * HOUR_MS).toISOString();
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return createExampleFields(schema, values);
    case 'array':
      return [createExample(name, schema.items ?? {}, values)];
    case 'boolean':
      return true;
    case 'string':
      return values.text;
    default:
      return Math.max(1, schema.minimum ?? 1);
  }
};

const createExampleFields = (
  {properties = {}}: JsonSchema,
  values: PrivateValues,
  names = Object.keys(properties),
): Fields =>
  Object.fromEntries(
    names.map(name => [name, createExample(name, properties[name], values)]),
  );

const assignEachId = (
  fields: Fields,
  names: string[],
  ids: string[],
): Fields[] =>
  names.length === 0
    ? [fields]
    : ids.map(id => ({
        ...fields,
        ...Object.fromEntries(
          names.map(name => [name, name.endsWith('s') ? [id] : id]),
        ),
      }));

/** Tries every pair of ids: one as `id`, and one in all the fields that refer to other records. */
const assignIds = (fields: Fields, ids: string[]): Fields[] => {
  const names = Object.keys(fields).filter(name => ID_NAME_PATTERN.test(name));
  return assignEachId(
    fields,
    names.filter(name => name === 'id'),
    ids,
  ).flatMap(copy =>
    assignEachId(
      copy,
      names.filter(name => name !== 'id'),
      ids,
    ),
  );
};

/** Returns well-formed requests that try every id in every id field of the path, query and body. */
export const listExampleRequests = (
  {pathParameterNames, querySchema, bodySchema}: Route,
  ids: string[],
  values: PrivateValues,
): RouteRequest[] => {
  const paths = assignIds(
    Object.fromEntries(pathParameterNames.map(name => [name, 0])),
    ids,
  );
  const queryNames = Object.keys(querySchema.properties ?? {}).filter(
    name => querySchema.required?.includes(name) || ID_NAME_PATTERN.test(name),
  );
  const queries = assignIds(
    createExampleFields(querySchema, values, queryNames),
    ids,
  );
  const bodies = bodySchema
    ? assignIds(createExampleFields(bodySchema, values), ids)
    : [undefined];
  return paths.flatMap(path =>
    queries.flatMap(query => bodies.map(body => ({path, query, body}))),
  );
};
