import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measuredAmount } from '../../../model/foods/portions.js';
import { summariseItems } from '../../../model/meals/figures.js';
import { overrideNutrient } from '../../../model/meals/itemEdits.js';
import { blankItem, itemFromFood } from '../../../model/meals/items.js';
import { itemMovers } from '../../../model/nutrition/gradeReasons.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { gradeMix, mealGrade } from '../../../model/nutrition/mealGrade.js';
import { draftOf, testContext } from '../../support/diary.js';
import '../../support/english.js';
import { anyFood, foodNamed, madeUpItem } from '../../support/items.js';

const { formatIn } = await import('../../../viewmodel/common/unitFormat.js');
const { gradeBasis, knownGradeText, mainReason, notRatedReason } =
  await import('../../../viewmodel/foods/gradeWords.js');

const formatSalt = (figures, saltUnit) => formatIn({ saltUnit }).salt(figures);

const SEEDED = { seed: 2027, numRuns: 300 };

const scored = (gradeWeight, score, category = 'general') => ({
  gradeWeight,
  category,
  rating: { score },
  grade: 'C',
  kcal: 200,
});
const WATER = { ...scored(500, 0, 'water'), grade: 'A', kcal: 0, lightDrink: true };
const WINE = { gradeWeight: 150, grade: null, kcal: 120 };

for (const [meal, figures, mean, grade] of [
  ['chips and water', [scored(150, 5), WATER], 5, 'C'],
  ['salad and olive oil', [scored(150, -5), scored(10, 0, 'fat')], -4.625, 'A'],
  ['cornflakes and milk', [scored(30, 11), scored(150, -1, 'beverage')], 2.666667, 'C'],
  ['a burger and cola', [scored(220, 15), scored(330, 12, 'beverage')], 18.6, 'E'],
  ['bread, butter and cheddar', [scored(70, 6), scored(10, 20, 'fat'), scored(40, 16)], 10.5, 'D'],
  ['pasta, sauce and wine', [scored(250, -1), scored(100, 0), WINE], -0.714286, 'A'],
]) {
  test(`${meal} average ${mean}, which is ${grade}`, () => {
    const rating = mealGrade(figures);
    assert.deepEqual([rating.mean, rating.grade], [mean, grade]);
  });
}

test('unrated items are left out and named, until they hold over half of the kcal', () => {
  assert.equal(gradeBasis(mealGrade([scored(250, -1), scored(100, 0), WINE])), 'Based on 2 of 3 items');
  assert.equal(mealGrade([scored(100, 0), { ...WINE, kcal: 200 }]).grade, 'A');
  const rating = mealGrade([scored(100, 0), { ...WINE, kcal: 201 }]);
  assert.equal(rating.grade, null);
  assert.match(notRatedReason(rating), /Over half/);
});

test('a meal of light drinks takes the worst of their grades', () => {
  assert.equal(summariseItems(draftOf('water').items).grade, 'A');
  assert.equal(summariseItems(draftOf('water, black coffee').items).grade, 'B');
});

test('water gives no grade to a light drink that has none', () => {
  assert.equal(mealGrade([{ ...WINE, kcal: 15, lightDrink: true }, WATER]).grade, null);
});

test('an unrated meal says what is known of it', () => {
  const knownOf = (text) => knownGradeText(draftOf(text).items);
  assert.equal(summariseItems(draftOf('salad and a glass of wine').items).grade, null);
  assert.equal(knownOf('salad and a glass of wine'), 'Food: Super Healthy; wine not rated');
  assert.equal(knownOf('salad, water, wine, beer'), 'Food: Super Healthy; wine and beer not rated');
  assert.equal(knownOf('salad, wine, beer, whisky'), 'Food: Super Healthy; 3 items not rated');
  assert.equal(knownOf('3 beers, cola'), 'The rest: Very Unhealthy; beers not rated');
  for (const text of ['wine', 'wine, water', 'salad', '']) assert.equal(knownOf(text), null, text);
});

