import { defineConfig } from '@playwright/test';
import { PHONE, QUIET_FLAGS, ensureChromium } from './tools/lib/chromium.js';

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: `${process.env.WEB_DIR ?? 'build/web'}-results`,
  timeout: 120000,
  expect: { timeout: 15000 },
  workers: 4,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: ensureChromium(), args: QUIET_FLAGS },
  },
});
