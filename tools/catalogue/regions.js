// curation/regions.psv: what words mean, and what portions weigh, in one country and not in another.
import { listedGrams, reweighed } from '../../model/foods/portions.js';
import { REGIONS } from '../../model/foods/regions.js';
import { SIZE_UNITS } from '../../model/foods/units.js';
import { readCurationFile, splitList, splitWeights } from './curationFiles.js';
import { portionProblems } from './entries.js';
import { surveyPortions } from './portions.js';

const SORT_PREFIX = 'sort:';
const ANY_FOOD = '*';
/** In place of portions: the household measures of the food's own FNDDS row. */
const SURVEY = 'fndds';

/** The rows, each with its list of `regions`, and with `covers(food)` where it gives portions and no names. */
export const readRegions = ({ folder, report, idOf }, sorts) =>
  readCurationFile(folder, 'regions.psv', ['regions', 'names', 'lang', 'food', 'portions'], report).map((line) => {
    const row = { ...line, regions: splitList(line.regions) };
    if (row.names) return row;
    const targets = splitList(row.food).map((target) =>
      target.startsWith(SORT_PREFIX) ? target.slice(SORT_PREFIX.length) : (idOf(target) ?? target),
    );
    const problems = [
      ...row.regions.map((region) => !REGIONS.includes(region) && `unknown region "${region}"`),
      ...targets.map((one) => !(one === ANY_FOOD || one.includes(':') || sorts[one]) && `unknown food "${one}"`),
      ...(row.portions === SURVEY ? [] : portionProblems(splitWeights(row.portions))),
    ];
    problems.filter(Boolean).forEach((problem) => report(row.place, problem));
    return { ...row, covers: ({ id, sort }) => [ANY_FOOD, id, sort].some((target) => targets.includes(target)) };
  });

const changesOf = (row, food, tableRow) =>
  row.portions === SURVEY
    ? surveyPortions(food, tableRow)
    : splitWeights(row.portions).map(({ name, grams }) => ({ unit: name, grams }));

/** The portions that differ in each region, and its `range` widened to hold them. A later row wins. */
export const portionsByRegion = (food, tableRow, rows) => {
  const inRegion = (region) =>
    rows
      .filter((row) => row.covers?.(food) && row.regions.includes(region))
      .reduce((portions, row) => reweighed(portions, changesOf(row, food, tableRow)), food.portions);
  const isChanged = ({ unit, grams }) => listedGrams(food, unit) !== grams;
  const differing = REGIONS.map((region) => [region, inRegion(region)]).filter(
    ([, portions]) => JSON.stringify(portions) !== JSON.stringify(food.portions),
  );
  const eatenAtOnce = [food.portions, ...differing.map(([, portions]) => portions)].flatMap((portions) =>
    portions.filter(({ unit }, place) => place === 0 || SIZE_UNITS.includes(unit)).map(({ grams }) => grams),
  );
  return {
    portionsByRegion: Object.fromEntries(differing.map(([region, portions]) => [region, portions.filter(isChanged)])),
    range: [Math.min(food.range[0], ...eatenAtOnce), Math.max(food.range[1], ...eatenAtOnce)],
  };
};
