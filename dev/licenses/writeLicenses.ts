// Writes the licence list that About shows. Run `npm run build` first: it reads the bundles' source maps.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import appPackage from '../../app/package.json';
import type {PackageLicense} from '../../app/views/licenses/packageLicense';
import corePackage from '../../core/package.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'app/assets/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^.*\/node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface PackageManifest {
  name: string;
  license: string | {type: string};
}

const readJson = <TContent>(...pathSegments: string[]): TContent =>
  JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));

const listBundledDirectories = (platform: string): string[] =>
  readJson<{sources: string[]}>(
    ROOT_DIRECTORY,
    `app/dist/${platform}.bundle.map`,
  ).sources.flatMap(
    source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );

/** Covers the packages that add only native code, and so are in no bundle. */
const listDependencyDirectories = (): string[] =>
  Object.keys({...appPackage.dependencies, ...corePackage.dependencies})
    .filter(name => name !== corePackage.name)
    .map(name => path.join(ROOT_DIRECTORY, 'node_modules', name));

/** Joins hard-wrapped lines, which would wrap twice on a phone. */
const unwrapParagraphs = (text: string): string =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

const readLicense = (directory: string): PackageLicense => {
  const {name, license} = readJson<PackageManifest>(directory, 'package.json');
  const texts = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  return {
    name,
    license: typeof license === 'string' ? license : license.type,
    text: unwrapParagraphs(texts.join('\n\n')),
  };
};

const directories = new Set([
  ...['android', 'ios'].flatMap(listBundledDirectories),
  ...listDependencyDirectories(),
]);
const licensesByName = new Map(
  [...directories].map(readLicense).map(entry => [entry.name, entry]),
);
const licenses = [...licensesByName.values()].sort((left, right) =>
  left.name.localeCompare(right.name, 'en'),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
console.log(`Wrote ${licenses.length} licences to ${OUTPUT_PATH}`);
