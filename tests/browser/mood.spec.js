import { control, field, openApp, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';

const GOOD = 'Mood, good, 4 of 5';
const LOW = 'Energy, low, 2 of 5';

const expectPressed = (page, name, pressed = true) =>
  expect(control(page, name)).toHaveAttribute('aria-pressed', String(pressed));

const setClock = (page, clock) => page.clock.setSystemTime(new Date(`2027-01-06T${clock}:00+01:00`));

const openAt = async (page, clock) => {
  await setClock(page, clock);
  await openApp(page);
};

const rate = async (page, ...ratings) => {
  await tap(page, /^Mood, [^,]+$/);
  for (const rating of ratings) await tap(page, rating);
  await tap(page, /^Save (mood|energy)/);
  await control(page, /^Meals, /).waitFor();
};

test('mood and energy: one rating takes 3 taps and both take 4', async ({ page }) => {
  await openApp(page);
  await rate(page, LOW);
  await expect(control(page, 'Energy, Low')).toBeVisible();
  await expect(control(page, 'Mood, nothing logged')).toBeVisible();
  await rate(page, GOOD, 'Energy, full, 5 of 5');
  await expect(control(page, 'Mood, Good')).toBeVisible();
  await expect(control(page, 'Energy, Full')).toBeVisible();
});

test('mood and energy: a rating is spoken with its word, number and state, and a second tap clears it', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Energy, nothing logged');
  await expectPressed(page, LOW, false);
  await tap(page, LOW);
  await expect(control(page, 'Energy', 'group').getByRole('button', { pressed: true })).toHaveAccessibleName(LOW);
  await tap(page, LOW);
  await tap(page, 'Save entry');
  await expect(text(page, 'Choose a rating or write a note.')).toBeVisible();
  await tap(page, 'Back');
  await expect(control(page, /^0 entries/)).toBeVisible();
  await expect(control(page, /Resume/)).toBeHidden();
});

test('mood and energy: a day of ratings stays on two tracks', async ({ page }) => {
  await openAt(page, '08:00');
  await rate(page, GOOD);
  await setClock(page, '12:00');
  await rate(page, 'Energy, drained, 1 of 5');
  await setClock(page, '22:30');
  await rate(page, 'Mood, low, 2 of 5');
  await expect(control(page, 'Energy, Drained')).toBeVisible();
  await tap(page, 'Mood, Low');
  await expect(text(page, /not recorded$/)).toHaveText([
    '22:30 · Night · energy not recorded',
    '12:00 · Afternoon · mood not recorded',
    '08:00 · Morning · energy not recorded',
  ]);
});

test('mood and energy: each is changed without the other, and delete has Undo', async ({ page }) => {
  await openApp(page);
  await rate(page, GOOD);
  await tap(page, /open Day view$/);
  await tap(page, /Mood: Good/);
  await tap(page, LOW);
  await tap(page, 'Save mood and energy');
  await tap(page, /Mood: Good · Energy: Low/);
  await tap(page, GOOD);
  await tap(page, 'Save energy');
  await tap(page, /Energy: Low.*mood not recorded/);
  await tap(page, 'Delete entry');
  await expect(text(page, 'Nothing logged yet—tap a tile.')).toBeVisible();
  await tap(page, 'Undo');
  await expect(control(page, /Energy: Low.*mood not recorded/)).toBeVisible();
});

test('mood and energy: another day has no preset part, and a note alone is Partial', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Previous day');
  await tap(page, 'Mood, nothing logged');
  await expect(control(page, /^Yesterday, change/)).toBeVisible();
  await expect(control(page, 'Part of day', 'group').getByRole('button', { pressed: true })).toHaveCount(0);
  await field(page, 'Note').fill('a'.repeat(2001));
  await tap(page, 'Save note');
  await expect(text(page, 'Use at most 2,000 characters.')).toBeVisible();
  await field(page, 'Note').fill('A quiet day');
  await tap(page, 'Save note');
  await tap(page, /open Day view$/);
  await expect(control(page, /Partial\s+A quiet day/)).toBeVisible();
});

test('mood and energy: a half-written entry survives leaving the screen and a kill', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Mood, nothing logged');
  await tap(page, GOOD);
  await field(page, 'Note').fill('Half a thou');
  await tap(page, 'Back');
  await control(page, /Resume: Mood and energy/).waitFor();
  await openApp(page);
  await expect(control(page, 'Mood, nothing logged')).toBeVisible();
  await tap(page, /Resume: Mood and energy/);
  await expectPressed(page, GOOD);
  await expect(field(page, 'Note')).toHaveValue('Half a thou');
  await control(page, 'Save mood').dblclick();
  await tap(page, 'Home', 'tab');
  await expect(control(page, /^1 entry/)).toBeVisible();
  await expect(control(page, /Resume/)).toBeHidden();
});

test.describe('after a journey', () => {
  // The zone is set through the browser's own protocol here, since Playwright's cannot change within a test.
  test.use({ timezoneId: async ({}, provide) => provide(undefined) }); // eslint-disable-line no-empty-pattern

  for (const [timezoneId, daysLater] of Object.entries({ 'America/Los_Angeles': 0, 'Asia/Tokyo': 1 })) {
    test(`mood and energy: 23:30 in Amsterdam keeps its date, time and part in ${timezoneId}`, async ({ page }) => {
      const phone = await page.context().newCDPSession(page);
      await phone.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Amsterdam' });
      await openAt(page, '23:30');
      await rate(page, GOOD);
      await phone.send('Emulation.setTimezoneOverride', { timezoneId });
      await openApp(page);
      expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe(timezoneId);
      if (daysLater > 0) await tap(page, 'Previous day');
      await tap(page, /^1 entry/);
      await tap(page, /Mood: Good.*23:30 · Night/);
      await tap(page, LOW);
      await tap(page, 'Save mood and energy');
      await expect(control(page, /Mood: Good · Energy: Low.*23:30 · Night/)).toBeVisible();
      await expect(control(page, /Wed 6 January, open Month/)).toBeVisible();
    });
  }
});
