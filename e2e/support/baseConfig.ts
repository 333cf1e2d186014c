import path from 'node:path';

import type {PlaywrightTestConfig} from '@playwright/test';

import {findChromium} from './findChromium';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

// Not the port of `npm run dev`, so that both can run.
const PORT = 8091;
export const PREVIEW_URL =
  process.env.PREVIEW_URL ?? `http://localhost:${PORT}`;

const previewServer = {
  command: `node dev/start.mjs --port ${PORT}`,
  cwd: REPOSITORY_ROOT,
  url: PREVIEW_URL,
  timeout: 300_000,
};

export const baseConfig: PlaywrightTestConfig = {
  testDir: path.join(REPOSITORY_ROOT, 'e2e'),
  outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
  globalSetup: require.resolve('./buildBundle'),
  webServer: process.env.PREVIEW_URL ? undefined : previewServer,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 420_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
};
