import { SCHEMA_VERSION } from '../../model/storage/store.js';
import { TABLES } from '../../model/storage/tables.js';
import { mealRows } from '../../model/meals/mealRows.js';
import { mealOf, newId } from '../support/diary.js';
import { seriousProblems, textOffScreen } from './support/access.js';
import { control, hold, openApp, setTextScale, swipe, tap, text } from './support/actions.js';
import { restoreBackup } from './support/backup.js';
import { expect, test } from './support/test.js';

const NOW = '2027-04-14T10:00:00+02:00';

const entry = (date, fields) => ({ id: newId(), date, createdAt: NOW, ...fields });

const marchDiary = () => {
  const { meal, items } = mealRows(mealOf('an apple and cola', '2027-03-02'));
  const tables = {
    ...Object.fromEntries(Object.keys(TABLES).map((table) => [table, []])),
    Meal: [meal],
    MealItem: items,
    MoodEntry: [1, 5].map((mood) => entry('2027-03-02', { mood, energy: 2 })),
    SleepEntry: [entry('2027-03-28', { minutes: 390, quality: 4 })],
    ActivityEntry: ['02', '09', '16', '30'].map((day) => entry(`2027-03-${day}`, { minutes: 30 })),
  };
  const backup = { schemaVersion: SCHEMA_VERSION, exportedAt: NOW, tables };
  return { name: 'march.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(backup)) };
};

// The clock starts on a known day and keeps running, as gestures need it to.
test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(NOW);
  await openApp(page);
});

test('acceptance 12: a rest day has the rest icon on its date', async ({ page }) => {
  await tap(page, /Mark done \/ rest day/);
  await tap(page, 'Rest day');
  await tap(page, /open Month$/);
  await expect(
    control(page, 'Wednesday 14 April, today, rest day, nothing logged').getByTestId('rest-icon'),
  ).toBeVisible();
  await expect(page.getByTestId(/^(rest|done)-icon$/)).toHaveCount(1);
  await expect(control(page, 'Thursday 15 April, still to come')).toBeDisabled();
});

/** Runs in the page: the categories that have a dot within a cell. */
const dotsWithin = (cell) => {
  const { left, right, top, bottom } = cell.getBoundingClientRect();
  const isWithin = ({ x, y }) => x > left && x < right && y > top && y < bottom;
  const dotsOf = (path) =>
    [...path.getAttribute('d').matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) =>
      new DOMPoint(x, y).matrixTransform(path.getScreenCTM()),
    );
  return [...document.querySelectorAll('[data-testid=grid-dots] path:not([data-testid=open-dots])')]
    .filter((path) => dotsOf(path).some(isWithin))
    .map((path) => path.dataset.testid.replace('-dots', ''));
};

test('month rhythm: a tour of the lenses, a strip, a held date and a day', async ({ page }) => {
  await restoreBackup(page, marchDiary());
  await tap(page, /open Month$/);
  await expect(text(page, /^Nothing logged in April 2027\./)).toBeVisible();
  await swipe(page, -1);
  const second = control(page, /^Tuesday 2 March, meals, activity, mood and energy logged/);
  await expect.poll(() => second.evaluate(dotsWithin)).toEqual(['meals', 'activity', 'mood', 'energy']);
  const figuresTop = async () => (await page.getByTestId('lens-figure').boundingBox()).y;
  const top = await figuresTop();

  const lenses = {
    Mood: second.filter({ hasText: '21–5' }),
    Energy: control(page, /^Tuesday 2 March.*Energy: Low$/),
    Grades: second.getByTestId('grade-mix'),
    Activity: second.getByText('30m'),
    Calories: control(page, /^Tuesday 2 March.*Calories: \d+ kcal$/),
    Sleep: control(page, /^Sunday 28 March/).getByText('6h30'),
  };
  for (const [lens, mark] of Object.entries(lenses)) {
    await tap(page, lens);
    await expect(mark).toBeVisible();
    expect(await figuresTop()).toBe(top);
    expect(await seriousProblems(page)).toEqual([]);
  }

  await tap(page, 'Logged');
  await expect(control(page, /^Activity: 0 of 5 Mondays, 4 of 5 Tuesdays, /, 'img')).toBeVisible();
  await tap(page, 'Activity, recorded on 4 days');
  await expect(page.getByTestId('month-grid').getByTestId('activity-alone')).toHaveCount(4);
  await expect(second).toBeInViewport();
  await tap(page, 'Show all');
  await tap(page, 'Sleep');

  await hold(page, /^Tuesday 2 March/);
  await expect(text(page, 'Very low to Great')).toBeVisible();
  await tap(page, 'Day done');
  await tap(page, 'Open day');
  await expect(control(page, /^Day done\. /)).toBeVisible();
  await tap(page, 'Back');
  await expect(control(page, /^Tuesday 2 March, day done/).getByTestId('done-icon')).toBeVisible();
  await expect(lenses.Sleep).toBeVisible();

  await openApp(page);
  await tap(page, /open Month$/);
  await expect(control(page, 'Sleep')).toHaveAttribute('aria-pressed', 'true');
});

