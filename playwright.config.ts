import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './tools/runtime/chromium';
import { DEV_SERVER_PORT } from './tools/runtime/webApp';

// Tests compute dates in the same zone as the page.
process.env.TZ = 'UTC';

export default defineConfig({
  outputDir: '.cache/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.APP_URL ?? `http://localhost:${DEV_SERVER_PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'screenshots', testDir: 'tools/screenshots' },
    { name: 'bench', testDir: 'tools/bench', workers: 1, fullyParallel: false, timeout: 900_000 },
  ],
});
