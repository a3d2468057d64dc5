import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const HOST = '127.0.0.1';
const serverAddress = `${HOST}:${process.env.PREVIEW_PORT ?? 4173}`;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Software WebGL occupies a whole core for each page, and slows every interaction.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://${serverAddress}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
  // No cross-origin isolation headers are needed: only expo-sqlite's synchronous API uses SharedArrayBuffer.
  webServer: {
    command: `npx esbuild --servedir=dist/preview --serve=${serverAddress} --log-level=warning`,
    url: `http://${serverAddress}`,
  },
});
