import { control, field, tap, tapOn } from './support/actions.js';
import { expect, test } from './support/test.js';

test.use({ locale: 'fr-FR' });

test('on a first launch, Search offers popular foods and names them in the phone’s language', async ({ page }) => {
  await page.goto('/');
  await tap(page, /^Repas, /);
  await tap(page, 'Chercher', 'tab');
  await tap(page, 'Espagnole');
  await expect(control(page, /^Ajouter /)).toHaveCount(15);
  await field(page, 'Chercher un aliment').fill('apple');
  await expect(control(page, /^Ajouter /).first()).toHaveAccessibleName(/^Ajouter Apple, Pomme, /);
  await tapOn(control(page, /^Ajouter /).first());
  await expect(control(page, /^Réassocier «\sPomme\s»$/)).toBeVisible();
  await expect(field(page, 'Chercher un aliment')).toHaveValue('apple');
});
