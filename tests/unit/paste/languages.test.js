import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recipeOfText } from '../../../tools/lib/recipeOfText.js';
import { writtenRecipes } from './writtenRecipes.js';

const REGIONS = { nl: 'NL', es: 'ES', fr: 'FR' };

const fits = ({ food, grams }, { name, least, most }) =>
  food && name.test(food.nameEn) && least <= grams && grams <= most;

for (const { lang, name, servings, text, expected } of Object.keys(REGIONS).flatMap(writtenRecipes)) {
  test(`${name} is read line for line, on a phone of its country and on a British one`, () => {
    for (const read of [recipeOfText(text, lang, REGIONS[lang]), recipeOfText(text, 'en', 'GB')]) {
      const shown = read.items.map(({ line, food, grams }) => `${line} => ${food?.nameEn} ${grams}`);
      assert.equal(read.items.length, expected.length, shown.join('\n'));
      assert.deepEqual(
        shown.filter((_, place) => !fits(read.items[place], expected[place])),
        [],
      );
      assert.deepEqual([read.name, read.servings], [name, servings]);
      assert.ok(text.endsWith((read.notes ?? read.method).split('\n').at(-1)));
    }
  });
}
