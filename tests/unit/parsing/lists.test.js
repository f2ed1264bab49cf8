// What must hold for any list of foods, however it is typed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { LANGUAGES, shownName } from '../../../model/foods/names.js';
import { MAX_ITEM_GRAMS, plausibleRange } from '../../../model/foods/portions.js';
import { REGIONS } from '../../../model/foods/regions.js';
import { foods, phrasesOf, summedPhrases } from './meals.js';

const check = (property, numRuns = 300) => fc.assert(property, { seed: 20270106, numRuns });

// A name with a comma or a slash is itself a list.
const isOneName = (food) => LANGUAGES.every((lang) => !/[,/()]/.test(shownName(food, lang)));
const common = foods.catalogue.all().filter((food) => food.popularity >= 60 && isOneName(food));
const AMOUNTS = ['', '', '', '2 ', '150 g ', '1,5 ', '3x '];

const list = fc.record({
  lang: fc.constantFrom(...LANGUAGES),
  items: fc.array(fc.record({ amount: fc.constantFrom(...AMOUNTS), food: fc.constantFrom(...common) }), {
    minLength: 2,
    maxLength: 6,
  }),
});

const textsOf = ({ lang, items }) => items.map(({ amount, food }) => amount + shownName(food, lang));

const mealOf = (text, lang) =>
  summedPhrases(text, lang).map(({ food, quantity, unit, grams }) => [food?.id, quantity, unit, grams].join(' '));

test('no typed food is lost', () =>
  check(
    fc.property(list, (meal) => {
      const phrases = phrasesOf(textsOf(meal).join(', '), meal.lang);
      assert.ok(phrases.filter(({ food }) => food).length >= meal.items.length, textsOf(meal).join(', '));
    }),
  ));

test('commas, lines, slashes, list numbers, a leading time and a final full stop give the same meal', () => {
  const layouts = [
    (texts) => texts.join('\n'),
    (texts) => texts.join('\r\n'),
    (texts) => texts.join(' / '),
    (texts) => texts.map((text, place) => `${place + 1}) ${text}`).join(' '),
    (texts) => texts.map((text, place) => `${place + 1}. ${text}`).join('\n'),
    (texts) => texts.map((text) => `- ${text}`).join('\n'),
    (texts) => `12.30 ${texts.join(', ')}`,
    (texts) => `8:15 ${texts.join(', ')}`,
    (texts) => `${texts.join(', ')}.`,
  ];
  check(
    fc.property(list, (meal) => {
      const texts = textsOf(meal);
      const plain = mealOf(texts.join(', '), meal.lang);
      for (const layout of layouts) assert.deepEqual(mealOf(layout(texts), meal.lang), plain, layout(texts));
    }),
    150,
  );
});

test('so does another order of the foods', () =>
  check(
    fc.property(list, (meal) => {
      const texts = textsOf(meal);
      const [one, other] = [texts, [...texts].reverse()].map((order) => mealOf(order.join(', '), meal.lang).sort());
      assert.deepEqual(other, one, texts.join(', '));
    }),
  ));

test('one of any food is never lighter than half of it', () => {
  const lighter = foods.catalogue.all().filter(({ id, nameEn }) => {
    const [one, half] = ['a', 'half a'].map((amount) =>
      phrasesOf(`${amount} ${nameEn}`).find(({ food }) => food?.id === id),
    );
    return one && half && one.grams < half.grams;
  });
  assert.deepEqual(
    lighter.map(({ nameEn }) => nameEn),
    [],
  );
});

test('no unmarked item leaves its plausible range', () => {
  const amount = fc.oneof(
    fc.constantFrom('', 'a', 'half a', 'a large', 'a bowl of', 'a pinch of', '3 slices of', '2 cups of', 'a whole'),
    fc.tuple(fc.nat(99999), fc.constantFrom('', 'g', 'ml', 'kg', 'x')).map((parts) => parts.join(' ')),
  );
  const item = fc.tuple(amount, fc.constantFrom(...common), fc.constantFrom(',', 'with', 'and', 'on'));
  check(
    fc.property(fc.array(item, { minLength: 1, maxLength: 4 }), fc.constantFrom(null, ...REGIONS), (items, region) => {
      const text = items.map(([typed, { nameEn }, joiner]) => `${typed} ${nameEn} ${joiner}`).join(' ');
      for (const { food, grams, amountUnsure } of summedPhrases(text, 'en', { foods: bundledFoods(region) })) {
        const [least, most] = food ? plausibleRange(food) : [0, MAX_ITEM_GRAMS];
        assert.ok(grams <= MAX_ITEM_GRAMS && (amountUnsure || (grams >= least && grams <= most)), `${text}: ${grams}`);
      }
    }),
    600,
  );
});
