// npm run screenshots: the README's pictures, from the web build with the sample diary.
import { chromium } from '@playwright/test';
import { dateOf } from '../model/basics/dates.js';
import { control, describeMeal, openApp, openTab, tap } from '../tests/browser/support/actions.js';
import { restoreBackup } from '../tests/browser/support/backup.js';
import { PHONE, QUIET_FLAGS, ensureChromium } from './lib/chromium.js';
import { exportWebBuild, serveWebBuild } from './lib/webBuild.js';
import { sampleBackup } from './sample/diary.js';

const NOW = new Date('2027-04-28T19:10:00Z');
const SETTLE_MS = 500;

const withoutDrafts = ({ tables, ...backup }) => {
  const Meal = tables.Meal.filter((meal) => meal.status === 'saved');
  const MealItem = tables.MealItem.filter((item) => Meal.some((meal) => meal.id === item.mealId));
  return { ...backup, tables: { ...tables, Meal, MealItem, FormDraft: [] } };
};

await exportWebBuild();
const site = await serveWebBuild();
const browser = await chromium.launch({ executablePath: ensureChromium(), args: QUIET_FLAGS });
try {
  // Nothing slides while the clock stands still.
  const page = await browser.newPage({ ...PHONE, baseURL: site.url, deviceScaleFactor: 1.5, reducedMotion: 'reduce' });
  const shoot = async (name) => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };
  await page.clock.setFixedTime(NOW);
  await openApp(page);
  const buffer = Buffer.from(JSON.stringify(withoutDrafts(sampleBackup(0.25, dateOf(NOW)))));
  await restoreBackup(page, { name: 'sample.json', mimeType: 'application/json', buffer });
  await openApp(page);
  await shoot('home');
  await tap(page, /open Month/);
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot('month');
  await openTab(page, 'Insights');
  await tap(page, 'Week', 'tab');
  await tap(page, 'Previous week');
  await shoot('week');
  await page.emulateMedia({ colorScheme: 'light' });
  await openApp(page);
  await describeMeal(page, '2 eggs, toast and coffee');
  await tap(page, 'Breakfast');
  await control(page, 'Relink Eggs').waitFor();
  await shoot('meal');
} finally {
  await browser.close();
  site.stop();
}
