import { defineConfig } from '@playwright/test';
import {
  APP_PORT,
  APP_URL,
  BACKEND_PORT,
  BACKEND_URL,
  REUSES_SERVERS,
} from './e2e/support/addresses';
import { CHROMIUM_OPTIONS, PHONE_IN_LONDON } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE_IN_LONDON, launchOptions: CHROMIUM_OPTIONS, screenshot: 'only-on-failure' },
  webServer: [
    {
      command: 'node --import tsx dev/server/main.ts',
      env: { PORT: BACKEND_PORT },
      url: `${BACKEND_URL}/health`,
      reuseExistingServer: REUSES_SERVERS,
    },
    {
      command: 'npm run -s build:preview && node --import tsx dev/servePreview.ts',
      env: { APP_PORT },
      url: APP_URL,
      timeout: 600_000,
      reuseExistingServer: REUSES_SERVERS,
    },
  ],
});
