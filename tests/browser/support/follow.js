import { sheetAtRest } from './actions.js';

// Lets pages in other languages follow an English one. They find a control by its place, so they need no words.

// A place in React's tree, unlike one in the document, stays the same when a hint above it shows in one language only.
const definePlaces = () => {
  const pathOf = (fiber) => (fiber ? `${pathOf(fiber.return)}.${fiber.index}` : '');
  window.placeOf = (element) => pathOf(element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]);
};

const record = () => {
  window.steps = [];
  let down;
  const on = (type, listener) => window.addEventListener(type, listener, true);
  on('pointerdown', ({ target, timeStamp }) => {
    down = { place: window.placeOf(target.closest('[role=button], [role=tab], [aria-checked], input')), timeStamp };
  });
  on('pointerup', ({ timeStamp }) => window.steps.push({ place: down.place, held: timeStamp - down.timeStamp >= 800 }));
  on(
    'input',
    ({ target }) => target.type !== 'file' && window.steps.push({ place: window.placeOf(target), typed: target.value }),
  );
};

/** Call it before the app is opened. Gives a function that resolves to the steps since it was last called. */
export const recordSteps = async (page) => {
  for (const script of [definePlaces, record]) await page.addInitScript(script);
  return () => page.evaluate(() => window.steps.splice(0));
};

export const placeOf = (control) => control.evaluate((element) => window.placeOf(element));

const noteActivity = () => {
  const note = () => (window.lastActivity = performance.now());
  new MutationObserver(note).observe(document, { subtree: true, childList: true, characterData: true });
  for (const type of ['pointerup', 'input']) window.addEventListener(type, note, true);
};

/** A page of its own, on a phone with that `locale`. */
export const newFollower = async (browser, locale) => {
  const page = await (await browser.newContext({ locale })).newPage();
  // Several pages restore a diary at once.
  page.setDefaultTimeout(60000);
  for (const script of [definePlaces, noteActivity]) await page.addInitScript(script);
  return page;
};

// Longer than a double tap.
const QUIET_MS = 370;

/** Waits for quiet, since another control may stand in the place while a screen is changing. */
const controlAt = async (page, place) => {
  const control = await page.waitForFunction(
    ([wanted, quietMs]) =>
      performance.now() - window.lastActivity > quietMs &&
      [...document.querySelectorAll('[role], input, textarea')].find(
        (element) => element.checkVisibility() && window.placeOf(element) === wanted,
      ),
    [place, QUIET_MS],
    { polling: 50 },
  );
  await sheetAtRest(page);
  return control;
};

/** Takes the steps, and waits for the control at `arrival`. */
export const follow = async (page, steps, arrival) => {
  for (const { place, typed, held } of steps) {
    const control = await controlAt(page, place);
    await (typed == null ? control.click({ delay: held ? 800 : 0 }) : control.fill(typed));
  }
  await controlAt(page, arrival);
};
