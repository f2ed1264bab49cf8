import { AxeBuilder } from '@axe-core/playwright';
import { control } from './actions.js';

/** What axe-core finds serious or critical on the screen. */
export const seriousProblems = async (page) => {
  // By default, each check loads axe again and opens a second page to gather frames, which the app has none of.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode();
  const { violations } = await axe.options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

/** Text that runs off the side of the screen, outside anything that scrolls sideways. */
export const textOffScreen = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element != null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], input')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
      })
      .map((element) => `off screen: ${element.textContent}`);
  });

/** Text and controls that the page in front shows under its feedback button. A sheet covers them all. */
export const underFeedbackButton = async (page) => {
  if ((await page.getByRole('dialog').count()) > 0) return [];
  return control(page, 'Send feedback').evaluate((button) => {
    const { left, top, width, height } = button.getBoundingClientRect();
    const shares = [0.15, 0.5, 0.85];
    const points = shares.flatMap((across) => shares.map((down) => [left + width * across, top + height * down]));
    return [...new Set(points.flatMap((point) => document.elementsFromPoint(...point)))]
      .filter(
        (element) =>
          !button.contains(element) && element.matches('[dir=auto], input, svg, [role=button], [tabindex="0"]'),
      )
      .map((element) => `under the feedback button: ${element.textContent}`);
  });
};

/** Words of energy that are shown or spoken, outside fields and their captions. */
export const energyWords = (page) =>
  page.evaluate(() => {
    const isCaption = (element) => element.nextElementSibling?.matches('input, textarea');
    return [...document.querySelectorAll(':is([dir=auto], [aria-label]):not(input, textarea)')]
      .filter((element) => element.checkVisibility() && !isCaption(element))
      .map((element) => element.getAttribute('aria-label') ?? element.textContent)
      .filter((words) => /kcal|\bkJ|calorie/i.test(words));
  });
