import { seriousProblems } from './support/access.js';
import { control, field, hold, openApp, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';

const openAt = async (page, moment) => {
  await page.clock.install({ time: new Date(moment) });
  await openApp(page);
};

const enterNight = async (page) => {
  await tap(page, /^Sleep, /);
  await field(page, 'Bedtime').fill('23:30');
  await field(page, 'Wake time').fill('07:00');
};

test('acceptance 8: a regular activity prefills type, intensity and minutes', async ({ page }) => {
  await openApp(page);
  await tap(page, /^Activity, /);
  await tap(page, 'All types');
  await tap(page, 'Tennis');
  await tap(page, 'Vigorous');
  await field(page, 'Duration (minutes)').fill('1441');
  await tap(page, 'Save as regular', 'checkbox');
  await tap(page, 'Save activity');
  await expect(text(page, 'Enter 1 to 1,440 minutes.')).toBeVisible();
  await field(page, 'Duration (minutes)').fill('45');
  await tap(page, 'Save activity');
  await tap(page, /^Activity, 45 min/);
  await tap(page, /^Regular: Tennis/);
  await expect(field(page, 'Type')).toHaveValue('Tennis');
  await expect(control(page, 'Vigorous')).toHaveAttribute('aria-pressed', 'true');
  await expect(field(page, 'Duration (minutes)')).toHaveValue('45');
  await tap(page, /^Remove regular: Tennis/);
  await expect(control(page, /^Regular: Tennis/)).toBeHidden();
  await tap(page, 'Save activity');
  await expect(control(page, /^Activity, 90 min/)).toBeVisible();
});

test('without a weight, calories out points to Settings and the form is kept', async ({ page }) => {
  await openApp(page);
  await tap(page, /^Activity, /);
  await field(page, 'Type').fill('Moving house');
  await tap(page, 'Open Settings');
  await expect(control(page, 'Settings', 'heading')).toBeVisible();
  await tap(page, 'Home', 'tab');
  await tap(page, /Resume: Activity/);
  await expect(field(page, 'Type')).toHaveValue('Moving house');
});

test('acceptance 9: bedtime 23:30 and wake time 07:00 give 7 h 30 m, and a nap adds to it', async ({ page }) => {
  await openAt(page, '2027-01-06T16:00:00+01:00');
  await enterNight(page);
  await expect(text(page, '7 h 30 m')).toBeVisible();
  await tap(page, 'Quality, good, 4 of 5');
  await tap(page, 'Save sleep');
  await tap(page, 'Sleep, 7 h 30 m, Quality 4');
  await field(page, 'Hours').fill('2');
  await field(page, 'Minutes').fill('30');
  await tap(page, 'Quality, poor, 2 of 5');
  await tap(page, 'Save sleep');
  await expect(control(page, 'Sleep, 10 h 0 m, Quality 3.5')).toBeVisible();
});

for (const [date, duration] of Object.entries({ '2027-03-28': '6 h 30 m', '2027-10-31': '8 h 30 m' })) {
  test(`in Amsterdam, 23:30 to 07:00 is ${duration} waking on ${date}`, async ({ page }) => {
    await openAt(page, `${date}T10:00:00Z`);
    await enterNight(page);
    await tap(page, 'Save sleep');
    await expect(control(page, `Sleep, ${duration}`)).toBeVisible();
  });
}

test('a long press on the water tile adds a glass, with Undo', async ({ page }) => {
  await openApp(page);
  await hold(page, /^Water, /);
  await expect(control(page, 'Water, 250 ml')).toBeVisible();
  await tap(page, 'Undo');
  await expect(control(page, 'Water, nothing logged')).toBeVisible();
});

test('before 05:00, water goes to yesterday in one tap', async ({ page }) => {
  await openAt(page, '2027-01-06T00:40:00+01:00');
  await tap(page, /^Water, /);
  await tap(page, 'Yesterday');
  await tap(page, 'Add a glass, 250 ml');
  await expect(text(page, 'Logged on Tue 5 January')).toBeVisible();
  await tap(page, 'Done');
  await expect(control(page, 'Water, nothing logged')).toBeVisible();
  await tap(page, 'Previous day');
  await expect(control(page, 'Water, 250 ml')).toBeVisible();
});

test('no logger has a serious accessibility fault', async ({ page }) => {
  await openApp(page);
  for (const tile of ['Water', 'Activity', 'Sleep', 'Steps', 'Mood']) {
    await tap(page, `${tile}, nothing logged`);
    await tap(page, /change date/);
    expect(await seriousProblems(page)).toEqual([]);
    await tap(page, 'Back');
  }
});

test('a double tap on Save sleep stays on Home, and a quick tap elsewhere still counts', async ({ page }) => {
  await openApp(page);
  await tap(page, /^Sleep, /);
  await field(page, 'Hours').fill('7:30');
  await expect(text(page, 'That is 7 h 30 m.')).toBeVisible();
  const { x, y, width, height } = await control(page, 'Save sleep').boundingBox();
  const devtools = await page.context().newCDPSession(page);
  // Each press carries its own time, so that a busy machine cannot pull the two apart.
  const pressAt = async (timestamp) => {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await devtools.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        x: x + width / 2,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
      });
    }
  };
  const seconds = Date.now() / 1000;
  await pressAt(seconds);
  await control(page, 'Sleep, 7 h 30 m').waitFor();
  await pressAt(seconds + 0.1);
  await control(page, /^Water, /).click();
  await expect(control(page, /^Add a glass/)).toBeVisible();
});
