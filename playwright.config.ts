import {defineConfig} from '@playwright/test';
import which from 'which';
import {
  API_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  TIMEZONE,
} from './test/e2e/support/constants';
import {createTestServerOptions} from './test/e2e/support/testServer';

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(command => which.sync(command, {nothrow: true}))
      .find(Boolean);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set.');
  }
  return chromiumPath;
}

export default defineConfig({
  outputDir: `build/test-results-${PREVIEW_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIMEZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // These flags restrict Chromium's traffic to the loopback interface.
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
    {
      name: 'benchmark',
      testDir: 'test/benchmark',
      repeatEach: 5,
      workers: 1,
      timeout: 300_000,
    },
  ],
  webServer: [
    {name: 'api', timeout: 180_000, ...createTestServerOptions(API_PORT)},
    {
      name: 'preview',
      timeout: 180_000,
      command: 'npx vite build --logLevel error && npx vite preview',
      cwd: 'dev/preview',
      env: {API_PORT, PREVIEW_PORT},
      url: PREVIEW_URL,
    },
  ],
});
