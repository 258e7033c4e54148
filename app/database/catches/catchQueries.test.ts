import type {Database} from '@nozbe/watermelondb';
import {firstValueFrom, shareReplay, skip} from 'rxjs';
import {createMemoryDatabases} from '../../../dev/headless-phone/memoryDatabases';
import {createPhoneStorage} from '../../../dev/headless-phone/phoneStorage';
import {seedCatches} from '../../../dev/headless-phone/seedCatches';
import {openDatabase} from '../openDatabase';
import {speciesTable} from '../tables/species';
import {writeBatch} from '../writeBatch';
import type {CatchFilter} from './catchFilter';
import {
  fetchCatchSummaries,
  fetchJournalPage,
  observeJournalPage,
} from './catchQueries';
import {fetchStatistics} from './statistics';

let database: Database;

beforeEach(async () => {
  const {createDatabaseAdapter} = createMemoryDatabases(createPhoneStorage());
  database = await openDatabase(createDatabaseAdapter, 'test');
});

const listIds = async (filter: CatchFilter) =>
  (await fetchCatchSummaries(database, filter)).map(({id}) => id).sort();

describe('the Journal', () => {
  beforeEach(() =>
    seedCatches(database, [
      {id: 'may', capturedAt: '2026-05-01T12:00:00Z', lengthMm: 600},
      {id: 'july', capturedAt: '2026-07-01T12:00:00Z', speciesCode: 'bluegill'},
      {id: 'june', capturedAt: '2026-06-01T12:00:00Z', lengthMm: 600},
    ]),
  );

  test('lists the newest catches first and reports that there are more', async () => {
    expect(await fetchJournalPage(database, {}, 2)).toMatchObject({
      catches: [{id: 'july'}, {id: 'june'}],
      hasMore: true,
    });
  });

  test('has no more after an exactly full last page', async () => {
    expect((await fetchJournalPage(database, {}, 3)).hasMore).toBe(false);
  });

  test('marks the longest catch of each species, and the earlier of a tie', async () => {
    await seedCatches(database, [
      {capturedAt: '2026-04-01T12:00:00Z', lengthMm: 599},
    ]);
    const page = await fetchJournalPage(database, {}, 10);
    expect([...page.personalBestIds].sort()).toEqual(['july', 'may']);
  });

  test('takes personal bests from the whole journal, whatever the filter', async () => {
    await seedCatches(database, [
      {
        capturedAt: '2026-08-01T12:00:00Z',
        speciesCode: 'bluegill',
        lengthMm: 401,
      },
    ]);
    const filter = {fromDay: '2026-06-01', toDay: '2026-07-31'};
    const page = await fetchJournalPage(database, filter, 10);
    expect([...page.personalBestIds]).toEqual([]);
  });

  test('turns a pending catch into a measured one while it is open', async () => {
    await seedCatches(database, [
      {id: 'june', status: 'pending', lengthMm: null},
    ]);
    const pages = observeJournalPage(database, {}, 10).pipe(shareReplay(1));
    await firstValueFrom(pages);
    const nextPage = firstValueFrom(pages.pipe(skip(1)));

    await seedCatches(database, [
      {id: 'june', status: 'measured', lengthMm: 321},
    ]);

    expect((await nextPage).catches[1]).toMatchObject({
      id: 'june',
      syncState: 'synced',
      lengthMm: 321,
    });
  });

  test('keeps the identity of a row that has not changed', async () => {
    const [rowBefore] = await fetchCatchSummaries(database);

    await seedCatches(database, [{id: 'june', lengthMm: 321}]);

    expect((await fetchCatchSummaries(database))[0]).toBe(rowBefore);
  });
});

test.each<[CatchFilter, string[]]>([
  [{speciesCodes: ['bluegill', 'walleye']}, ['bluegill']],
  [{tripId: 'trip'}, ['on-trip']],
  [{hasLocation: true}, ['equator']],
  [{isMeasured: true}, ['bluegill', 'equator', 'on-trip']],
  [{catchIds: ['pending']}, ['pending']],
  [
    {speciesCodes: [], searchText: ' ', fromDay: null},
    ['bluegill', 'equator', 'on-trip', 'pending'],
  ],
])('the filter %j selects %j', async (filter, expectedIds) => {
  await seedCatches(database, [
    {id: 'bluegill', speciesCode: 'bluegill'},
    {id: 'on-trip', tripId: 'trip'},
    {id: 'equator', lat: 0, lon: 33},
    {id: 'pending', status: 'pending', speciesCode: null},
  ]);
  expect(await listIds(filter)).toEqual(expectedIds);
});

test('a summary has the aspect ratio of the measured picture', async () => {
  const overlayGeometry: any = {width: 1536, height: 2048};
  await seedCatches(database, [{overlayGeometry}]);
  expect(await fetchCatchSummaries(database)).toMatchObject([
    {pictureAspectRatio: 0.75},
  ]);
});

test('a date filter uses the day at the place of capture', async () => {
  const capturedAt = '2026-06-02T03:00:00Z';
  await seedCatches(database, [
    {id: 'minnesota', capturedAt, utcOffsetMinutes: -300},
    {id: 'japan', capturedAt, utcOffsetMinutes: 540},
  ]);
  expect(await listIds({fromDay: '2026-06-01', toDay: '2026-06-01'})).toEqual([
    'minnesota',
  ]);
});

test.each([
  ['  BRIDGE old ', ['bridge']],
  ['senuelo', ['lure']],
  ['щука', ['lure']],
  ["ann's", ['bridge']],
  ['100%', ['bridge']],
  ['%', ['bridge']],
  ['.*', []],
  ['bridge lure', []],
])('a search for "%s" finds %j', async (searchText, expectedIds) => {
  await seedCatches(database, [
    {id: 'bridge', notes: 'Ann’s old Bridge, 100% sun'},
    {id: 'lure', notes: 'Señuelo (lure)\nЩука'},
  ]);
  expect(await listIds({searchText})).toEqual(expectedIds);
});

describe('statistics', () => {
  test('give each species its count, best catch and percent of record', async () => {
    const bass: any = {code: 'largemouth-bass', recordLengthMm: 1000};
    await writeBatch(database, batch => speciesTable.put(batch, [bass]));
    await seedCatches(database, [
      {lengthMm: 300},
      {id: 'best', lengthMm: 500},
      {speciesCode: 'no-record', lengthMm: 200},
      {speciesCode: null, lengthMm: 900},
      {status: 'failed', speciesCode: null, lengthMm: null},
    ]);

    expect(await fetchStatistics(database)).toMatchObject({
      catchCount: 4,
      speciesBests: [
        {
          speciesCode: 'largemouth-bass',
          catchCount: 2,
          bestCatch: {id: 'best'},
          percentOfRecord: 50,
        },
        {speciesCode: 'no-record', catchCount: 1, percentOfRecord: null},
      ],
    });
  });

  test('count by the month and hour at the place of capture', async () => {
    await seedCatches(database, [
      {capturedAt: '2026-01-01T03:00:00Z', utcOffsetMinutes: -300},
    ]);

    const {countsByMonth, countsByHour} = await fetchStatistics(database);

    expect([countsByMonth.indexOf(1), countsByHour.indexOf(1)]).toEqual([
      11, 22,
    ]);
  });
});
