import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/lib/find-chromium';

const PREVIEW_PORT = 8090;

/** Set PREVIEW_URL to test a running `npm run dev` instead of the exported preview. */
const runningPreviewUrl = process.env.PREVIEW_URL;

const servers = [
  { command: `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
  { command: 'tsx scripts/serve-test-api.ts', port: 8000, reuseExistingServer: true },
  { command: 'tsx dev/streams/serve.ts', port: 8001, reuseExistingServer: true },
];

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 360, height: 640 },
    timezoneId: 'Asia/Kolkata',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'layout', testDir: 'e2e/layout' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl ? [] : servers,
});
