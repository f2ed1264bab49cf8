import { dateOf } from '../../model/basics/dates.js';
import { sampleBackup } from '../../tools/sample/diary.js';
import { energyWords, seriousProblems, textOffScreen, underFeedbackButton } from './support/access.js';
import { openApp, openTab, setTextScale, tap, text } from './support/actions.js';
import { restoreBackup } from './support/backup.js';
import { expect, test } from './support/test.js';
import { keepPicture, tourApp } from './support/tour.js';

test.describe.configure({ timeout: 600000 });

const LAYOUT = [textOffScreen, underFeedbackButton];
const NOT_DIARY = ['library', 'article', 'settings', 'credits'];

const problemsOnTour = async (page, checks = [seriousProblems, ...LAYOUT]) => {
  const problems = [];
  await tourApp(page, async (screen) => {
    await keepPicture(page, test.info().title.replace(/[^a-z0-9]+/g, '-'), screen);
    for (const check of checks) problems.push(...(await check(page, screen)).map((problem) => `${screen}: ${problem}`));
  });
  return problems;
};

const openFullDiary = async (page) => {
  await openApp(page);
  const buffer = Buffer.from(JSON.stringify(sampleBackup(0.1, dateOf(new Date()))));
  await restoreBackup(page, { name: 'sample.json', mimeType: 'application/json', buffer });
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

const asSmallWithLargeText = async (page) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale(page, 2);
};

test('in the dark, with a full diary, every screen is accessible and holds at 320 points and 200% text', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await asSmallWithLargeText(page);
  await openFullDiary(page);
  expect(await problemsOnTour(page)).toEqual([]);
});

test('every screen holds after a change to 350% text', async ({ page }) => {
  await openFullDiary(page);
  await page.addStyleTag({ content: 'html { font-size: 350% }' });
  await expect(text(page, 'Meals')).toHaveCSS('font-size', '56px');
  expect(await problemsOnTour(page, LAYOUT)).toEqual([]);
});

test('with energy hidden, no diary screen shows or speaks it, and each holds at 320 points and 200% text', async ({
  page,
}) => {
  await asSmallWithLargeText(page);
  await openFullDiary(page);
  await openTab(page, 'Settings');
  expect(await energyWords(page)).not.toEqual([]);
  await tap(page, 'Hidden');
  await openTab(page, 'Home');
  const onDiaryScreens = (_, screen) => (NOT_DIARY.includes(screen) ? [] : energyWords(page));
  expect(await problemsOnTour(page, [onDiaryScreens, seriousProblems, ...LAYOUT])).toEqual([]);
});
