import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE, DESKTOP } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: PHONE },
    { name: 'desktop', use: DESKTOP, grep: /@acceptance|@desktop/ },
  ],
});
