import { readFileSync } from 'node:fs';
import { sampleBackup } from '../../tools/sample/diary.js';
import { seriousProblems } from './support/access.js';
import { control, hold, logMeal, openApp, openTab, tap, text } from './support/actions.js';
import { chooseBackup, downloadBackup, openBackupScreen, restoreBackup } from './support/backup.js';
import { expect, test } from './support/test.js';

const SAMPLE = sampleBackup(0.05, '2024-03-31');
SAMPLE.tables.MoodEntry[0].note = `🍕 '); DROP TABLE Meal; -- <b>"x"</b> \u0000 \\ud83c \r\n`;

const upload = (content, name = 'backup.json') => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** The date of the last export is all that exporting itself changes. */
const tablesOf = ({ tables }) => ({
  ...tables,
  Settings: tables.Settings.map(({ lastExportAt, ...others }) => others),
});

const exportedTables = async (page) =>
  tablesOf(JSON.parse(readFileSync(await (await downloadBackup(page)).path(), 'utf8')));

const deleteAllData = async (page) => {
  await tap(page, 'Delete all data');
  await tap(page, 'Delete everything');
  await expect(text(page, 'All data deleted')).toBeVisible();
};

const expectAccessible = async (page) => expect(await seriousProblems(page)).toEqual([]);

test('acceptance 10: export, delete all data and restore brings every entry back', async ({ page }) => {
  await openApp(page);
  await restoreBackup(page, upload(JSON.stringify(SAMPLE)));
  await hold(page, /^Water, /);
  await logMeal(page, '2 eggs, toast and coffee');
  await openBackupScreen(page);
  const download = await downloadBackup(page);
  expect(download.suggestedFilename()).toMatch(/^food-diary-\d{4}-\d\d-\d\d\.json$/);
  const before = tablesOf(JSON.parse(readFileSync(await download.path(), 'utf8')));
  expect(before.Meal).toHaveLength(SAMPLE.tables.Meal.length + 1);
  expect(before.WaterEntry).toHaveLength(SAMPLE.tables.WaterEntry.length + 1);

  await deleteAllData(page);
  await openApp(page);
  await expect(text(page, 'Nothing logged yet—tap a tile.')).toBeVisible();

  await restoreBackup(page, await download.path());
  await openApp(page);
  await expect(control(page, /^Meals, .*kcal/)).toBeVisible();
  await expect(control(page, /^Water, 250 ml/)).toBeVisible();
  await openTab(page, 'Settings');
  await expect(text(page, /^Last backup \d/)).toBeVisible();
  await openBackupScreen(page);
  expect(await exportedTables(page)).toEqual(before);
});

test('a re-saved and renamed backup restores the same, and a corrupt one changes nothing', async ({ page }) => {
  await openApp(page);
  const resaved = `\ufeff${JSON.stringify(SAMPLE, null, 2).replaceAll('\n', '\r\n')}`;
  await restoreBackup(page, upload(resaved, 'DOC-20240331-WA0007'));
  await openBackupScreen(page);
  await chooseBackup(page, upload(resaved.slice(0, -9)));
  await expect(text(page, "This file isn't a valid backup")).toBeVisible();
  await expect(text(page, 'The file is cut short or damaged.')).toBeVisible();
  await expectAccessible(page);
  expect(await exportedTables(page)).toEqual(tablesOf(SAMPLE));

  await chooseBackup(page, upload(JSON.stringify(sampleBackup(0.01, '2020-01-01'))));
  await expect(text(page, /^This backup ends on 1 Jan 2020\./)).toBeVisible();
  await expectAccessible(page);
});

test('deleting all data leaves no text of the diary in the browser’s files', async ({ page, baseURL }) => {
  const filesHolding = async (words) => {
    // Away from the app, which keeps its files locked.
    await page.goto(`${baseURL}/metadata.json`);
    return page.evaluate(async (wanted) => {
      const count = async (handle) => {
        if (handle.kind === 'file') return Number((await (await handle.getFile()).text()).includes(wanted));
        let found = 0;
        for await (const entry of handle.values()) found += await count(entry);
        return found;
      };
      return count(await navigator.storage.getDirectory());
    }, words);
  };
  await openApp(page);
  await restoreBackup(page, upload(JSON.stringify(SAMPLE)));
  expect(await filesHolding('Sunday chili')).toBe(1);
  await openApp(page);
  await openBackupScreen(page);
  await deleteAllData(page);
  expect(await filesHolding('Sunday chili')).toBe(0);
  expect(await filesHolding('2024-03-')).toBe(0);
});

test('after deleting all data, the other tabs hold nothing of the old diary', async ({ page }) => {
  await openApp(page);
  await logMeal(page, 'porridge');
  await openTab(page, 'Journal');
  await expect(text(page, /Porridge/)).toBeVisible();
  await openBackupScreen(page);
  await deleteAllData(page);
  // Hidden text too: it is what a tab would show first.
  await expect(page.getByText('Porridge')).toHaveCount(0);
  await openTab(page, 'Journal');
  await expect(text(page, /^Nothing logged yet\./)).toBeVisible();
  await openTab(page, 'Home');
  await expect(control(page, 'Meals, nothing logged')).toBeVisible();
});
