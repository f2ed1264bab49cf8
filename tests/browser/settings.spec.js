import { control, field, openApp, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';

test('typed settings are kept by leaving the screen, and are still there after a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, 'lb');
  await field(page, 'Step goal').fill('many');
  await field(page, 'Glass size (ml)').click();
  await expect(text(page, 'Enter a whole number, such as 250.')).toBeVisible();
  await expect(field(page, 'Glass size (ml)')).toBeFocused();
  await field(page, 'Step goal').fill('6 000');
  await field(page, 'Body weight (lb)').fill('154,5');
  await openTab(page, 'Home');
  await expect(text(page, 'Body weight saved')).toBeVisible();
  await openApp(page);
  await openTab(page, 'Settings');
  await expect(field(page, 'Body weight (lb)')).toHaveValue('154.5');
  await expect(field(page, 'Step goal')).toHaveValue('6000');
});

test('a Library link asks for a new tab, and says so when offline', async ({ page, context }) => {
  // Noted and not opened, so that the test reaches no other site.
  await page.addInitScript(() => {
    window.open = (...opened) => Object.assign(window, { opened });
  });
  await openApp(page);
  await openTab(page, 'Library');
  await tap(page, /^Sleep\. /);
  await tap(page, /^CDC/, 'link');
  const [url, ...how] = await page.evaluate(() => window.opened);
  expect([new URL(url).origin, ...how]).toEqual(['https://www.cdc.gov', '_blank', 'noopener,noreferrer']);
  await context.setOffline(true);
  await expect(async () => {
    await control(page, /^CDC/, 'link').click();
    await expect(text(page, /^You are offline\./)).toBeVisible({ timeout: 1000 });
  }).toPass();
});
