/* eslint-env jest */
const fs = require('node:fs');

const assertAbsent = path => {
  if (fs.existsSync(path)) {
    throw Object.assign(new Error(`${path} already exists`), {code: 'EEXIST'});
  }
};

/**
 * Implements react-native-blob-util's file API on Node's. Where the platforms
 * differ, it behaves like the stricter one.
 */
exports.createFakeBlobUtil = () => ({
  fs: {
    dirs: {},
    df: jest.fn(async () => ({free: 10_000_000_000})),
    exists: async path => fs.existsSync(path),
    ls: async path => fs.readdirSync(path),
    mkdir: async path => {
      assertAbsent(path);
      fs.mkdirSync(path, {recursive: true});
    },
    mv: async (sourcePath, destinationPath) => {
      assertAbsent(destinationPath);
      fs.renameSync(sourcePath, destinationPath);
    },
    stat: async path => fs.statSync(path),
    unlink: async path => fs.rmSync(path, {recursive: true}),
    writeFile: jest.fn(async (path, text) => fs.writeFileSync(path, text)),
  },
  config: jest.fn(),
  fetch: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
});
