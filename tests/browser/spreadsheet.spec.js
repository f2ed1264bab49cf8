import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { control, logMeal, openApp, openTab, tap, text } from './support/actions.js';
import { downloadBackup as download } from './support/backup.js';
import { expect, test } from './support/test.js';

// English on a phone that is set to the Netherlands.
test.use({ locale: 'en-NL' });

test('a spreadsheet has the figures on screen, in the notation of the phone’s region', async ({ page }) => {
  const exportedRows = async () => {
    const file = await download(page, 'Export the spreadsheet');
    expect(file.suggestedFilename()).toMatch(/^diary-.*\.csv$/);
    const csv = readFileSync(await file.path(), 'utf8');
    expect(csv).toMatch(/^\ufeffDate;/);
    return parse(csv, { bom: true, columns: true, delimiter: ';' });
  };
  await openApp(page);
  await logMeal(page, '12.5 g butter and 100 g crème brûlée');
  const [, kcal] = (await control(page, /^Meals, /).getAttribute('aria-label')).match(/(\d+) kcal/);
  await openTab(page, 'Settings');
  await tap(page, /^Export a spreadsheet/);

  expect(await exportedRows()).toMatchObject([{ Meals: '1', 'Calories in (kcal)': kcal, Steps: '' }]);
  await expect(text(page, 'Spreadsheet saved')).toBeVisible();
  await tap(page, 'One row an entry');
  expect(await exportedRows()).toMatchObject([
    { Name: 'Butter', 'Weight (g)': '12,5', Grade: 'E' },
    { Name: 'Crème brûlée', 'Weight (g)': '100' },
  ]);

  await tap(page, 'Last month');
  await tap(page, 'Export the spreadsheet');
  await expect(text(page, /^Nothing is logged in this period/)).toBeVisible();
});
