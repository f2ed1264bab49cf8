import { FOOD_CATEGORIES } from '../../model/basics/foodCategories.js';
import { LANGUAGES } from '../../model/foods/names.js';
import { FOOD_GROUP_CODES } from '../../model/foods/groups.js';
import { HOUSEHOLD_UNITS } from '../../model/foods/units.js';
import { readCurationRows, splitList, splitWeights } from './curationFiles.js';
import { distinctNames } from './names.js';

const COLUMNS = ['id', ...LANGUAGES, 'group', 'category', 'tier', 'portions', 'extras'];
const TIERS = ['1', '2', '3', '4', '5'];
const MAX_PORTION_GRAMS = 10000;

const CUISINES = `american british caribbean chinese dutch french german greek indian indonesian italian japanese
  korean mexican middle-eastern north-african south-american spanish thai turkish vietnamese west-african`.split(/\s+/);

const isBetween = (text, low, high) => Boolean(text) && Number(text) >= low && Number(text) <= high;

const EXTRA_CHECKS = new Map([
  ['fv', (value) => isBetween(value, 0, 100)],
  ['sweetener', (value) => value === undefined],
  ['density', (value) => isBetween(value, 0.02, 2.2)],
  ['raw', Boolean],
  ['row', Boolean],
  ['cuisine', (value) => CUISINES.includes(value)],
]);

export const portionProblems = (portions) =>
  portions.flatMap(({ name, grams }, position) => [
    !HOUSEHOLD_UNITS.includes(name) && `unknown unit "${name}"`,
    !(grams > 0 && grams <= MAX_PORTION_GRAMS) && `portion "${name}" needs a weight in grams`,
    portions.findIndex((other) => other.name === name) < position && `portion "${name}" is given twice`,
  ]);

const problemsOf = (row, portions, extras) =>
  [
    ...LANGUAGES.map((lang) => splitList(row[lang]).length === 0 && `no ${lang} name`),
    !FOOD_GROUP_CODES.includes(row.group) && `unknown group "${row.group}"`,
    !FOOD_CATEGORIES.includes(row.category) && `unknown category "${row.category}"`,
    !TIERS.includes(row.tier) && `tier "${row.tier}" is not 1 to 5`,
    portions.length === 0 && 'no portion',
    ...portionProblems(portions),
    ...extras.map(([key, value]) => !EXTRA_CHECKS.get(key)?.(value) && `bad extra "${key}=${value ?? ''}"`),
  ].filter(Boolean);

const toEntry = (row, portions, extras) => ({
  id: row.id,
  rowId: extras.get('row') ?? row.id,
  place: row.place,
  names: Object.fromEntries(LANGUAGES.map((lang) => [lang, distinctNames(splitList(row[lang]))])),
  group: row.group,
  category: row.category,
  tier: Number(row.tier),
  portions: portions.map(({ name, grams }) => ({ unit: name, grams })),
  fruitVegPct: extras.has('fv') ? Number(extras.get('fv')) : null,
  sweetener: extras.has('sweetener'),
  density: extras.has('density') ? Number(extras.get('density')) : null,
  rawId: extras.get('raw') ?? null,
  cuisine: extras.get('cuisine') ?? null,
});

/** The well-formed lines of curation/foods, in order of id. Every fault is reported. */
export const readEntries = (curationFolder, report) =>
  readCurationRows(curationFolder, 'foods', COLUMNS, report)
    .flatMap((row) => {
      const portions = splitWeights(row.portions);
      const extras = splitList(row.extras).map((extra) => extra.split('='));
      const problems = problemsOf(row, portions, extras);
      problems.forEach((problem) => report(row.place, problem));
      return problems.length > 0 ? [] : [toEntry(row, portions, new Map(extras))];
    })
    .sort((a, b) => (a.id < b.id ? -1 : 1));
