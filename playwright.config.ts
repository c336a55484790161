import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { addresses, isReusingDevServer, OUTPUT_DIRECTORY } from './e2e/support/environment';

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: addresses.appUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Recorded collections hold real image URLs, which tests must not request.
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP *.discogs.com ~NOTFOUND',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.spec.ts',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: isReusingDevServer
    ? undefined
    : {
        command: 'npx tsx e2e/support/startServers.ts',
        url: `${addresses.apiUrl}/health`,
        timeout: 600_000,
        stdout: process.env.E2E_SERVER_LOGS ? 'pipe' : 'ignore',
        gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      },
});
