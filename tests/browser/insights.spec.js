import { WORKED_MONDAY_SPOKEN, WORKED_WEEK_SPOKEN } from '../support/workedWeek.js';
import { seriousProblems } from './support/access.js';
import { control, field, openApp, openTab, tap, text, tapOn } from './support/actions.js';
import { expect, test } from './support/test.js';
import { openAfterWorkedWeek } from './support/workedWeek.js';

const openWorkedWeek = async (page) => {
  await openAfterWorkedWeek(page, 'Insights');
  await tap(page, 'Week', 'tab');
  await tap(page, 'Previous week');
};

const expectSpoken = async (page, labels) => {
  for (const label of labels) await expect(field(page, label)).toBeVisible();
};

test('Insights without data shows blank charts and an explanation', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Insights');
  await expect(text(page, /^Nothing was logged on this day/)).toBeVisible();
  await tap(page, 'Week', 'tab');
  await expectSpoken(page, ['Calories in by day: not recorded', 'Grade mix: no foods logged']);
  await tap(page, /^Add your weight in Settings/);
  await expect(control(page, 'Settings', 'heading')).toBeVisible();
});

test('Insights matches the worked week and its Monday, and comes back to them from Month', async ({ page }) => {
  await openWorkedWeek(page);
  await expect(text(page, 'Mon 28 December 2026 to Sun 3 January')).toBeVisible();
  await expectSpoken(page, WORKED_WEEK_SPOKEN);
  await tap(page, 'Day', 'tab');
  await expectSpoken(page, WORKED_MONDAY_SPOKEN);
  await tap(page, 'Month');
  await expect(text(page, 'December 2026')).toBeVisible();
  await tap(page, 'Back');
  await expect(text(page, 'Mon 28 December 2026')).toBeVisible();
});

test('mood and energy: a point opens its entries, and changing mood there leaves energy alone', async ({ page }) => {
  await openWorkedWeek(page);
  await tap(page, 'Mood, Wednesday 30 December: 5.0, 1 entry');
  await tap(page, /^Great, 5 of 5/);
  await tapOn(page.getByLabel(/^Mood, low, 2 of 5/));
  await tap(page, /^Save/);
  await expectSpoken(page, [
    'Mood: 2.3, daily average over 3 of 7 days, range 1 to 4, 6 entries',
    'Energy: 3.0, daily average over 3 of 7 days, range 1 to 5, 3 entries',
  ]);
  await expect(field(page, 'Mood entries, Wednesday 30 December')).toContainText('Low, 2 of 5');
  await tap(page, /^Energy, Afternoon: /);
  await expect(field(page, 'Energy entries, Afternoon')).toContainText('Long meeting');
});

for (const width of [320, 360]) {
  test(`mood and energy: at ${width} points wide, points are full targets and pass axe`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 });
    await openWorkedWeek(page);
    for (const span of ['Week', 'Day']) {
      await tap(page, span, 'tab');
      await tap(page, span === 'Week' ? /^Mood, Monday/ : 'Mood, Morning: 4.0, 1 entry');
      for (const point of await control(page, /^(Mood|Energy), /).all()) {
        const box = await point.boundingBox();
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
      }
      expect(await seriousProblems(page)).toEqual([]);
    }
  });
}
