import {once} from 'node:events';
import {addAbortSignal, type Readable, type Writable} from 'node:stream';
import {finished, pipeline} from 'node:stream/promises';
import archiver, {type Archiver} from 'archiver';

export interface ZipEntry {
  name: string;
  content: Readable;
  modifiedAt?: Date;
}

/** Takes an entry only after the previous one is written, because archiver queues without a bound. */
const appendEntries = async (
  archive: Archiver,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> => {
  for await (const {name, content, modifiedAt} of entries) {
    archive.append(addAbortSignal(signal, content), {name, date: modifiedAt});
    // archiver does not forward an error of content, so it is awaited here.
    await Promise.all([finished(content), once(archive, 'entry', {signal})]);
  }
  await archive.finalize();
};

/** Streams a ZIP archive. A failure on either side destroys both, so a partial archive never looks complete. */
export const writeZip = async (
  entries: AsyncIterable<ZipEntry>,
  destination: Writable,
): Promise<void> => {
  // Pictures do not compress. Level 0 replaces the "store" method, which some readers reject for streamed entries.
  const archive = archiver('zip', {zlib: {level: 0}});
  const controller = new AbortController();
  const {signal} = controller;
  try {
    await Promise.all([
      pipeline(archive, destination, {signal}),
      appendEntries(archive, entries, signal),
    ]);
  } finally {
    controller.abort();
  }
};
