import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {TestContext} from 'node:test';
import {promisify} from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');

export const readAppFile = (relativePath: string) =>
  readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');

/** Runs a command in app/ and resolves to its stdout. Rejects if it fails. */
export const runCommand = async (command: string, args: string[]) =>
  (await promisify(execFile)(command, args, {cwd: APP_DIRECTORY})).stdout;

export const createTemporaryDirectory = (context: TestContext) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tailspan-native-'));
  context.after(() => rmSync(directory, {recursive: true}));
  return directory;
};
