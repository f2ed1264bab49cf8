import { control, field, openApp, tap, tapOn } from './support/actions.js';
import { expect, test } from './support/test.js';

test.use({ locale: 'fr-FR' });

test('on a first launch, Search offers popular foods and names them in the phone’s language', async ({ page }) => {
  await openApp(page);
  await tap(page, /^Meals, /);
  await tap(page, 'Search', 'tab');
  await tap(page, 'Spanish');
  await expect(control(page, /^Add /)).toHaveCount(15);
  await field(page, 'Search foods').fill('apple');
  await expect(control(page, /^Add /).first()).toHaveAccessibleName(/^Add Apple, Pomme, /);
  await tapOn(control(page, /^Add /).first());
  await expect(control(page, 'Relink Pomme')).toBeVisible();
  await expect(field(page, 'Search foods')).toHaveValue('apple');
});
