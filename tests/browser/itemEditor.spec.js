import { seriousProblems, textOffScreen } from './support/access.js';
import { control, describeMeal, field, openApp, setTextScale, sheetAtRest, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';

const PHONES = [
  { name: 'light', viewport: { width: 390, height: 844 }, colorScheme: 'light', textScale: 1 },
  { name: 'dark', viewport: { width: 320, height: 568 }, colorScheme: 'dark', textScale: 1 },
  { name: 'large', viewport: { width: 320, height: 844 }, colorScheme: 'light', textScale: 2 },
];

for (const { name, textScale, ...phone } of PHONES) {
  test.describe(name, () => {
    test.use(phone);

    test('a meal with wine, a sum, a label without energy, and a doubt', async ({ page }) => {
      const check = async (step) => {
        await sheetAtRest(page);
        if (process.env.TOUR_PICTURES)
          await page.screenshot({ path: `${process.env.TOUR_PICTURES}/item-${name}-${step}.png` });
        expect([...(await seriousProblems(page)), ...(await textOffScreen(page))], step).toEqual([]);
      };
      await setTextScale(page, textScale);
      await openApp(page);
      await describeMeal(page, '100 g salad and a glass of wine');
      await tap(page, /^Meal grade/);
      await expect(page.getByRole('dialog').getByText('Food: Super Healthy; wine not rated')).toBeVisible();
      await check('why');
      await tap(page, 'Close');

      await tap(page, /^Wine, /);
      await expect(control(page, 'Remove')).toBeInViewport({ ratio: 1 });
      await check('drink');
      await tap(page, 'ml');
      await field(page, 'Amount').fill('100');
      await tap(page, 'Plus');
      await page.keyboard.type('30');
      await expect(field(page, 'Amount')).toHaveValue('100+30');
      await expect(text(page, '= 130')).toBeVisible();
      await check('sum');
      await tap(page, 'Done');
      await expect(control(page, /^Wine, .*130 ml/)).toBeVisible();

      await tap(page, 'Quick add', 'tab');
      for (const label of ['Protein g', 'Carbs g', 'Fat g']) await field(page, label).fill('5 x 2');
      await expect(field(page, 'Protein g')).toHaveValue('10');
      await check('label');
      await tap(page, 'Add to meal');
      await expect(control(page, /^Quick add, .*≈ 170 kcal/)).toBeVisible();

      await tap(page, 'Describe', 'tab');
      await field(page, 'Describe your meal').fill('100 g salad and a glass of wine, 40 bananas');
      await tap(page, /^Bananas, /);
      await expect(control(page, 'Done')).toBeVisible();
      await check('doubt');
      await tap(page, /^Keep the amount/);
      await expect(text(page, 'Is this amount right?')).toHaveCount(0);
    });
  });
}
