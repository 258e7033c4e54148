import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {createTemporaryDirectory} from '../../dev/samples/temporaryDirectory';
import {waitUntil} from '../../dev/server/waitUntil';
import {type Measurer, MeasuringCrashError} from './measurer';
import {createMeasurerPool, type MeasurerPoolOptions} from './measurerPool';

const POOL_OPTIONS = {
  workerCount: 1,
  threadCount: 1,
  workerPath: require.resolve('../../dev/server/faultyWorker'),
};

const directory = createTemporaryDirectory();
afterAll(directory.remove);

const isRunning = (pid: number): boolean => {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
};

describe('a pool', () => {
  let measurer: Measurer;

  afterEach(() => measurer.close());

  const startPool = (options?: Partial<MeasurerPoolOptions>) => {
    measurer = createMeasurerPool({...POOL_OPTIONS, ...options});
  };

  const runJob = (fault: string) =>
    measurer.measure({filePath: fault, markerModel: 'bar', markerSizeMm: 250});

  const getWorkerPid = async (): Promise<number> =>
    Reflect.get(await runJob('none'), 'workerPid');

  const killIdleWorker = async () => {
    const pid = await getWorkerPid();
    process.kill(pid, 'SIGKILL');
    await waitUntil(() => !isRunning(pid));
  };

  test.each(['SIGSEGV', 'SIGABRT', 'SIGKILL', 'exception'])(
    'fails the job that crashes by %s and not the next in the queue',
    async fault => {
      startPool();

      const [crashed, next] = await Promise.allSettled([
        runJob(fault),
        runJob('none'),
      ]);

      expect(crashed).toMatchObject({
        reason: {
          name: 'MeasuringCrashError',
          message: expect.stringContaining(fault),
        },
      });
      expect(next.status).toBe('fulfilled');
    },
  );

  test('kills and replaces a hung worker at the timeout', async () => {
    startPool({jobTimeoutMs: 8000});
    const hungPid = await getWorkerPid();

    await expect(runJob('hang')).rejects.toBeInstanceOf(MeasuringCrashError);

    expect(await getWorkerPid()).not.toBe(hungPid);
    expect(isRunning(hungPid)).toBe(false);
  });

  test.each(['missingProgram', 'missingFfmpegOption'])(
    'does not report %s as a crash on the file',
    async fault => {
      startPool();

      await expect(runJob(fault)).rejects.not.toBeInstanceOf(
        MeasuringCrashError,
      );
    },
  );

  test('does not report a worker that cannot start as a crash on the file', async () => {
    const workerPath = directory.getPath('worker.js');
    writeFileSync(workerPath, 'process.exit(1)');
    startPool({workerPath});

    await expect(runJob('none')).rejects.not.toBeInstanceOf(
      MeasuringCrashError,
    );
  });

  test('replaces a worker that died while idle, at the cost of one retry', async () => {
    startPool();
    await killIdleWorker();

    await expect(runJob('none')).rejects.not.toBeInstanceOf(
      MeasuringCrashError,
    );
    await expect(runJob('none')).resolves.toHaveProperty('workerPid');
  });

  test('closes after a worker died while idle', async () => {
    startPool();
    await killIdleWorker();

    await expect(measurer.close()).resolves.toBeUndefined();
  });

  test('leaves no worker running after close', async () => {
    startPool();
    const pid = await getWorkerPid();

    await measurer.close();

    expect(isRunning(pid)).toBe(false);
  });
});

describe('a process with a pool', () => {
  /** Workers inherit stdout, so 'close' fires only after all of them have exited too. */
  const runParentProcess = async (script: string) => {
    const parent = spawn(
      process.execPath,
      [
        '--require=@swc-node/register',
        '--eval',
        `const {createMeasurerPool} = require(${JSON.stringify(require.resolve('./measurerPool'))});
         const measurer = createMeasurerPool(${JSON.stringify(POOL_OPTIONS)});
         (async () => {${script}})();`,
      ],
      {detached: true, stdio: ['ignore', 'pipe', 'inherit']},
    );
    const [exitCode, signal] = await once(parent, 'close');
    return {exitCode, signal};
  };

  test('leaves no hung worker running after SIGKILL', async () => {
    const {signal} = await runParentProcess(
      `await measurer.measure({filePath: 'killParentAndHang'});`,
    );

    expect(signal).toBe('SIGKILL');
  });

  test('can still measure after SIGINT to its process group', async () => {
    const {exitCode} = await runParentProcess(
      `process.on('SIGINT', () => {});
       process.kill(-process.pid, 'SIGINT');
       await measurer.measure({filePath: 'none'});
       await measurer.close();`,
    );

    expect(exitCode).toBe(0);
  });
});
