import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {register} from '@swc-node/register/register';
import {getLaunchOptions} from './support/chromium';

// Nest needs decorator metadata, which Playwright's compiler does not emit, so
// swc compiles everything outside this directory. With inline source maps, swc
// leaves Playwright's mapping of stack traces in place.
process.env.SWC_NODE_SOURCE_MAP_MODE = 'inline';
register({}, {matcher: (filePath: string) => !filePath.startsWith(__dirname)});

export default defineConfig({
  testDir: 'journeys',
  build: {
    external: ['core', 'app', 'server', 'dev'].map(name =>
      path.join(__dirname, '..', name, '**'),
    ),
  },
  globalSetup: './support/globalSetup.ts',
  timeout: 120_000,
  expect: {timeout: 20_000},
  // Each worker runs a server, a database and a browser.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
