import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { control, field, openApp, openTab, tap, text } from './support/actions.js';
import { downloadBackup as download, restoreBackup } from './support/backup.js';
import { expect, test } from './support/test.js';

const fixture = (name) => fileURLToPath(new URL(`../fixtures/${name}`, import.meta.url));

test('a version 1 backup restores, and its days, recipes and unfinished entries can be used', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T18:00:00Z') });
  await openApp(page);
  await restoreBackup(page, fixture('version1.json'));
  await expect(control(page, 'Meals, 506 kcal, 2 meals')).toBeVisible();

  await tap(page, /open Month/);
  await tap(page, 'Previous month');
  await expect(control(page, /26 December, rest day/)).toBeVisible();
  await tap(page, 'Year', 'tab');
  await tap(page, 'Export this year');
  const file = await download(page, 'Export the spreadsheet');
  const rows = parse(readFileSync(await file.path()), { bom: true, columns: true });
  const days = JSON.parse(readFileSync(fixture('version1-days.json'), 'utf8'));
  expect(rows.map((row) => [row.Date, Number(row['Calories in (kcal)'])])).toEqual(
    days.filter(({ date, meals }) => date < '2027' && meals?.count).map(({ date, meals }) => [date, meals.total.kcal]),
  );
  await tap(page, 'Back');
  await tap(page, 'Find days');
  await field(page, 'Find days with').fill('chili');
  await expect(text(page, /^4 days · 4 in 2026/)).toBeVisible();

  await openTab(page, 'Home');
  await tap(page, 'Log again: Sunday chili, 1 serving');
  await expect(control(page, 'Meals, 1,021 kcal, 3 meals')).toBeVisible();
  await tap(page, /^Resume: Mood/);
  await expect(field(page, 'Note')).toHaveValue('Slept in, and');
  await tap(page, 'Back');
  await tap(page, /^Resume: Snack/);
  await tap(page, 'Save meal');
  await expect(control(page, /Snack, 271 kcal/)).toBeVisible();
});
