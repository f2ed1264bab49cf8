import { sheetAtRest } from './actions.js';

// Lets pages in other languages follow an English one. They find a control by its place, so they need no words.

const record = () => {
  const placeOf = (element) => {
    if (element.id === 'root') return '#root';
    if (element.role === 'dialog') return '[role=dialog]';
    return `${placeOf(element.parentElement)} > :nth-child(${[...element.parentElement.children].indexOf(element) + 1})`;
  };
  const steps = [];
  Object.assign(window, { placeOf, steps });
  let down;
  const on = (type, listener) => window.addEventListener(type, listener, true);
  on('pointerdown', ({ target, timeStamp }) => {
    down = { place: placeOf(target.closest('[role=button], [role=tab], [aria-checked]')), timeStamp };
  });
  on('pointerup', ({ timeStamp }) => steps.push({ place: down.place, held: timeStamp - down.timeStamp >= 800 }));
  on('input', ({ target }) => target.type !== 'file' && steps.push({ place: placeOf(target), typed: target.value }));
};

/** Call it before the app is opened. Gives a function that resolves to the steps since it was last called. */
export const recordSteps = async (page) => {
  await page.addInitScript(record);
  return () => page.evaluate(() => window.steps.splice(0));
};

export const placeOf = (control) => control.evaluate((element) => window.placeOf(element));

// Longer than a double tap.
const QUIET_MS = 370;

const quiet = (page) =>
  page.evaluate(
    (quietMs) =>
      new Promise((resolve) => {
        const finish = () => resolve(observer.disconnect());
        let timer = setTimeout(finish, quietMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, quietMs);
        });
        observer.observe(document.body, { subtree: true, childList: true });
      }),
    QUIET_MS,
  );

/** Takes the steps, and waits for the control at `arrival`. */
export const follow = async (page, steps, arrival) => {
  for (const { place, typed, held } of steps) {
    await (typed == null ? page.locator(place).click({ delay: held ? 800 : 0 }) : page.locator(place).fill(typed));
    await quiet(page);
  }
  await page.locator(arrival).waitFor();
  await sheetAtRest(page);
};
