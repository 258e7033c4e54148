import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {
  createTemporaryDirectory,
  readAppFile,
  ROOT_DIRECTORY,
  runCommand,
} from './project';

const hasPodspec = (packageName: string) =>
  readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName)).some(
    fileName => fileName.endsWith('.podspec'),
  );

test('autolinking finds each native dependency on both platforms', async () => {
  const {dependencies} = JSON.parse(readAppFile('package.json'));
  const nativePackages = Object.keys(dependencies).filter(hasPodspec);

  const config = JSON.parse(
    await runCommand('npx', ['react-native', 'config']),
  );

  assert.ok(nativePackages.includes('react-native-vision-camera'));
  for (const name of nativePackages.filter(each => each !== 'react-native')) {
    const platforms = config.dependencies[name]?.platforms;
    assert.ok(platforms?.android, `${name} is not linked on Android`);
    assert.ok(platforms?.ios, `${name} is not linked on iOS`);
  }
});

test('codegen runs with the date picker patch applied', async context => {
  const outputDirectory = createTemporaryDirectory(context);

  await runCommand('npx', [
    'react-native',
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);

  const providers = readFileSync(
    path.join(
      outputDirectory,
      'build/generated/ios/ReactCodegen/RCTModuleProviders.mm',
    ),
    'utf8',
  );
  assert.doesNotMatch(providers, /RNDatePicker/);
});
