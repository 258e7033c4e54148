import {PassThrough, Readable} from 'node:stream';
import {waitUntil} from '../../../dev/server/waitUntil';
import {writeZip} from './writeZip';

/** Returns unlimited entries of unlimited size, and the contents that have been opened. */
const createEndlessEntries = () => {
  const contents: Readable[] = [];
  async function* generateEntries() {
    while (true) {
      const content = new Readable({
        read() {
          this.push(Buffer.alloc(65536));
        },
      });
      contents.push(content);
      yield {name: `${contents.length}.jpg`, content};
    }
  }
  return {entries: generateEntries(), contents};
};

const startStalledArchive = async () => {
  const {entries, contents} = createEndlessEntries();
  const destination = new PassThrough();
  const result = writeZip(entries, destination);
  await waitUntil(async () => destination.writableNeedDrain);
  return {contents, destination, result};
};

test('a closed destination closes the open entry and opens no other', async () => {
  const {contents, destination, result} = await startStalledArchive();

  destination.destroy();

  await expect(result).rejects.toThrow('Premature close');
  expect(contents.map(content => content.destroyed)).toEqual([true]);
});

test('an entry that fails destroys the destination instead of ending it', async () => {
  const {contents, destination, result} = await startStalledArchive();

  contents[0].destroy(new Error('Read failed'));

  await expect(result).rejects.toThrow('Read failed');
  expect([destination.destroyed, destination.writableEnded]).toEqual([
    true,
    false,
  ]);
});
