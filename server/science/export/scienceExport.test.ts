import {randomUUID} from 'node:crypto';
import {parse} from 'csv-parse/sync';
import {SelectQueryBuilder} from 'typeorm';
import {seedRecords} from '../../../dev/science/seedRecords';
import {
  createTestOrganization,
  issueKey,
  type TestOrganization,
} from '../../../dev/science/testOrganization';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {
  createApiClient,
  getSuccessBody,
  signInAngler,
} from '../../../dev/server/testAngler';
import {EXPORTS_PER_ORGANIZATION} from '../organizations/organizationKey.guard';
import {ScienceRecordEntity} from '../records/scienceRecord.entity';
import {DARWIN_CORE_COLUMNS} from './darwinCore';
import {EXPORT_PAGE_SIZE} from './recordPages';

let server: DevServer;
let organization: TestOrganization;

const requestExport = (key?: string, params = {}) =>
  createApiClient(server.url, key).get('/science-records', {params});

const exportRows = async (params = {}) =>
  parse(getSuccessBody(await requestExport(organization.key, params)), {
    columns: true,
    bom: true,
  });

const exportColumn = async (column: string, params = {}) =>
  (await exportRows(params)).map(row => row[column]).sort();

const insertRecords = (...overrides: Partial<ScienceRecordEntity>[]) =>
  server.dataSource.manager.insert(
    ScienceRecordEntity,
    overrides.map(fields => ({
      id: randomUUID(),
      speciesCode: 'northern-pike',
      lengthMm: 720,
      girthMm: 310,
      dateDay: '2026-06-14',
      gridCell: '45.0,-93.5',
      secretHash: randomUUID(),
      ...fields,
    })),
  );

const runCommand = (...commandArguments: string[]) =>
  server.runOperatorCommand('organizations', ...commandArguments);

beforeAll(async () => {
  server = await startDevServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  await server.dataSource.query(
    'DELETE FROM science_records; DELETE FROM science_organizations',
  );
  organization = await createTestOrganization(server);
});

afterEach(() => jest.restoreAllMocks());

describe('access', () => {
  test.each([undefined, 'wrong-key'])('the key %s is refused', async key => {
    expect((await requestExport(key)).data).toMatchObject({
      statusCode: 401,
      code: 'organization_key_invalid',
    });
  });

  test("an angler's session is not a key", async () => {
    const {sessionToken} = await signInAngler(server);

    expect((await requestExport(sessionToken)).status).toBe(401);
  });

  test('a key is not a session', async () => {
    const {status} = await createApiClient(server.url, organization.key).get(
      '/catches',
    );

    expect(status).toBe(401);
  });

  test("revoke-key ends that organization's access alone", async () => {
    const other = await createTestOrganization(server);

    await runCommand('revoke-key', ` ${organization.name.toUpperCase()} `);

    expect((await requestExport(organization.key)).status).toBe(401);
    expect((await requestExport(other.key)).status).toBe(200);
  });

  test('a new key replaces the old one', async () => {
    const newKey = await issueKey(server, organization.name);

    expect((await requestExport(organization.key)).status).toBe(401);
    expect((await requestExport(newKey)).status).toBe(200);
  });

  test('no key is issued to an organization that is not vetted', async () => {
    await expect(issueKey(server, 'Bait Shop')).rejects.toThrow(
      'No vetted organization has the name "Bait Shop"',
    );
  });

  test('a name cannot be vetted twice', async () => {
    await expect(
      runCommand(
        'vet',
        organization.name,
        '--contact=a@example.org',
        '--note=Again',
      ),
    ).rejects.toThrow('already vetted');
  });

  test('the database does not hold the key', async () => {
    const [row] = await server.dataSource.query(
      'SELECT * FROM science_organizations',
    );

    expect(JSON.stringify(row)).not.toContain(organization.key);
  });

  test('list shows the vetting and the status of the key', async () => {
    await runCommand('revoke-key', organization.name);

    expect(await runCommand('list')).toMatch(
      /<data@example.org>\n {2}Vetted .*: Growth study\n {2}Key revoked /,
    );
  });

  test('exports past the daily limit are refused', async () => {
    jest.replaceProperty(EXPORTS_PER_ORGANIZATION, 'maxCount', 1);
    await exportRows();

    expect((await requestExport(organization.key)).status).toBe(429);
  });
});

