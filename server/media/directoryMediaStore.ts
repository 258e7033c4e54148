import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {getErrorCode} from '../logging/getErrorCode';
import {createPrivateDirectory} from './createPrivateDirectory';
import {
  type ByteRange,
  getMediaPath,
  type MediaKey,
  MediaStore,
} from './mediaStore';

const flushToDisk = async (filePath: string): Promise<void> => {
  const file = await fs.open(filePath);
  await file.sync().finally(() => file.close());
};

export class DirectoryMediaStore extends MediaStore {
  constructor(private readonly rootDirectory: string) {
    super();
  }

  writeFile(key: MediaKey, sourcePath: string): Promise<void> {
    return this.writeAtomically(key, partialPath =>
      fs.copyFile(sourcePath, partialPath),
    );
  }

  writeBytes(key: MediaKey, bytes: Uint8Array): Promise<void> {
    return this.writeAtomically(key, partialPath =>
      fs.writeFile(partialPath, bytes),
    );
  }

  async getByteCount(key: MediaKey): Promise<number | null> {
    try {
      return (await fs.stat(this.resolvePath(key))).size;
    } catch (error) {
      if (getErrorCode(error) === 'ENOENT') {
        return null;
      }
      throw error;
    }
  }

  async openReadStream(key: MediaKey, range?: ByteRange): Promise<Readable> {
    const file = await fs.open(this.resolvePath(key));
    return file.createReadStream(range);
  }

  removeMedia(mediaId: string): Promise<void> {
    const originalPath = this.resolvePath({mediaId, variant: 'original'});
    return fs.rm(path.dirname(originalPath), {recursive: true, force: true});
  }

  checkAccess(): Promise<void> {
    return fs.access(this.rootDirectory, fs.constants.W_OK);
  }

  private resolvePath(key: MediaKey): string {
    return path.join(this.rootDirectory, getMediaPath(key));
  }

  private async writeAtomically(
    key: MediaKey,
    writeContent: (partialPath: string) => Promise<void>,
  ): Promise<void> {
    const filePath = this.resolvePath(key);
    const partialPath = `${filePath}.${randomUUID()}.partial`;
    await createPrivateDirectory(path.dirname(filePath));
    try {
      await writeContent(partialPath);
      await flushToDisk(partialPath);
      await fs.rename(partialPath, filePath);
    } catch (error) {
      await fs.rm(partialPath, {force: true});
      throw error;
    }
    await flushToDisk(path.dirname(filePath));
  }
}
