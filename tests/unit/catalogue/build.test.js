import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openCatalogue } from '../../../model/foods/catalogue.js';
import { openFoods } from '../../../model/foods/foods.js';
import { CURATION_FILES, FOOD_LINES, INGREDIENT_LINES, SOURCE_FILES } from './madeUpSources.js';

const BUILDER = fileURLToPath(new URL('../../../tools/catalogue/build.js', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'catalogue-'));
after(() => rmSync(scratch, { recursive: true }));

const build = ({ foods = FOOD_LINES, moreFoods = [], ingredients = INGREDIENT_LINES, flags = [], more = {} } = {}) => {
  const ids = [...new Set([...foods, ...moreFoods].map((line) => line.split('|')[0]))].sort();
  const folder = mkdtempSync(join(scratch, 'run-'));
  const foodFile = (lines) => ['id|en|nl|es|fr|group|category|tier|portions|extras', ...lines].join('\n');
  const files = {
    ...SOURCE_FILES,
    'foods/a.psv': foodFile(foods),
    'foods/b.psv': foodFile(moreFoods),
    'ingredients/a.psv': ['id|ingredients', ...ingredients].join('\n'),
    'facts/a.psv': ['id|sort|traits|twins|base|range', ...ids.map((id) => `${id}|dish||||5-500`)].join('\n'),
    ...CURATION_FILES,
    ...more,
  };
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), text);
  }
  const out = join(folder, 'out');
  const options = ['--sources', folder, '--curation', folder, '--out', out, ...flags];
  const { status, stderr } = spawnSync(process.execPath, [BUILDER, ...options], { encoding: 'utf8' });
  return { status, stderr, wrote: existsSync(out), read: (name) => readFileSync(join(out, name), 'utf8') };
};

const built = build();
const catalogue = openCatalogue(JSON.parse(built.read('foods.json')));

const assertHas = (id, expected) => {
  const food = catalogue.byId(id);
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((field) => [field, food[field]])), expected);
};

test('a food joins its curated line to its table row', () => {
  assert.deepEqual(catalogue.byId('ciqual:10'), {
    id: 'ciqual:10',
    nameEn: 'Cheese',
    aliases: { en: ['hard cheese'], nl: ['Kaas'], es: ['Queso'], fr: ['Fromage'] },
    group: 'dairy',
    cuisine: 'dutch',
    kcal100: 380,
    kj100: 1600,
    protein100: 25.5,
    carbs100: 0,
    sugar100: 0.1,
    fat100: 30,
    satFat100: 20,
    fibre100: 0,
    sodiumMg100: 600,
    estimatedSodiumMg100: null,
    fruitVegPct: 0,
    category: 'cheese',
    sweetener: false,
    nutriScore: 14,
    nutriGrade: 'D',
    popularity: 90,
    source: { table: 'ciqual', code: '10' },
    portions: [{ unit: 'slice', grams: 20 }],
    density: null,
    rawId: null,
    ingredients: null,
    hasRegionalPortions: false,
    sort: 'dish',
    traits: [],
    twins: {},
    base: null,
    range: [5, 500],
  });
});

test('a food is unpacked once, and an unknown id gives null', () => {
  assert.equal(catalogue.size, FOOD_LINES.length);
  assert.equal(catalogue.byId('ciqual:10'), catalogue.at(0));
  assert.equal(catalogue.byId('ciqual:11'), null);
});

test("fibre is taken out of USDA's carbohydrate only", () => {
  assertHas('fndds:1', { carbs100: 47, kcal100: 250 });
  assertHas('sr28:01001', { carbs100: 70 });
  assertHas('swiss:7', { carbs100: 11 });
});

test("missing stays null, with no grade and the group's median as the sodium estimate", () => {
  assertHas('cofid:1-1', { sodiumMg100: null, fibre100: null, nutriGrade: null, estimatedSodiumMg100: 600 });
});

const builtWith = (moreFoods) => openCatalogue(JSON.parse(build({ moreFoods }).read('foods.json')));

test("CoFID's older fibre measure stands in only where it is too low to earn points", () => {
  const more = builtWith(
    ['3', '4'].map((code) => `cofid:1-${code}|${`Dish ${code}|`.repeat(4)}dishes|general|1|cup:99|`),
  );
  assert.deepEqual([more.byId('cofid:1-3').fibre100, more.byId('cofid:1-4').fibre100], [0.5, null]);
});

