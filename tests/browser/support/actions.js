import { setTimeout as wait } from 'node:timers/promises';

// Screens behind the front one stay in the page, so everything here looks at what is visible only.

const matching = (name) => ({ name, exact: typeof name === 'string' });

export const control = (page, name, role = 'button') => page.getByRole(role, matching(name));

export const text = (page, words) =>
  page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });

export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

// A test taps faster than anyone, and the app takes two quick taps on one spot for a double tap.
const DOUBLE_TAP_MS = 370;
let lastTapAt = 0;

export const tapOn = async (target, options) => {
  await wait(Math.max(0, lastTapAt + DOUBLE_TAP_MS - Date.now()));
  await target.click(options);
  lastTapAt = Date.now();
};

export const tap = (page, name, role) => tapOn(control(page, name, role));

export const hold = (page, name) => control(page, name).click({ delay: 800 });

export const openTab = (page, title) => tap(page, title, 'tab');

/** Opens the app on Home; a second call is a restart. */
export const openApp = async (page) => {
  await page.goto('/');
  await control(page, /^Meals, /).waitFor();
};

/** As the browser's own text-size setting does. Call it before `openApp`. */
export const setTextScale = (page, scale) =>
  page.addInitScript((size) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${size}px }`);
    document.adoptedStyleSheets = [sheet];
  }, 16 * scale);

/** A finger moving sideways across the middle of the screen: -1 is to the right, for the day or month before. */
export const swipe = async (page, step, y = 300) => {
  const touch = await page.context().newCDPSession(page);
  const middle = page.viewportSize().width / 2;
  const at = (share) => [{ x: middle + step * (100 - 200 * share), y }];
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await touch.detach();
};

export const describeMeal = async (page, words) => {
  await tap(page, /^Meals, /);
  await field(page, 'Describe your meal').fill(words);
  await tap(page, 'Parse');
};

/** From Home or Day view: types a meal, parses and saves it, and lands in Day view. */
export const logMeal = async (page, words) => {
  await describeMeal(page, words);
  await tap(page, 'Save meal');
  await control(page, 'Day', 'heading').waitFor();
};

/** Resolves once an open sheet has slid into place. */
export const sheetAtRest = (page) =>
  page.waitForFunction(() =>
    [...document.querySelectorAll('[role=dialog] [style*=translateY]')].every(
      (sheet) => sheet.style.transform === 'translateY(0px)',
    ),
  );
