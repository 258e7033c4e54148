import childProcess from 'node:child_process';
import {once} from 'node:events';
import {getInputArguments, runFfmpegProgram} from './ffmpeg';

const ENDLESS_INPUT = ['-re', '-f', 'lavfi', '-i', 'nullsrc'];
const RAW_OUTPUT = ['-f', 'rawvideo', 'pipe:1'];

test('a file that is not a video is the file’s fault', async () => {
  await expect(
    runFfmpegProgram('ffmpeg', [
      ...getInputArguments(__filename),
      ...RAW_OUTPUT,
    ]),
  ).rejects.toHaveProperty('name', 'MediaError');
});

test.each([
  ['an option', ['-missing_option', '1']],
  ['a filter', ['-vf', 'missing_filter']],
])('%s that ffmpeg lacks is the server’s fault', async (_name, options) => {
  await expect(
    runFfmpegProgram('ffmpeg', [...ENDLESS_INPUT, ...options, ...RAW_OUTPUT]),
  ).rejects.toHaveProperty('name', 'FfmpegUnavailableError');
});

test('SIGTERM is the server’s fault', async () => {
  const execFile = jest.spyOn(childProcess, 'execFile');
  const output = runFfmpegProgram('ffmpeg', [...ENDLESS_INPUT, ...RAW_OUTPUT]);
  const child = execFile.mock.results[0].value;
  await once(child.stdout, 'data');

  child.kill('SIGTERM');

  await expect(output).rejects.toHaveProperty('name', 'FfmpegUnavailableError');
});
