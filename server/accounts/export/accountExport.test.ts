import {downloadExport} from '../../../dev/accounts/readExport';
import {createTestContest} from '../../../dev/contests/testContest';
import {publishPost} from '../../../dev/posts/testPosts';
import {copyCatch} from '../../../dev/server/copyCatch';
import {type DevServer, startDevServer} from '../../../dev/server/devServer';
import {signInAngler, type TestAngler} from '../../../dev/server/testAngler';
import {MediaStore} from '../../media/mediaStore';
import {AccountExportService, CATCH_PAGE_SIZE} from './accountExport.service';

let server: DevServer;
let angler: TestAngler;

beforeAll(async () => {
  server = await startDevServer({environment: {LOG_LEVEL: 'silent'}});
});

beforeEach(async () => {
  angler = await signInAngler(server, {displayName: 'Ann'});
});

afterAll(() => server.stop());

test('catches that share a capture time each appear once across pages', async () => {
  const {id, capturedAt} = await angler.uploadCatch();
  const copyCount = 2 * CATCH_PAGE_SIZE;
  await copyCatch(server.dataSource.manager, id, copyCount, () => ({
    capturedAt: new Date(capturedAt),
  }));

  const {catchRows} = await downloadExport(angler);

  expect(catchRows).toHaveLength(copyCount + 1);
  expect(new Set(catchRows.map(row => row.id)).size).toBe(copyCount + 1);
});

test('a failed catch has a row that names no file', async () => {
  await angler.uploadCatch({result: {failReason: 'marker_not_found'}});

  const {catchRows} = await downloadExport(angler);

  expect(catchRows).toMatchObject([
    {
      fail_reason: 'marker_not_found',
      length_mm: '',
      original_file: '',
      measured_file: '',
    },
  ]);
});

test('account.json has the angler’s posts and contest entries, and no one else’s', async () => {
  const otherAngler = await signInAngler(server, {displayName: 'Bob'});
  const contest = await createTestContest(otherAngler, [angler], {
    name: 'Open',
  });
  await publishPost(otherAngler, {
    catchIds: [(await contest.addEntry(otherAngler)).catchId],
  });
  const {catchId} = await contest.addEntry(angler, {lengthMm: 500});
  await publishPost(angler, {caption: 'At last', catchIds: [catchId]});

  const {files} = await downloadExport(angler);

  expect(JSON.parse(String(files['account.json']))).toMatchObject({
    posts: [{caption: 'At last', catchIds: [catchId]}],
    contestEntries: [{contestName: 'Open', catchId, score: 500}],
  });
});

test('a media store failure fails the download instead of omitting a picture', async () => {
  await angler.uploadCatch();
  jest
    .spyOn(server.app.get(MediaStore), 'openReadStream')
    .mockRejectedValueOnce(new Error('Store unavailable'));

  await expect(angler.api.get('/account/export')).rejects.toThrow(
    /aborted|socket hang up/,
  );
});

test('a database failure fails the download instead of omitting rows', async () => {
  jest
    .spyOn(server.app.get<any>(AccountExportService), 'findCatchPage')
    .mockRejectedValueOnce(new Error('Database unavailable'));

  await expect(angler.api.get('/account/export')).rejects.toThrow(
    /aborted|socket hang up/,
  );
});
