import { dateOf } from '../../model/basics/dates.js';
import { sampleBackup } from '../../tools/sample/diary.js';
import { seriousProblems, textOffScreen } from './support/access.js';
import {
  control,
  describeMeal,
  field,
  openApp,
  setTextScale,
  sheetAtRest,
  tap,
  tapOn,
  text,
} from './support/actions.js';
import { restoreBackup } from './support/backup.js';
import { expect, test } from './support/test.js';

const openSample = async (page) => {
  await openApp(page);
  const buffer = Buffer.from(JSON.stringify(sampleBackup(0.2, dateOf(new Date()))));
  await restoreBackup(page, { name: 'sample.json', mimeType: 'application/json', buffer });
};

const check = async (page, screen) => {
  await sheetAtRest(page);
  const folder = process.env.TOUR_PICTURES;
  if (folder) await page.screenshot({ path: `${folder}/${test.info().title.split(/\W/)[0]}/${screen}.png` });
  expect.soft([...(await seriousProblems(page)), ...(await textOffScreen(page))], screen).toEqual([]);
};

test('recipe tweak: a meal becomes a recipe, a change becomes its variant, and one tap logs that', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Recipes');
  await check(page, 'no-recipes');
  await tap(page, 'Back');
  await describeMeal(page, '40 g oats, 200 ml milk, 10 g honey');
  await tap(page, 'Save as a recipe');
  await field(page, 'Name').fill('Morning porridge');
  await check(page, 'new-recipe');
  await tap(page, 'Save as a recipe');
  await tap(page, 'Discard');
  await describeMeal(page, 'morning porridge without honey and 15 g walnuts');
  await tap(page, 'Save tweak');
  await expect(control(page, 'Added: Walnuts, 15 g', 'checkbox')).toBeChecked();
  await expect(control(page, 'Removed: Honey, 10 g', 'checkbox')).toBeChecked();
  await tap(page, 'Save as a variant');
  await tap(page, 'Discard');
  await control(page, /^Meals, /).waitFor();
  await openApp(page);
  await tap(page, 'Log again: Morning porridge, with walnuts, 1 serving');
  await check(page, 'home');
  await tap(page, '1 entry, open Day view');
  await tap(page, /^Morning porridge, with walnuts, 1 serving/);
  await expect(control(page, /^Walnuts, /)).toBeVisible();
  await expect(control(page, /^Honey, /)).toHaveCount(0);
});

const LOOKS = {
  light: () => {},
  dark: (page) => page.emulateMedia({ colorScheme: 'dark' }),
  'narrow with 200% text': async (page) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await setTextScale(page, 2);
  },
};

for (const [look, setUp] of Object.entries(LOOKS)) {
  test(`${look}: the recipe list, a recipe’s row and its sheets are accessible`, async ({ page }) => {
    await setUp(page);
    await openSample(page);
    await tap(page, 'Recipes');
    await check(page, 'list');
    await tap(page, 'Back');
    await describeMeal(page, 'a quarter of the sunday chili without beef, 90 g tofu and a beer');
    await control(page, '¼ of the pot').scrollIntoViewIfNeeded();
    await check(page, 'doubt');
    await tap(page, '¼ of the pot');
    await tap(page, /^Sunday chili, 1 serving, Without/);
    await check(page, 'open');
    for (const [sheet, opener] of Object.entries({
      amount: /^Amount of Sunday/,
      add: 'Add an ingredient',
      tweak: 'Save tweak',
    })) {
      await tap(page, opener);
      await check(page, sheet);
      await tap(page, 'Close');
    }
    await tap(page, 'Save meal');
    await control(page, 'Day', 'heading').waitFor();
    await expect(control(page, /^Sunday chili, 1 serving, Without/)).toBeInViewport();
    await check(page, 'day');
  });
}

test('logging again from far down Past meals keeps the place', async ({ page }) => {
  await openSample(page);
  await tap(page, 'Past meals');
  const buttons = control(page, /^Log again, /);
  const inSight = () =>
    buttons.evaluateAll((all) =>
      all
        .map((button) => [button.getAttribute('aria-label'), Math.round(button.getBoundingClientRect().top)])
        .filter(([, top]) => top > 100 && top < innerHeight - 150),
    );
  await buttons.first().hover();
  for (let turn = 0; turn < 14; turn++) {
    await page.mouse.wheel(0, 500);
    await page.waitForTimeout(300);
  }
  const before = await inSight();
  const place = await buttons.evaluateAll((all) => all.findIndex((button) => button.getBoundingClientRect().top > 300));
  await tapOn(buttons.nth(place));
  await text(page, /logged for today$/).waitFor();
  await page.waitForTimeout(1000);
  expect(await inSight()).toEqual(before);
});