test('a food keeps its id when it takes another row, and names that row as its source', () => {
  const food = builtWith([`cofid:1-4|${'Loaf|'.repeat(4)}bread|general|1|slice:30|row=fndds:1`]).byId('cofid:1-4');
  assert.deepEqual([food.kcal100, food.source], [250, { table: 'fndds', code: '1' }]);
});

test('a recipe is the weighted mean of its ingredients, and unknown where one of them is', () => {
  const ingredients = [
    { foodId: 'fndds:1', share: 0.75 },
    { foodId: 'cofid:1-1', share: 0.25 },
  ];
  assertHas('recipe:toast', { kcal100: 243, fat100: 7.25, sodiumMg100: null, fibre100: null, ingredients });
});

test("a table dish keeps its row's values beside its ingredients", () => {
  const ingredients = [
    { foodId: 'fndds:1', share: 0.6667 },
    { foodId: 'ciqual:10', share: 0.3333 },
  ];
  assertHas('fndds:2', { kcal100: 300, fruitVegPct: 14, ingredients });
});

test("the fruit and vegetable estimate is no more than a food's water allows", () => {
  assertHas('fndds:1', { fruitVegPct: 40 });
});

test('tables add household measures and densities after the curated portions', () => {
  const units = (id) => catalogue.byId(id).portions.map(({ unit, grams }) => `${unit}:${grams}`);
  assert.deepEqual(units('fndds:1'), ['slice:35', 'cup:48', 'large:43']);
  assert.deepEqual(units('sr28:01001'), ['serving:15', 'piece:3']);
  assertHas('fndds:1', { density: 0.2 });
  // A drink keeps to the gram a millilitre of its curated glass.
  assertHas('swiss:7', { density: 1 });
});

test('popularity follows the tier, then the survey', () => {
  const ids = ['ciqual:10', 'fndds:1', 'fndds:2', 'swiss:7', 'sr28:01001'];
  assert.deepEqual(
    ids.map((id) => catalogue.byId(id).popularity),
    [90, 80, 70, 50, 10],
  );
});

test('the same input gives the same bytes, and a correction gives a new version', () => {
  const again = build();
  assert.equal(again.read('foods.json'), built.read('foods.json'));
  assert.equal(again.read('index.json'), built.read('index.json'));

  const corrected = build({ foods: FOOD_LINES.map((line) => line.replace('slice:20', 'slice:25')) });
  assert.notEqual(JSON.parse(corrected.read('foods.json')).version, catalogue.version);
});

test('--check writes nothing', () => {
  const { status, wrote } = build({ flags: ['--check'] });
  assert.deepEqual({ status, wrote }, { status: 0, wrote: false });
});

test('every error is listed at once with its place, and nothing is written', () => {
  const line = (id, name, rest = 'dishes|general|1|serving:100|') => `${id}|${name}|${name}|${name}|${name}|${rest}`;
  const { status, stderr, wrote } = build({
    moreFoods: [
      line('cofid:1-2', 'Twin'),
      line('fndds:1', 'Again'),
      line('fndds:3', 'PAÍN'),
      line('fndds:4', 'Rich'),
      line('fndds:5', 'Odd', 'meals|tasty|9|bucket:5;piece:x|cuisine=martian'),
      line('ciqual:99', 'Late'),
      line('recipe:loop', 'Loop', 'dishes|general|1|serving:100|raw=fndds:8'),
      line('recipe:pool', 'Pool'),
      'recipe:short|Short',
    ],
    ingredients: [
      'fndds:2|bread:10;apple juice:90',
      'recipe:loop|bread:1;pool:1',
      'recipe:pool|bread:1;loop:1',
      'recipe:toast|bread:30;ham:10',
    ],
  });
  assert.deepEqual({ status, wrote }, { status: 1, wrote: false });
  [
    /foods\/b.psv:2: unknown code cofid:1-2/,
    /foods\/b.psv:3: duplicate id fndds:1, also at foods\/a.psv:4/,
    /foods\/b.psv:4: name clash: fr "PAÍN" .* foods\/a.psv:4/,
    /foods\/b.psv:4: impossible row .* nutrients over 100 g/,
    /foods\/b.psv:5: impossible row .* far from its macros/,
    /foods\/b.psv:6: unknown group "meals"/,
    /foods\/b.psv:6: unknown category "tasty"/,
    /foods\/b.psv:6: tier "9"/,
    /foods\/b.psv:6: unknown unit "bucket"/,
    /foods\/b.psv:6: portion "piece" needs a weight/,
    /foods\/b.psv:6: bad extra "cuisine=martian"/,
    /foods\/b.psv:7: not sorted/,
    /foods\/b.psv:8: raw=fndds:8 is not/,
    /foods\/b.psv:10: 2 columns, not 10/,
    /ingredients\/a.psv:2: the ingredients of Cheese sandwich give 66 kcal/,
    /ingredients\/a.psv:4: ingredient recipe:loop .* contains this dish/,
    /ingredients\/a.psv:5: unknown ingredient "ham"/,
  ].forEach((error) => assert.match(stderr, error));
});

