import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { gramsPerUnit, isDrink } from '../../../model/foods/portions.js';
import { REGIONS } from '../../../model/foods/regions.js';
import { parseMeal } from '../../../model/parsing/parseMeal.js';

const mlOf = (food, grams) => Math.round(grams / gramsPerUnit(food, 'ml'));

// 8, 16, 17 and 20 fl oz, and an imperial pint.
const ML_OF_OUNCE_SIZES = [237, 473, 503, 591, 568];

test('every can, bottle and pint holds a size that drinks are sold in', () => {
  const odd = [null, ...REGIONS].flatMap((region) =>
    bundledFoods(region)
      .catalogue.all()
      .filter(isDrink)
      .flatMap((food) =>
        food.portions
          .filter(({ unit }) => ['can', 'bottle', 'pint'].includes(unit))
          .map(({ unit, grams }) => ({ region, name: food.nameEn, unit, ml: mlOf(food, grams) })),
      )
      .filter(({ ml }) => ml % 5 !== 0 && !ML_OF_OUNCE_SIZES.includes(ml)),
  );
  assert.deepEqual(odd, []);
});

test('everyday drinks hold what their can or measure says', () => {
  for (const [region, text, ml] of [
    ['GB', 'a can of coke', 330],
    ['US', 'a can of coke', 355],
    ['US', 'a can of diet coke', 355],
    ['GB', 'a glass of red wine', 175],
    ['GB', 'a shot of vodka', 25],
    ['US', 'a shot of vodka', 44],
    ['NL', 'een glas melk', 200],
    ['FR', 'un demi de bière', 250],
    ['FR', 'un cidre', 150],
    ['FR', 'une bouteille de cidre', 750],
    ['FR', 'une bouteille de vin rouge', 750],
  ]) {
    const [{ food, grams }] = parseMeal(text, { foods: bundledFoods(region), lang: 'en' }).phrases;
    assert.equal(mlOf(food, grams), ml, `${text} in ${region}`);
  }
});
