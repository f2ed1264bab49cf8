// What the committed catalogue promises, whichever rows are corrected or added.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { LANGUAGES } from '../../../model/foods/names.js';
import { TABLE_TITLES } from '../../../model/foods/sources.js';
import { gradeFood } from '../../../model/nutrition/foodGrade.js';
import { readEntries } from '../../../tools/catalogue/entries.js';
import { nameKey } from '../../../tools/catalogue/names.js';
import { sum } from '../../../tools/catalogue/numbers.js';

const { catalogue } = bundledFoods();
const foods = catalogue.all();
const count = (isCounted) => foods.filter(isCounted).length;
const namesOf = (food, lang) => (lang === 'en' ? [food.nameEn, ...food.aliases.en] : food.aliases[lang]);
const ownerOf = (name, lang) => foods.find((food) => namesOf(food, lang).map(nameKey).includes(nameKey(name)));

test('it holds 3,500 to 3,899 foods, each from a named source', () => {
  assert.ok(foods.length >= 3500 && foods.length < 3900, `${foods.length} foods`);
  assert.ok(foods.every(({ source }) => TABLE_TITLES[source.table] || source.table === 'recipe'));
});

test('the asset has the names and default portions of the curation files', () => {
  const curation = fileURLToPath(new URL('../../../tools/catalogue/curation', import.meta.url));
  const entries = readEntries(curation, (place, problem) => assert.fail(`${place}: ${problem}`));
  assert.equal(entries.length, foods.length);
  for (const { id, names, portions } of entries) {
    const food = catalogue.byId(id);
    LANGUAGES.forEach((lang) => assert.deepEqual(namesOf(food, lang), names[lang]));
    assert.deepEqual(food.portions.slice(0, portions.length), portions);
  }
});

test("at least 90% are rated, with the grade that the app's rules give", () => {
  assert.ok(count((food) => food.nutriGrade) >= 0.9 * foods.length);
  for (const food of foods) {
    const { score, grade } = gradeFood(food);
    assert.deepEqual([food.nutriScore, food.nutriGrade], [score, grade], food.nameEn);
  }
});

test('under 10% are estimated from a recipe', () => {
  assert.ok(count(({ source }) => source.table === 'recipe') < 0.1 * foods.length);
});

test('at least 600 dishes split into catalogue foods whose shares add up to 1', () => {
  const dishes = foods.filter((food) => food.ingredients);
  assert.ok(dishes.length >= 600, `${dishes.length} dishes`);
  for (const { nameEn, ingredients } of dishes) {
    assert.ok(
      ingredients.every(({ foodId, share }) => catalogue.byId(foodId) && share > 0),
      nameEn,
    );
    assert.ok(Math.abs(sum(ingredients.map(({ share }) => share)) - 1) < 1e-9, nameEn);
  }
});

test('a sandwich splits into bread and a filling', () => {
  const groups = ownerOf('sandwich', 'en').ingredients.map(({ foodId }) => catalogue.byId(foodId).group);
  assert.ok(groups.includes('bread') && groups.length > 1 && !groups.includes('dishes'));
});

test('at least 16 cuisines have 15 foods, Dutch, Spanish and French among them', () => {
  const cuisines = [...new Set(foods.map(({ cuisine }) => cuisine))].filter(Boolean);
  const full = cuisines.filter((cuisine) => count((food) => food.cuisine === cuisine) >= 15);
  assert.ok(full.length >= 16);
  assert.ok(['dutch', 'spanish', 'french'].every((cuisine) => full.includes(cuisine)));
});

test('each of the 1,000 most eaten foods has a synonym', () => {
  const mostEaten = [...foods].sort((one, other) => other.popularity - one.popularity).slice(0, 1000);
  const bare = mostEaten.filter((food) => LANGUAGES.every((lang) => namesOf(food, lang).length === 1));
  assert.deepEqual(
    bare.map((food) => food.nameEn),
    [],
  );
});

test('a food that lacks sodium has an estimate but no grade', () => {
  const lacking = foods.filter((food) => food.sodiumMg100 === null);
  assert.ok(lacking.every((food) => food.estimatedSodiumMg100 !== null && food.nutriGrade === null));
  assert.ok(lacking.includes(ownerOf('sherbet sweets', 'en')));
});

test('no much eaten food goes unrated for want of a nutrient', () => {
  const isGradable = ({ category }) => !['alcohol', 'unlabelled', 'special'].includes(category);
  const unrated = foods.filter((food) => food.popularity > 60 && isGradable(food) && !food.nutriGrade);
  assert.deepEqual(unrated, []);
});

// The word in each language, then the kcal per 100 g and the default grams that fit what people mean by it.
const BARE_WORDS = [
  [
    ['egg', 'ei', 'huevo', 'œuf'],
    [130, 160],
    [45, 60],
  ],
  [
    ['milk', 'melk', 'leche', 'lait'],
    [40, 65],
    [150, 260],
  ],
  [
    ['bread', 'brood', 'pan', 'pain'],
    [230, 290],
    [25, 60],
  ],
  [
    ['rice', 'rijst', 'arroz', 'riz'],
    [110, 160],
    [120, 200],
  ],
  [
    ['pasta', 'pasta', 'pasta', 'pâtes'],
    [120, 170],
    [150, 250],
  ],
  [
    ['apple', 'appel', 'manzana', 'pomme'],
    [45, 65],
    [120, 190],
  ],
  [
    ['coffee', 'koffie', 'café', 'café'],
    [0, 6],
    [100, 250],
  ],
  [
    ['cheese', 'kaas', 'queso', 'fromage'],
    [300, 420],
    [15, 45],
  ],
  [
    ['chicken', 'kip', 'pollo', 'poulet'],
    [140, 220],
    [90, 160],
  ],
];

for (const [names, [leastKcal, mostKcal], [leastGrams, mostGrams]] of BARE_WORDS) {
  test(`"${names[0]}" means the everyday food and portion in every language`, () => {
    LANGUAGES.forEach((lang, position) => {
      const { nameEn, kcal100, portions } = ownerOf(names[position], lang);
      assert.ok(kcal100 >= leastKcal && kcal100 <= mostKcal, `${nameEn}: ${kcal100} kcal`);
      assert.ok(portions[0].grams >= leastGrams && portions[0].grams <= mostGrams, `${nameEn}: ${portions[0].grams} g`);
    });
  });
}

test('cooked staples point to a dry row', () => {
  for (const cooked of ['rice', 'pasta', 'lentils'].map((name) => ownerOf(name, 'en'))) {
    assert.ok(catalogue.byId(cooked.rawId).kcal100 > 2 * cooked.kcal100, cooked.nameEn);
  }
});
