import { datesFrom } from '../../model/basics/dates.js';
import { entryOn } from '../support/workedWeek.js';
import { seriousProblems } from './support/access.js';
import { control, field, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';
import { openAfterWorkedWeek } from './support/workedWeek.js';

const addNovember = (session) =>
  session.put(
    'MoodEntry',
    datesFrom('2026-11-01', 30).map((date, at) => entryOn(date, { mood: 3, note: at === 0 ? 'Première note' : null })),
  );

test('Journal scrolls on to its first entry, and a heading opens its day', async ({ page }) => {
  await openAfterWorkedWeek(page, 'Journal', addNovember);
  await expect(control(page, /open day$/).first()).toHaveAccessibleName('Sat 2 January, open day');
  await expect(field(page, 'Grade mix: 1 Super Healthy')).toBeVisible();
  expect(await seriousProblems(page)).toEqual([]);
  await expect(async () => {
    await page.getByTestId('journal').evaluate((list) => list.scrollBy(0, list.clientHeight));
    await expect(text(page, /Première note/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 45000 });
  await tap(page, 'Sun 1 November 2026, open day');
  await expect(control(page, /^Sunday, Sun 1 November 2026, open Month/)).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, /Première note/)).toBeInViewport();
});

test('Journal stays where it was scrolled to, and does not run on through its pages', async ({ page }) => {
  const glasses = datesFrom('2026-06-01', 180).map((date) => entryOn(date, { ml: 250 }));
  await openAfterWorkedWeek(page, 'Journal', (session) => session.put('WaterEntry', glasses));
  const list = page.getByTestId('journal');
  for (let fling = 0; fling < 5; fling++) {
    const end = await list.evaluate((element) => {
      element.scrollTop = element.scrollHeight;
      return element.scrollTop;
    });
    await expect
      .poll(() => list.evaluate((element) => element.scrollHeight - element.clientHeight))
      .toBeGreaterThan(end + 400);
    expect(await list.evaluate((element) => element.scrollTop)).toBe(end);
  }
});

test('mood and energy: Journal narrows to a track, and searches notes whatever their accents', async ({ page }) => {
  await openAfterWorkedWeek(page, 'Journal', addNovember);
  await tap(page, 'Energy');
  await expect(control(page, /open day$/)).toHaveCount(3);
  await expect(text(page, /Long meeting/)).toBeVisible();
  await tap(page, 'All');
  await field(page, 'Search notes').pressSequentially('café');
  await expect(text(page, /Breakfast at the CAFÉ|To the cafe and back/)).toHaveCount(2);
  await expect(control(page, /open day$/)).toHaveCount(2);
  await tap(page, 'Mood');
  await expect(control(page, /open day$/)).toHaveCount(1);
  await field(page, 'Search notes').fill('PREMIERE');
  await tap(page, /Première note/);
  await tap(page, /^Delete/);
  await expect(text(page, /^No mood entry has a note with these words/)).toBeVisible();
  await tap(page, 'Undo');
  await expect(text(page, /Première note/)).toBeVisible();
});
