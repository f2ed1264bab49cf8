import { seriousProblems, textOffScreen } from './support/access.js';
import { control, field, openApp, setTextScale, sheetAtRest, tap } from './support/actions.js';
import { expect, test } from './support/test.js';

const box = (page) => field(page, 'Describe your meal');

const openLogger = async (page) => {
  await openApp(page);
  await tap(page, /^Meals, /);
  await expect(box(page)).toBeFocused();
};

const sentTexts = (page) => {
  const sent = [];
  page.on('request', (request) => request.url().includes('/api/') && sent.push(request.postDataJSON()));
  return sent;
};

test('three meals in one text take two taps, and nothing is sent', async ({ page }) => {
  const sent = sentTexts(page);
  await openLogger(page);
  const { height } = await box(page).boundingBox();
  await page.keyboard.type('breakfast porridge\nlunch ham sandwich,\napple\nfor dinner chili');
  await expect(control(page, /^Dinner, \d+ kcal/)).toBeVisible();
  expect((await box(page).boundingBox()).height).toBeGreaterThan(height);
  await tap(page, 'Save 3 meals');
  await expect(control(page, /^Meals, [\d,]+ kcal, 3 meals$/)).toBeVisible();
  expect(sent).toEqual([]);
});

test('foods appear while typing, and only Parse sends the text', async ({ page }) => {
  const sent = sentTexts(page);
  await openLogger(page);
  await page.keyboard.type('2 eggs, xqzzer', { delay: 60 });
  await expect(control(page, /^Eggs, Boiled egg, 2 pieces/)).toBeVisible();
  await tap(page, 'Find a food for Xqzzer');
  await expect(field(page, 'Search foods')).toBeFocused();
  await tap(page, 'Close');
  await tap(page, 'Not a food: Xqzzer');
  expect(sent).toEqual([]);
  await tap(page, 'Parse');
  await expect.poll(() => sent).toEqual([{ text: '2 eggs, xqzzer' }]);
});

test('a day with every kind of doubt is accessible on a small phone with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextScale(page, 2);
  await openLogger(page);
  await box(page).fill('breakfast porridge, chic. lunch 2kg rice, xqzzer, qwxxo');
  await tap(page, 'Not a food: Qwxxo');
  await tap(page, /^Lunch, .*change the meal or time/);
  expect([...(await seriousProblems(page)), ...(await textOffScreen(page))]).toEqual([]);
  await tap(page, /^Porridge, /);
  await tap(page, 'Move');
  await sheetAtRest(page);
  expect([...(await seriousProblems(page)), ...(await textOffScreen(page))]).toEqual([]);
});

test('a tap at the end of the page lands while the keys for a sum go away', async ({ page }) => {
  await openLogger(page);
  await tap(page, 'Quick add', 'tab');
  await tap(page, 'More');
  await field(page, 'kcal').fill('36 x 4');
  await expect(page.getByRole('toolbar')).toBeVisible();
  await control(page, 'Discard').evaluate((button) => button.scrollIntoView());
  await tap(page, 'Add to meal');
  await expect(control(page, /^Quick add, .*144 kcal/)).toBeVisible();
  await expect(page.getByRole('toolbar')).toBeHidden();
});