test('a region has its own portions, meanings and products, and a retired id leads to its successor', () => {
  const [asset, index] = ['foods.json', 'index.json'].map((name) => JSON.parse(built.read(name)));
  const foodsIn = (region) => openFoods(openCatalogue(asset, region), index);
  const usualGrams = (region, id) => foodsIn(region).byId(id).portions[0].grams;
  assert.deepEqual(
    [usualGrams(null, 'fndds:1'), usualGrams('US', 'fndds:1'), usualGrams('MX', 'swiss:7')],
    [35, 28, 300],
  );
  assert.deepEqual(
    ['GB', 'US'].map((region) => foodsIn(region).search('crackers')[0].food.nameEn),
    ['Bread', 'Crackers'],
  );
  const [{ food, matchedName }] = foodsIn('IE').search('lunch box');
  assert.deepEqual(
    [matchedName, food.portions[0].grams, food.sides],
    ['Lunch Box', 150, [{ foodId: 'swiss:7', grams: 200 }]],
  );
  assert.equal(catalogue.byId('ciqual:9').id, 'ciqual:10');
});

test('wrong facts, names and regions are refused with their place', () => {
  const { stderr } = build({
    more: {
      'facts/a.psv': 'id|sort|traits|twins|base|range\nciqual:10|gadget|shiny|meatless=Tofu||30-10',
      'names/gb-ie.psv': 'names|lang|food|portions|sides\nbread|en|Cheese||\nNosh|de|Pie|bucket:1|',
      'regions.psv': 'regions|names|lang|food|portions\nXX|||sort:gadget|cup:1',
      'retired.psv': 'id|successor\nfndds:1|fndds:9',
    },
  });
  [
    /facts\/a.psv:2: unknown sort "gadget"/,
    /facts\/a.psv:2: unknown trait "shiny"/,
    /facts\/a.psv:2: the meatless twin is no catalogue food/,
    /facts\/a.psv:2: the range must be/,
    /foods\/a.psv:4: fndds:1 has no row in facts/,
    /names\/gb-ie.psv:2: name clash: "bread"/,
    /names\/gb-ie.psv:3: unknown language "de"/,
    /names\/gb-ie.psv:3: unknown food "Pie"/,
    /regions.psv:2: unknown region "XX"/,
    /regions.psv:2: unknown food "gadget"/,
    /retired.psv:2: fndds:1 is retired/,
    /retired.psv:2: fndds:9 is not/,
  ].forEach((error) => assert.match(stderr, error));
});

test('the pantry is built with ids for names, and each of its faults is named with its line', () => {
  const { names, foods } = JSON.parse(built.read('pantry.json'));
  assert.deepEqual([names.en[0][0], catalogue.byId(names.en[0][1]).nameEn], ['loaf;heel bread', 'Bread']);
  assert.deepEqual(foods, { 'ciqual:10': { portions: { cup: 113 }, edible: 0.9 } });
  const { stderr, wrote } = build({
    more: {
      'pantry/en.psv': 'names|food|portions\nloaf|Bread|\nLoaf|Toast|',
      'pantry/foods.psv': 'foods|twins|portions|drained|edible\nCheese|melted=Bread||60|',
    },
  });
  assert.equal(wrote, false);
  for (const fault of [
    /en.psv:3: "loaf" is also at/,
    /en.psv:3: unknown food/,
    /:2: unknown twin/,
    /:2: "60" is no share/,
  ])
    assert.match(stderr, fault);
});
