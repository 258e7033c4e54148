const {availableParallelism} = require('node:os');

const NATIVE_ADAPTER_DIRECTORY = '<rootDir>/app/device/native/';

module.exports = {
  // Each test server opens up to 14 connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
  projects: [
    '<rootDir>/app',
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/dev/jest/nodeEnvironment.js',
      // Global lookups are slow in Jest's sandbox, and pixel loops make millions.
      sandboxInjectedGlobals: ['Math'],
      setupFiles: ['<rootDir>/dev/jest/seedPropertyTests.js'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', NATIVE_ADAPTER_DIRECTORY],
      modulePathIgnorePatterns: ['<rootDir>/(core|server)/dist/'],
      transform: {
        '\\.ts$': [
          '@swc/jest',
          {
            jsc: {
              target: 'es2022',
              parser: {syntax: 'typescript', decorators: true},
              transform: {
                legacyDecorator: true,
                decoratorMetadata: true,
                useDefineForClassFields: false,
              },
            },
          },
        ],
      },
    },
  ],
};
