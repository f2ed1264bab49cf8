import { control, describeMeal, field, logMeal, openApp, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';

const kcalOf = async (page, name) =>
  Number((await control(page, name).getAttribute('aria-label')).match(/(\d+) kcal/)[1]);

test.beforeEach(({ page }) => openApp(page));

test('acceptance 3: offline, a parsed breakfast is there after a restart', async ({ page, context }) => {
  await context.setOffline(true);
  await logMeal(page, '2 eggs, toast and coffee');
  let total = 0;
  for (const row of [/^Eggs, Boiled egg, 2 pieces/, /^Toast, /, /^Coffee, Black coffee/])
    total += await kcalOf(page, row);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await context.setOffline(false);
  await openApp(page);
  await tap(page, '1 entry, open Day view');
  await expect(control(page, `Meals, ${total} kcal, 1 meal`)).toBeVisible();
});

test('acceptance 4: changing an item’s kcal marks it overridden and updates the day', async ({ page }) => {
  await logMeal(page, '2 eggs and toast');
  const toast = await kcalOf(page, /^Toast, /);
  await tap(page, /^Eggs, /);
  await field(page, 'kcal').fill('150');
  await tap(page, 'Save');
  await expect(control(page, /^Eggs, .*150 kcal.*overridden$/)).toBeVisible();
  await expect(control(page, `Meals, ${150 + toast} kcal, 1 meal`)).toBeVisible();
});

test('acceptance 5: a sandwich splits into bread and cheese, each editable', async ({ page }) => {
  await describeMeal(page, 'sandwich');
  await tap(page, /^Sandwich, /);
  await tap(page, 'Split');
  await field(page, 'Type the parts').fill('bread and cheese');
  await tap(page, 'Split into these');
  await tap(page, 'Done');
  for (const [part, kcal] of [
    [/^Bread, /, '120'],
    [/^Cheese, /, '99'],
  ]) {
    await tap(page, part);
    await field(page, 'kcal').fill(kcal);
    await tap(page, 'Done');
  }
  await expect(control(page, /^Sandwich, 2 parts, .* 219 kcal/)).toBeVisible();
  await expect(page.getByTestId('meal-total')).toHaveText('219 kcal');
});

test('acceptance 6: a food with no sodium value shows salt with ≈', async ({ page }) => {
  await logMeal(page, '100 g sherbet sweets');
  await expect(text(page, /^salt ≈ [\d.]+ g$/)).toBeVisible();
  await tap(page, /^Sherbet sweets, .*Not rated/);
  await expect(text(page, 'No value for salt')).toBeVisible();
});

test('from Day view, fixing a link and halving an amount each take three taps', async ({ page }) => {
  await logMeal(page, '2 eggs');
  for (const change of ['Link to Fried egg', 'Halve']) {
    await tap(page, /^Eggs, /);
    await tap(page, change);
    await tap(page, 'Save');
  }
  await expect(control(page, /^Eggs, Fried egg, 1 piece/)).toBeVisible();
});

test('a draft survives a kill, and a double tap on Save stores it once', async ({ page }) => {
  await describeMeal(page, 'apple');
  // Longer than the autosave's delay.
  await page.waitForTimeout(1500);
  await openApp(page);
  await tap(page, /^Resume: /);
  await control(page, 'Save meal').dblclick();
  await expect(control(page, /^Meals, \d+ kcal, 1 meal$/)).toBeVisible();
});

test('acceptance 7: yesterday’s meal is reused with half an amount, and the original stays', async ({ page }) => {
  await tap(page, 'Previous day');
  await logMeal(page, '2 eggs and toast');
  await tap(page, 'Next day');
  await tap(page, /^Meals, nothing logged/);
  await tap(page, 'Past meals');
  await tap(page, /^Use Eggs, toast/);
  await tap(page, /^Eggs, /);
  await tap(page, 'Halve');
  await tap(page, 'Done');
  await tap(page, 'Save meal');
  await expect(control(page, /^Today, .*open Month/)).toBeVisible();
  await expect(control(page, /^Eggs, Boiled egg, 1 piece · 50 g/)).toBeVisible();
  await tap(page, 'Previous day');
  await expect(control(page, /^Eggs, Boiled egg, 2 pieces · 100 g/)).toBeVisible();
});
