import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/find-chromium';

const PORT = 8091;
/** Set this to test a preview that is already running. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://localhost:${PORT}`;

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.spec.ts' },
  ],
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningPreviewUrl
    ? undefined
    : { command: `npm run dev:preview -- --port ${PORT}`, url: baseURL, timeout: 300_000 },
});
