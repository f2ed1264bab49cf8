import { control, openApp, openTab, sheetAtRest, tap } from './support/actions.js';
import { expect, test } from './support/test.js';

const [LIGHT_PAGE, DARK_PAGE] = ['rgb(248, 248, 248)', 'rgb(17, 20, 24)'];

const expectPage = (page, color) => expect(page.locator('body')).toHaveCSS('background-color', color);

test('the theme follows the phone until one is chosen, and a dark start is dark before the app has loaded', async ({
  page,
}) => {
  await openApp(page);
  await expectPage(page, LIGHT_PAGE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectPage(page, DARK_PAGE);
  await openTab(page, 'Settings');
  await tap(page, 'Light');
  await expectPage(page, LIGHT_PAGE);
  await page.emulateMedia({ colorScheme: 'light' });
  await tap(page, 'Dark');
  await expectPage(page, DARK_PAGE);
  await page.route('**/_expo/static/**', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await page.reload();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a sheet closes by a long drag or Back, and stays after a short one (motion: ${reducedMotion})`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page);
    const sheet = page.getByRole('dialog');
    const dragBy = async (points) => {
      await sheetAtRest(page);
      const { x, y } = await sheet.getByRole('heading').boundingBox();
      await page.mouse.move(x + 20, y + 10);
      await page.mouse.down();
      await page.mouse.move(x + 20, y + 10 + points, { steps: 8 });
      await page.waitForTimeout(200);
      await page.mouse.up();
    };
    await tap(page, /Mark done/);
    await control(page, 'Rest day').waitFor();
    await dragBy(30);
    await sheetAtRest(page);
    await expect(sheet).toBeVisible();
    await dragBy(120);
    await expect(sheet).toHaveCount(0);
    await tap(page, /Mark done/);
    await control(page, 'Rest day').waitFor();
    await page.keyboard.press('Escape');
    await expect(sheet).toHaveCount(0);
  });
}

test.describe('on an American phone', () => {
  test.use({ locale: 'en-US' });

  test('a new diary starts in pounds and ounces', async ({ page }) => {
    await openApp(page);
    await tap(page, 'Add a glass of water, 8 fl oz');
    await control(page, 'Water, 8 fl oz').waitFor();
    await openTab(page, 'Settings');
    await expect(page.getByLabel('Body weight (lb)')).toBeVisible();
  });
});
