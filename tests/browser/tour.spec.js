import { dateOf } from '../../model/basics/dates.js';
import { sampleBackup } from '../../tools/sample/diary.js';
import { seriousProblems, textOffScreen } from './support/access.js';
import { openApp, setTextScale } from './support/actions.js';
import { restoreBackup } from './support/backup.js';
import { expect, test } from './support/test.js';
import { tourApp } from './support/tour.js';

test.describe.configure({ timeout: 600000 });

const problemsOnTour = async (page) => {
  const problems = [];
  await tourApp(page, async (screen) => {
    for (const problem of [...(await seriousProblems(page)), ...(await textOffScreen(page))])
      problems.push(`${screen}: ${problem}`);
  });
  return problems;
};

test('a tour of every screen is accessible, and asks only for the app’s own files and two endpoints', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = new Set();
  context.on('request', (request) => requests.add(`${request.method()} ${request.url().replace(baseURL, '')}`));
  await openApp(page);
  expect(await problemsOnTour(page)).toEqual([]);
  const ownFile = /^GET \/($|favicon\.ico$|_expo\/static\/|assets\/)/;
  expect([...requests].filter((request) => !ownFile.test(request)).sort()).toEqual([
    'POST /api/feedback',
    'POST /api/parse-meal',
  ]);
});

test('with a full diary, every screen holds at 320 points and 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale(page, 2);
  await openApp(page);
  const buffer = Buffer.from(JSON.stringify(sampleBackup(0.1, dateOf(new Date()))));
  await restoreBackup(page, { name: 'sample.json', mimeType: 'application/json', buffer });
  expect(await problemsOnTour(page)).toEqual([]);
});
