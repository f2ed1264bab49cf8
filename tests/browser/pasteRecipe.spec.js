import { seriousProblems } from './support/access.js';
import { field, openApp, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';

const PAGE = `Weeknight chili
4.8 from 112 votes
Servings: 4
Ingredients
1 lb ground beef ($6.99)
1 large onion, finely diced
2 (14 oz) cans tomatoes, with their juices
1 can kidney beans, drained
1 tbsp olive oil, plus more for the pan
salt, to taste
To serve
½ cup sour cream
Method
Brown the beef in a heavy pot. Add the onion and cook until soft, then the rest.
Simmer for 40 minutes.`;

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const paste = async (page, recipe) => {
  await tap(page, 'New recipe');
  await field(page, 'Describe the ingredients').fill(recipe);
  await tap(page, 'Parse');
};

test('a pasted recipe is saved, scaled, shared and pasted back', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Recipes');
  await paste(page, PAGE);
  await expect(text(page, 'Tinned kidney beans')).toBeVisible();
  expect(await seriousProblems(page)).toEqual([]);
  await tap(page, 'Save recipe');

  await tap(page, 'Open Weeknight chili');
  await tap(page, 'Cook more servings');
  await tap(page, 'Cook more servings');
  await expect(text(page, '3 (14 oz) cans tomatoes, with their juices')).toBeVisible();
  expect(await seriousProblems(page)).toEqual([]);
  await tap(page, 'Share as text');
  await expect(text(page, 'The recipe is copied as text.')).toBeVisible();

  await tap(page, 'Back');
  await paste(page, await page.evaluate(() => navigator.clipboard.readText()));
  await expect(field(page, 'Servings it makes')).toHaveValue('6');
  await expect(text(page, '1½ lb ground beef ($6.99)')).toBeVisible();
});
