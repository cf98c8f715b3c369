import { defineConfig } from '@playwright/test';
import { APP_PORT, APP_URL } from './dev/browser/appPage';
import { chromiumLaunchOptions } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'e2e',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${APP_PORT}`,
    url: APP_URL,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
