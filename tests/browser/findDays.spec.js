import { sampleBackup } from '../../tools/sample/diary.js';
import { seriousProblems, textOffScreen } from './support/access.js';
import { control, field, openApp, setTextScale, sheetAtRest, tap, tapOn, text } from './support/actions.js';
import { restoreBackup } from './support/backup.js';
import { expect, test } from './support/test.js';

const backup = sampleBackup(0.3, '2027-01-06');

const decemberDaysWithAlcohol = () => {
  const drinks = backup.tables.MealItem.filter((item) => item.food?.category === 'alcohol');
  const meals = backup.tables.Meal.filter(({ id }) => drinks.some((item) => item.mealId === id));
  return new Set(meals.map((meal) => meal.date).filter((date) => date.startsWith('2026-12'))).size;
};

for (const [colorScheme, width, scale] of [
  ['light', 390, 1],
  ['dark', 320, 2],
]) {
  test(`Find days and tags, ${colorScheme}, at ${width} points and ${scale * 100}% text`, async ({ page }) => {
    const holds = async (name) => {
      await sheetAtRest(page);
      if (process.env.TOUR_PICTURES)
        await page.screenshot({ path: `${process.env.TOUR_PICTURES}/find-${colorScheme}-${name}.png` });
      expect([...(await seriousProblems(page)), ...(await textOffScreen(page))], name).toEqual([]);
    };
    const count = page.getByTestId('found-count');
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    await setTextScale(page, scale);
    await page.clock.install({ time: new Date('2027-01-06T12:00:00Z') });
    await openApp(page);
    await restoreBackup(page, {
      name: 'sample.json',
      mimeType: 'application/json',
      buffer: Buffer.from(JSON.stringify(backup)),
    });

    await tap(page, /open Month$/);
    await tap(page, 'Find days');
    await control(page, 'Low energy').waitFor();
    await holds('start');
    await tap(page, 'Pasta');
    await expect(count).toBeInViewport();
    await tap(page, 'Pasta');
    await tap(page, 'Alcoholic drinks');
    await tap(page, 'Previous month');
    await expect(count).toHaveText(new RegExp(`^${decemberDaysWithAlcohol()} days? · `));
    await holds('alcohol');
    await tapOn(page.getByTestId('found-day').first());
    await expect(control(page, /December 2026, open Month$/)).toBeVisible();
    await tap(page, 'Back');
    await tap(page, 'Alcoholic drinks');
    await tap(page, 'Low energy');
    await expect(page.getByTestId('found-day').first()).toContainText(/Energy: (Low|Drained)/);
    await page.getByTestId('found-day').nth(1).scrollIntoViewIfNeeded();
    await holds('energy');
    await field(page, 'Find days with').pressSequentially('apples');
    await expect(page.getByTestId('found-day').first()).toContainText(/apple/i);
    await holds('apples');
    await tap(page, /^Energy: Drained/);
    await holds('ratings');
    await tap(page, 'Show days');
    await tap(page, 'Tag');
    await tap(page.getByRole('dialog'), 'Work');
    await expect(control(page, /^Energy: Drained/)).toBeInViewport();
    await tap(page, 'Back');
    await tap(page, 'Back');

    await tap(page, /^Mood/);
    await tap(page, 'New tag');
    await field(page, 'Tag name').fill('Garden');
    await holds('new-tag');
    await field(page, 'Tag name').press('Enter');
    await expect(control(page, 'Garden')).toHaveAttribute('aria-pressed', 'true');
    await holds('tags');
    await tap(page, 'Edit tags');
    await tap(page, /^Choir, On/);
    await holds('edit-tag');
    await tap(page, 'Merge into Friends');
    await expect(text(page, 'Choir merged into Friends')).toBeVisible();
    await holds('merged');
  });
}