describe('content', () => {
  test('a record is exported under Darwin Core terms, without its hash', async () => {
    const id = randomUUID();
    await insertRecords({id});

    expect(await exportRows()).toEqual([
      {
        occurrenceID: `urn:uuid:${id}`,
        basisOfRecord: 'HumanObservation',
        scientificName: 'Esox lucius',
        vernacularName: expect.stringMatching(/^northern pike$/i),
        individualCount: '1',
        eventDate: '2026-06-14',
        decimalLatitude: '45.05',
        decimalLongitude: '-93.45',
        geodeticDatum: 'EPSG:4326',
        coordinateUncertaintyInMeters: '6843',
        footprintWKT:
          'POLYGON ((-93.5 45.0, -93.4 45.0, -93.4 45.1, -93.5 45.1, -93.5 45.0))',
        dataGeneralizations: expect.stringContaining('0.1 degree'),
        dynamicProperties:
          '{"totalLengthInCentimeters":72,"estimatedGirthInCentimeters":31}',
      },
    ]);
  });

  test('an export without records is a CSV header', async () => {
    const {data, headers} = await requestExport(organization.key);

    expect(headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(data.trim()).toBe(DARWIN_CORE_COLUMNS.join());
  });

  test('a species that is no longer in the table is exported under its code', async () => {
    await insertRecords({speciesCode: 'removed-fish'});

    expect(await exportRows()).toMatchObject([
      {scientificName: '', vernacularName: 'removed-fish'},
    ]);
  });

  test('records of several pages come once each, in id order and not in insertion order', async () => {
    await seedRecords(server.dataSource, 2 * EXPORT_PAGE_SIZE + 1);
    const rows = await server.dataSource.query(
      'SELECT id FROM science_records',
    );

    const exportedIds = (await exportRows()).map(row => row.occurrenceID);

    expect(exportedIds).toEqual(rows.map(({id}) => `urn:uuid:${id}`).sort());
  });

  test('a database failure after the first page aborts the response', async () => {
    await seedRecords(server.dataSource, EXPORT_PAGE_SIZE + 1);
    const {getRawMany} = SelectQueryBuilder.prototype;
    jest
      .spyOn(SelectQueryBuilder.prototype, 'getRawMany')
      .mockImplementationOnce(getRawMany)
      .mockRejectedValueOnce(new Error('Connection terminated'));

    await expect(requestExport(organization.key)).rejects.toThrow(/aborted/);
  });
});

describe('filters', () => {
  test('species takes codes and names in any case', async () => {
    await insertRecords(
      ...['northern-pike', 'bluegill', 'walleye', 'yellow-perch'].map(
        speciesCode => ({speciesCode}),
      ),
    );

    const names = await exportColumn('scientificName', {
      species: 'ESOX lucius, bluegill ,Yellow Perch',
    });

    expect(names).toEqual([
      'Esox lucius',
      'Lepomis macrochirus',
      'Perca flavescens',
    ]);
  });

  test('an unknown species is refused by name', async () => {
    const {data} = await requestExport(organization.key, {species: 'bluegil'});

    expect(data).toMatchObject({
      code: 'species_not_found',
      message: expect.stringContaining('bluegil'),
    });
  });

  test('from and to include their own days', async () => {
    await insertRecords(
      ...['2026-05-31', '2026-06-01', '2026-06-30', '2026-07-01'].map(
        dateDay => ({dateDay}),
      ),
    );

    expect(
      await exportColumn('eventDate', {from: '2026-06-01', to: '2026-06-30'}),
    ).toEqual(['2026-06-01', '2026-06-30']);
  });

  test('an area excludes cells that only touch its edges', async () => {
    await insertRecords(
      ...['0.3,-0.3', '0.2,-0.3', '0.4,-0.3', '0.3,-0.4', '0.3,-0.2'].map(
        gridCell => ({gridCell}),
      ),
    );

    const rows = await exportRows({
      south: 0.3,
      north: 0.4,
      west: -0.3,
      east: -0.2,
    });

    expect(rows).toMatchObject([
      {decimalLatitude: '0.35', decimalLongitude: '-0.25'},
    ]);
  });

  test('an area inside a cell selects the whole cell', async () => {
    await insertRecords({gridCell: '-33.9,151.2'});

    expect(
      await exportRows({
        south: -33.802,
        north: -33.801,
        west: 151.291,
        east: 151.292,
      }),
    ).toHaveLength(1);
  });

  test('an area can cross the antimeridian', async () => {
    await insertRecords(
      ...['-16.8,179.9', '-16.8,-180.0', '-16.8,0.0', '40.0,-180.0'].map(
        gridCell => ({gridCell}),
      ),
    );

    const longitudes = await exportColumn('decimalLongitude', {
      south: -20,
      north: -15,
      west: 177,
      east: -178,
    });

    expect(longitudes).toEqual(['-179.95', '179.95']);
  });

  test.each([
    [{from: '2026-02-30'}, {from: 'invalid_day'}],
    [{to: '14/06/2026'}, {to: 'invalid_day'}],
    [{from: '2026-06-02', to: '2026-06-01'}, {to: 'end_before_start'}],
    [{south: 44, north: 46}, {input: 'incomplete_area'}],
    [
      {south: 46, north: 44, west: 0, east: 1},
      {north: 'north_not_above_south'},
    ],
    [{south: 44, north: 46, west: 0, east: 181}, {east: 'out_of_range'}],
  ])('%j is refused', async (params, fieldErrors) => {
    expect(
      (await requestExport(organization.key, params)).data.fieldErrors,
    ).toEqual(fieldErrors);
  });
});
