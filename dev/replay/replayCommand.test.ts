import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {simulateTrack} from './simulateTrack';

const directory = mkdtempSync(path.join(tmpdir(), 'replay-'));
afterAll(() => rmSync(directory, {recursive: true}));

const runReplay = (lines: string[]) => {
  const filePath = path.join(directory, 'fixes.jsonl');
  writeFileSync(filePath, lines.join('\r\n') + '\r\n');
  return spawnSync(
    process.execPath,
    [
      '-r',
      '@swc-node/register',
      path.join(__dirname, 'replayCommand.ts'),
      filePath,
    ],
    {encoding: 'utf8'},
  );
};

const lines = simulateTrack({
  getPosition: northM => ({eastM: 0, northM, heightM: northM / 10}),
  durationSeconds: 200,
  errorM: 0,
}).map(fix => JSON.stringify(fix));

test('prints the totals as JSON', () => {
  expect(JSON.parse(runReplay(lines).stdout)).toEqual({
    distanceM: expect.closeTo(200, -1),
    elevationGainM: expect.closeTo(20, 0),
  });
});

test('names the line and field of a malformed fix', () => {
  expect(runReplay([lines[0], '{"t": 1, "lat": "north"}'])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'Line 2: "lat" must be a number\n',
  });
});
