import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { ensureChromium } from './lib/chromium.js';
import { exportWebBuild } from './lib/webBuild.js';

const env = { ...process.env, CHROME_PATH: ensureChromium() };
await exportWebBuild();
const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(process.execPath, [playwright, 'test', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env,
});
process.exit(status ?? 1);
