import {writeFileSync} from 'node:fs';
import {createTemporaryDirectory} from '../../dev/samples/temporaryDirectory';
import {createMeasurerPool} from './measurerPool';

const CRASHING_WORKER = `
  exports.preloadModels = () => {};
  exports.measure = ({filePath}) => new Promise(resolve => setImmediate(() => {
    if (filePath === 'exit') process.exit(1);
    if (filePath === 'throw') throw new Error('uncaught');
    resolve({status: 'measured'});
  }));`;

const directory = createTemporaryDirectory();
afterAll(directory.remove);

test.each([
  ['exit', 'exited with code: 1'],
  ['throw', 'uncaught'],
])(
  'a worker that crashes by %s fails its own job and not the next in the queue',
  async (crash, expectedMessage) => {
    const workerPath = directory.getPath('worker.js');
    writeFileSync(workerPath, CRASHING_WORKER);
    const measurer = createMeasurerPool({
      workerCount: 1,
      threadCount: 1,
      workerPath,
    });

    const [crashed, next] = await Promise.allSettled(
      [crash, 'photo.jpg'].map(filePath =>
        measurer.measure({filePath, markerModel: 'bar', markerSizeMm: 250}),
      ),
    );
    await measurer.close();

    expect(crashed).toHaveProperty(
      'reason.message',
      expect.stringContaining(expectedMessage),
    );
    expect(next).toHaveProperty('value.status', 'measured');
  },
);
