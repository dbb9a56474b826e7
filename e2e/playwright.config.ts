import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  PHONE_TIME_ZONE,
  PREVIEW_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './support/environment';
import { findChromium } from './support/findChromium';

const VITE_OPTIONS = `--config dev/vite.config.mts --outDir "${PREVIEW_DIRECTORY}" --logLevel error`;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Text recognition takes several seconds per image on a loaded 2-core machine.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    locale: 'en',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    timezoneId: PHONE_TIME_ZONE,
    viewport: { width: 900, height: 900 },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmark', testMatch: 'benchmark/*.benchmark.ts', workers: 1 },
  ],
  webServer: [
    {
      name: 'server',
      command: 'poetry -C server run python -m dev',
      cwd: '..',
      env: {
        PORT: String(API_PORT),
        // Lets a test sign out and sign in again with the same address.
        CODE_RESEND_COOLDOWN_SECONDS: '0',
      },
      url: `${API_URL}/dev/last-code`,
    },
    {
      name: 'preview',
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      cwd: '..',
      env: { API_URL, PREVIEW_PORT: String(PREVIEW_PORT) },
      url: PREVIEW_URL,
      timeout: 180_000,
    },
  ],
});
