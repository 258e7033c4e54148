import assert from 'node:assert/strict';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {describe, test} from 'node:test';
import {
  APP_DIRECTORY,
  createTemporaryDirectory,
  readAppFile,
  ROOT_DIRECTORY,
  runCommand,
} from './project';

const HERMES_COMPILER = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const getTopDirectory = (filePath: string) =>
  path.relative(ROOT_DIRECTORY, filePath).split(path.sep)[0];

describe('release bundles', {concurrency: true}, () => {
  for (const platform of ['android', 'ios']) {
    test(`Hermes compiles the ${platform} bundle`, async context => {
      const outputPath = path.join(createTemporaryDirectory(context), 'a.hbc');
      const bundlePath = path.join(APP_DIRECTORY, `dist/${platform}.bundle`);

      await runCommand(HERMES_COMPILER, [
        '-w',
        '-O',
        '-emit-binary',
        `-out=${outputPath}`,
        bundlePath,
      ]);

      assert.ok(statSync(outputPath).size > 0);
    });

    test(`the ${platform} bundle holds only app, core and packages`, () => {
      const {sources}: {sources: string[]} = JSON.parse(
        readAppFile(`dist/${platform}.bundle.map`),
      );

      const directories = sources.filter(path.isAbsolute).map(getTopDirectory);

      assert.deepEqual(
        new Set(directories),
        new Set(['app', 'core', 'node_modules']),
      );
    });
  }
});

test('the built server imports no workspace but core', () => {
  const distDirectory = path.join(ROOT_DIRECTORY, 'server/dist');
  const isForeignImport = (filePath: string, specifier: string) =>
    specifier.startsWith('.')
      ? !path.resolve(filePath, '..', specifier).startsWith(distDirectory)
      : /^@tailspan\/(?!core\/)/.test(specifier);
  const fileNames = readdirSync(distDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).filter(fileName => fileName.endsWith('.js'));

  const foreignImports = fileNames.flatMap(fileName => {
    const filePath = path.join(distDirectory, fileName);
    const source = readFileSync(filePath, 'utf8');
    return [...source.matchAll(/\b(?:require|import)\(["']([^"']+)/g)]
      .filter(([, specifier]) => isForeignImport(filePath, specifier))
      .map(([, specifier]) => `${fileName}: ${specifier}`);
  });

  assert.ok(fileNames.includes('main.js'));
  assert.deepEqual(foreignImports, []);
});
