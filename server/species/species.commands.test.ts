import {randomUUID} from 'node:crypto';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {signInAngler} from '../../dev/server/testAngler';

let server: DevServer;
let angler, directory, filePath, tableBefore;

const getTable = async () => (await angler.api.get('/species')).data;

const editFile = async (editText: (text: string) => string) =>
  writeFile(filePath, editText(await readFile(filePath, 'utf8')));

const replaceTable = (...flags: string[]) =>
  server.runOperatorCommand('species', 'replace', filePath, ...flags);

beforeAll(async () => {
  server = await startDevServer();
  angler = await signInAngler(server);
  directory = await mkdtemp(path.join(tmpdir(), 'species-'));
});

beforeEach(async () => {
  filePath = path.join(directory, `${randomUUID()}.csv`);
  await server.runOperatorCommand('species', 'export', filePath);
  tableBefore = await getTable();
});

afterAll(async () => {
  await server.stop();
  await rm(directory, {recursive: true});
});

test('an edited export reaches phones under a new version', async () => {
  await editFile(text => `${text},Arapaima,Arapaima gigas,4500,Club,,,,`);

  await replaceTable();

  const {version, species} = await getTable();
  expect(version).not.toBe(tableBefore.version);
  expect(species).toEqual(
    expect.arrayContaining([
      ...tableBefore.species,
      expect.objectContaining({code: 'arapaima', recordLengthMm: 4500}),
    ]),
  );
});

test('an unedited export changes nothing', async () => {
  await replaceTable();

  expect(await getTable()).toEqual(tableBefore);
});

test('a dry run lists the changes and applies none', async () => {
  await editFile(text => text.replace(',1549,', ',1600,'));

  expect(await replaceTable('--dry-run')).toContain(
    'Change albacore: record_length_mm from 1549 to 1600',
  );
  expect(await getTable()).toEqual(tableBefore);
});

test('one faulty row keeps the valid edits out too', async () => {
  await editFile(text =>
    text.replace(',1549,', ',1600,').replace(',3050,', ',long,'),
  );

  await expect(replaceTable()).rejects.toThrow('Row 3: record_length_mm');
  expect(await getTable()).toEqual(tableBefore);
});

test('a failed insert leaves the old table', async () => {
  await server.dataSource.query(
    "ALTER TABLE species ADD CHECK (common_name <> 'Refused')",
  );
  await editFile(text => text.replace('Albacore', 'Refused'));

  await expect(replaceTable()).rejects.toThrow('violates check constraint');
  expect(await getTable()).toEqual(tableBefore);
});

test('a file in another encoding is refused', async () => {
  await writeFile(filePath, await readFile(filePath, 'utf8'), 'latin1');

  await expect(replaceTable()).rejects.toThrow('save it as "CSV UTF-8"');
});

test('an export does not overwrite a file', async () => {
  await expect(
    server.runOperatorCommand('species', 'export', filePath),
  ).rejects.toThrow('EEXIST');
});

describe('a file that lacks a species', () => {
  beforeEach(() => editFile(text => text.replace(/^zander,.*/m, '')));

  test('is refused by default', async () => {
    await expect(replaceTable()).rejects.toThrow('lacks 1 species: zander');
  });

  test('removes it with --allow-removals', async () => {
    await replaceTable('--allow-removals');

    expect((await getTable()).species).toEqual(
      tableBefore.species.filter(({code}) => code !== 'zander'),
    );
  });
});
