import { replyOf } from '../support/server.js';
import { seriousProblems } from './support/access.js';
import { control, describeMeal, field, openApp, tap, text } from './support/actions.js';
import { expect, test } from './support/test.js';

const MEAL = '2 eggs, toast and coffee';
const THANKS = 'Thanks—will send when online.';

const sendFeedback = async (page, words) => {
  await tap(page, 'Send feedback');
  await field(page, 'Your feedback').fill(words);
  await tap(page, 'Send');
  await expect(text(page, THANKS)).toBeVisible();
  await tap(page, 'Send feedback');
};

test('acceptance 2: online, the text parses into three linked items whose kcal add up', async ({ page }) => {
  await openApp(page);
  const answered = page.waitForResponse('**/api/parse-meal');
  await describeMeal(page, MEAL);
  const response = await answered;
  expect(response.request().postDataJSON()).toEqual({ text: MEAL });
  expect((await response.json()).items).toHaveLength(3);

  const rows = control(page, /^(Eggs|Toast|Coffee), .* kcal/);
  await expect(rows).toHaveCount(3);
  await expect(rows.first()).toHaveAccessibleName(/egg, 2 pieces/i);
  const names = await rows.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  const total = names.reduce((sum, name) => sum + Number(/(\d+) kcal/.exec(name)[1]), 0);
  await expect(page.getByTestId('meal-total')).toHaveText(new RegExp(`\\b${total} kcal`));
});

test('a differing valid reply changes the draft', async ({ page }) => {
  const json = replyOf(['egg', 2, 'piece', 100], ['toast', 2, 'slice', 60], ['coffee', 1, 'cup', 240]);
  await page.route('**/api/parse-meal', (route) => route.fulfill({ json }));
  await openApp(page);
  await describeMeal(page, MEAL);
  await expect(control(page, /^Toast, .*about 60 g/)).toBeVisible();
});

test('with the server down, a meal parses and saves without an error', async ({ page, server }) => {
  await server.kill();
  await openApp(page);
  const failed = page.waitForEvent('requestfailed');
  await describeMeal(page, MEAL);
  await failed;
  await expect(page.getByRole('alert')).toHaveCount(0);
  await tap(page, 'Save meal');
  await expect(control(page, 'Day', 'heading')).toBeVisible();
});

test('acceptance 11: feedback written offline is sent at the next start online', async ({ page, context, server }) => {
  await openApp(page);
  await context.setOffline(true);
  await sendFeedback(page, 'Grades are easy to read.');
  await expect(text(page, /^Queued · /)).toBeVisible();
  // Chromium can lift its emulated offline state while the page is leaving, which would send it before the restart.
  await context.route('**/api/feedback', (route) => route.abort());
  await page.goto('about:blank');
  await context.setOffline(false);
  await context.unrouteAll();
  expect(server.feedback()).toEqual([]);

  await openApp(page);
  await tap(page, 'Send feedback');
  await expect(text(page, /^Sent · /)).toBeVisible();
  expect(server.feedback()).toMatchObject([{ text: 'Grades are easy to read.', screen: 'Home', mood: null }]);
});

test('queued feedback is sent on reconnecting, from a sheet that is accessible', async ({ page, context, server }) => {
  await openApp(page);
  await context.setOffline(true);
  await sendFeedback(page, 'Hello');
  await context.setOffline(false);
  await expect(text(page, /^Sent · /)).toBeVisible();
  expect(server.feedback()).toHaveLength(1);
  expect(await seriousProblems(page)).toEqual([]);
});
