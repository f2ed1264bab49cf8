import { control, openApp, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';

test('acceptance 1: a first launch opens on an empty Home for today, with no sign-in', async ({ page }) => {
  await openApp(page);
  await expect(control(page, /^Today, .*open Month/)).toBeVisible();
  await expect(control(page, /, nothing logged$/)).toHaveCount(7);
  await expect(text(page, 'Nothing logged yet—tap a tile.')).toBeVisible();
  await expect(page.getByText(/sign in|log in|account/i)).toHaveCount(0);
});

test('a second tab says that the diary is open elsewhere, and Retry opens it once the first is closed', async ({
  page,
  context,
}) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'The diary is open in another tab. Close that tab, then retry.')).toBeVisible();
  await page.close();
  await tap(second, 'Retry');
  await expect(control(second, /^Meals, /)).toBeVisible();
});

test('the browser is asked to keep the diary', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToKeep = true);
  });
  await openApp(page);
  expect(await page.evaluate(() => window.askedToKeep)).toBe(true);
});

test('tapping the open tab goes back to its first screen, and then to the top of that', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await tap(page, /^Credits/);
  await openTab(page, 'Settings');
  await expect(control(page, /^Credits/)).toBeInViewport();
  await expect(control(page, /^Language, /)).not.toBeInViewport();
  await openTab(page, 'Settings');
  await expect(control(page, /^Language, /)).toBeInViewport();
});