test('Year shows the same lenses, steps by a swipe, and opens a month', async ({ page }) => {
  await restoreBackup(page, marchDiary());
  await tap(page, /open Month$/);
  await tap(page, 'Year', 'tab');
  await expect(control(page, 'May 2027, still to come')).toBeDisabled();
  const summaries = {
    Logged: '5 days',
    Grades: '1 Super Healthy, 1 Very Unhealthy on 1 day',
    Activity: '30 min on average over 4 days',
  };
  for (const [lens, summary] of Object.entries(summaries)) {
    await tap(page, lens);
    await expect(control(page, `March 2027. ${lens}: ${summary}`)).toBeVisible();
    expect(await seriousProblems(page)).toEqual([]);
  }
  await swipe(page, -1);
  await expect(text(page, /^Nothing logged in 2026\./)).toBeVisible();
  await tap(page, 'Next year');
  await tap(page, /^March 2027\. /);
  await expect(control(page, /^Tuesday 9 March.*Activity: 30 min$/)).toBeVisible();
});

test('in the dark, at 320 points and 200% text, Year lists its months at full size', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale(page, 2);
  await openApp(page);
  await restoreBackup(page, marchDiary());
  await tap(page, /open Month$/);
  await tap(page, 'Mood');
  await tap(page, 'Year', 'tab');
  const problems = async () => [...(await seriousProblems(page)), ...(await textOffScreen(page))];
  await expect(control(page, /^March 2027\. /).getByText('3.0 · 1 day')).toHaveCSS('font-size', '28px');
  expect(await problems()).toEqual([]);
  await tap(page, /^March 2027\. /);
  await expect(control(page, /^Tuesday 2 March/)).toBeInViewport();
  await expect(control(page, 'Tuesday: 3.0 on 1 day', 'img')).toBeVisible();
  expect(await problems()).toEqual([]);
});

test('each tab opens at its top, and Year never hands on a month that is still to come', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await tap(page, /open Month$/);
  await text(page, /^Nothing logged in/).scrollIntoViewIfNeeded();
  await expect(control(page, 'Previous month')).not.toBeInViewport();
  await tap(page, 'Year', 'tab');
  await expect(control(page, 'Previous year')).toBeInViewport();
  await tap(page, 'Previous year');
  await tap(page, /^December 2026\. /);
  await tap(page, 'Year', 'tab');
  await tap(page, 'Next year');
  await tap(page, 'Month', 'tab');
  await expect(control(page, 'April 2027, choose a month')).toBeVisible();
});

test('four weeks and six take the same room, and cells stay large enough on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  await tap(page, /open Month$/);
  const box = await page.getByTestId('month-grid').boundingBox();
  for (const [month, rows] of Object.entries({ 'February 2027': 4, 'August 2027': 6 })) {
    await tap(page, /choose a month$/);
    await tap(page, month);
    await expect(page.getByTestId('month-week')).toHaveCount(rows);
    expect(await page.getByTestId('month-grid').boundingBox()).toEqual(box);
  }
  const { width, height } = await control(page, /^Monday 2 August/).boundingBox();
  expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(40);
  await tap(page, 'Today');
  await expect(control(page, 'April 2027, choose a month')).toBeVisible();
});

test.describe('in a region whose week starts on Sunday', () => {
  test.use({ locale: 'en-US' });

  test('so does the grid', async ({ page }) => {
    await tap(page, /open Month$/);
    const secondWeek = page.getByTestId('month-week').nth(1);
    await expect(secondWeek.getByRole('button').first()).toHaveAccessibleName(/^Sunday, April 4/);
  });
});
