import { ACTIVITY_TYPES } from '../../model/diary/activities.js';
import { LANGUAGES } from '../../model/foods/names.js';
import { sampleBackup } from '../../tools/sample/diary.js';
import { seriousProblems, textOffScreen } from './support/access.js';
import { control, openApp, openTab, tap } from './support/actions.js';
import { follow, newFollower, placeOf, recordSteps } from './support/follow.js';
import { restoreBackup } from './support/backup.js';
import { expect, test } from './support/test.js';
import { keepPicture, tourApp } from './support/tour.js';
import { textsOn, wordingChecks } from './support/wording.js';

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

// The sample, the meal's slot and the offers follow the clock, and must be the same on every page and every run.
const TODAY = '2027-01-06';
const time = new Date(`${TODAY}T19:00:00Z`);

const TYPED_FIELDS = ['note', 'sourceText', 'name', 'nameEn', 'type', 'text', 'method', 'words'];

test('a chosen language shows at once, and a launch loads no other', async ({ page }) => {
  const scripts = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .filter((name) => name.endsWith('.js')),
    );
  await openApp(page);
  const inEnglish = await scripts();
  for (const url of inEnglish)
    expect((await (await page.request.get(url)).text()).includes('Instellingen')).toBe(false);
  await openTab(page, 'Settings');
  await tap(page, /^Language, /);
  await tap(page, 'Nederlands', 'radio');
  await expect(control(page, 'Taal', 'heading')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'nl');

  await page.reload();
  await control(page, 'Instellingen', 'tab').waitFor();
  expect((await scripts()).filter((url) => !inEnglish.includes(url))).toHaveLength(1);
});

test('the longest name of a month is whole on a middling phone', async ({ browser }) => {
  const page = await newFollower(browser, 'es-ES');
  await page.setViewportSize({ width: 375, height: 667 });
  await page.clock.install({ time: new Date('2026-09-16T12:00:00Z') });
  await page.goto('/');
  await tap(page, /abrir Mes$/);
  await control(page, /^Septiembre de 2026, /).waitFor();
  expect(await (await wordingChecks('es')).cutOff(page)).toEqual([]);
  await page.context().close();
});

test('in each language, every screen is translated, whole and accessible at 320 points', async ({ page, browser }) => {
  test.setTimeout(900000);
  const toured = process.env.TOUR_LANGUAGES?.split(',') ?? LANGUAGES.filter((language) => language !== 'en');
  const sample = sampleBackup(0.1, TODAY);
  const file = { name: 'sample.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(sample)) };
  const typed = Object.values(sample.tables)
    .flat()
    .flatMap((row) => TYPED_FIELDS.map((name) => row[name]))
    .filter((text) => !ACTIVITY_TYPES.includes(text));

  const followers = await Promise.all(
    toured.map(async (language) => {
      const { region } = new Intl.Locale(language).maximize();
      const own = await newFollower(browser, `${language}-${region}`);
      own.on('filechooser', (chooser) => chooser.setFiles(file));
      await own.clock.install({ time });
      await own.goto('/');
      await expect(own.locator('html')).toHaveAttribute('lang', language);
      return { language, own, ...(await wordingChecks(language)) };
    }),
  );
  const newSteps = await recordSteps(page);
  await page.clock.install({ time });
  await openApp(page);
  await restoreBackup(page, file);

  // The English page goes on to the next screen while the others are checked.
  let checks;
  await tourApp(page, async (screen, awaited) => {
    const [steps, arrival, english] = [await newSteps(), await placeOf(awaited), await textsOn(page)];
    typed.push(...steps.map((step) => step.typed));
    const typedSoFar = [...typed];
    const check = async ({ language, own, englishLeft, cutOff }) => {
      await test.step(`${language} follows to ${screen}`, () => follow(own, steps, arrival));
      await keepPicture(own, language, screen);
      const found = await Promise.all([
        englishLeft(own, english, typedSoFar),
        cutOff(own),
        textOffScreen(own),
        seriousProblems(own),
      ]);
      expect.soft(found.flat(), `${language}, ${screen}`).toEqual([]);
    };
    await checks;
    checks = Promise.all(followers.map(check));
  });
  await checks;
  for (const { own } of followers) await own.context().close();
});
