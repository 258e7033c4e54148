import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export interface TemporaryDirectory {
  getPath: (fileName: string) => string;
  remove: () => void;
}

export const createTemporaryDirectory = (): TemporaryDirectory => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tailspan-media-'));
  return {
    getPath: fileName => path.join(directory, fileName),
    remove: () => rmSync(directory, {recursive: true}),
  };
};
