import { AxeBuilder } from '@axe-core/playwright';

/** What axe-core finds serious or critical on the screen. */
export const seriousProblems = async (page) => {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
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
