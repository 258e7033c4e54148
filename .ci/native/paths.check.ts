import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {APP_DIRECTORY, readAppFile} from './project';

const QUOTED_RELATIVE_PATH = /["'](\.\.\/[^"']+)["']/g;
const XCODE_FILE_PATH = /\bpath = ((?:\.\.\/|Tailspan\/|Settings\.)[^;]+);/g;

const BUILD_FILES = [
  ['android', 'settings.gradle', QUOTED_RELATIVE_PATH],
  ['android/app', 'build.gradle', QUOTED_RELATIVE_PATH],
  ['ios', 'Podfile', QUOTED_RELATIVE_PATH],
  ['ios', 'Tailspan.xcodeproj/project.pbxproj', XCODE_FILE_PATH],
] as const;

for (const [directory, fileName, pathPattern] of BUILD_FILES) {
  test(`each path in ${directory}/${fileName} exists`, () => {
    const source = readAppFile(path.join(directory, fileName));
    const paths = [...source.matchAll(pathPattern)].map(match => match[1]);

    const missingPaths = paths.filter(
      relativePath =>
        !existsSync(path.join(APP_DIRECTORY, directory, relativePath)),
    );

    assert.notEqual(paths.length, 0);
    assert.deepEqual(missingPaths, []);
  });
}