test('Why compares items with their meal by letter', () => {
  fc.assert(
    fc.property(fc.array(anyFood, { minLength: 2, maxLength: 5 }), (foods) => {
      const rating = mealGrade(foods.map((food) => itemFigures(itemFromFood(food, testContext()))));
      const { towardsA, towardsE, level } = itemMovers(rating);
      assert.equal(towardsA.length + towardsE.length + level.length, rating.counted.length);
      assert.ok([...towardsA, ...towardsE].every(({ grade }) => grade !== rating.grade));
    }),
    SEEDED,
  );
});

test('Why names the items and nutrients that moved a grade', () => {
  const { items } = draftOf('60 g white bread, 10 g butter, 40 g salami, 150 g tomato');
  const [bread, butter, salami, tomato] = items.map(itemFigures);
  assert.deepEqual(itemMovers(summariseItems(items).rating), {
    towardsE: [salami, butter],
    towardsA: [tomato],
    level: [bread],
  });
  assert.equal(
    mainReason(itemFigures(madeUpItem('Salami', 30, { satFat100: 9.5, sodiumMg100: 600 })).rating),
    'Mostly saturated fat and salt',
  );
});

test('half a gram with 38,000 mg of sodium per 100 g is 0.475 g of salt', () => {
  assert.equal(itemFigures(madeUpItem('Salt', 0.5, { sodiumMg100: 38000 })).saltG, 0.475);
});

test('estimated salt is marked on the item and its total, and only typed salt unlocks a grade', () => {
  const kebab = madeUpItem('Kebab', 200, { sodiumMg100: null, estimatedSodiumMg100: 400 });
  assert.equal(formatSalt(itemFigures(kebab), 'salt'), '≈ 2 g');
  assert.equal(
    formatSalt(summariseItems([kebab, madeUpItem('Roll', 100, { sodiumMg100: 400 })]), 'sodium'),
    '≈ 1,200 mg',
  );
  assert.equal(notRatedReason(itemFigures(kebab).rating), 'No value for salt');
  const { saltEstimated, grade } = itemFigures(overrideNutrient(kebab, 'saltG', 2));
  assert.deepEqual({ saltEstimated, grade }, { saltEstimated: false, grade: 'C' });
});

test('an overridden item is graded from its edited values per 100 g', () => {
  const apple = madeUpItem('Apple', 200, { kcal100: 50, kj100: 209 });
  assert.equal(itemFigures(apple).grade, 'A');
  assert.equal(itemFigures(overrideNutrient(apple, 'kcal', 600)).rating.points.energy, 3);
  assert.equal(itemFigures(overrideNutrient(apple, 'sugar', 104)).grade, 'D');
});

test('the grade mix counts leaves, leaves out plain water and has a segment for what is not rated', () => {
  const items = [...draftOf('water, apple, black coffee').items, blankItem('unknown', 'Laptop')];
  assert.deepEqual(gradeMix(items.map(itemFigures)), { A: 1, B: 1, C: 0, D: 0, E: 0, unrated: 1 });
});

const weighed = (food, grams) => ({ ...itemFromFood(food, testContext()), ...measuredAmount(null, grams) });
const anyItem = fc.tuple(anyFood, fc.integer({ min: 1, max: 600 })).map(([food, grams]) => weighed(food, grams));

test('a meal of one food has the grade that the catalogue gives that food', () => {
  for (const food of testContext().foods.catalogue.all()) {
    assert.equal(summariseItems([weighed(food, 70)]).grade, food.nutriGrade, food.nameEn);
  }
});

test('water or black coffee never improves a meal', () => {
  const drink = fc.constantFrom(...['water', 'black coffee'].map((name) => weighed(foodNamed(name), 500)));
  fc.assert(
    fc.property(fc.array(anyItem, { minLength: 1, maxLength: 5 }), drink, (items, added) => {
      const [before, after] = [items, [...items, added]].map((meal) => summariseItems(meal).grade);
      assert.ok(before == null ? after == null : after >= before, `${before} became ${after}`);
    }),
    SEEDED,
  );
});
