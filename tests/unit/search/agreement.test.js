// Search and Describe share one matcher, so a food that is typed alone is the same food in both.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, shownName } from '../../../model/foods/names.js';
import { foods, phrasesOf } from '../parsing/meals.js';

const agree = (text, lang) => {
  const phrases = phrasesOf(text, lang);
  return phrases.length === 1 && phrases[0].food?.id === foods.search(text, { lang })[0]?.food.id;
};

test('a name with another language’s word in it', () => assert.ok(agree('pain au chocolate', 'en')));

test('common names with a dropped letter', () => {
  const common = foods.catalogue.all().filter(({ popularity }) => popularity >= 75);
  const cases = common.flatMap((food) =>
    LANGUAGES.map((lang) => [shownName(food, lang).replace(/(\p{L}{4})\p{L}(\p{L}{2})/u, '$1$2'), lang]),
  );
  const differing = cases.filter(([text, lang]) => !agree(text, lang));
  assert.ok(differing.length <= cases.length / 50, `${differing.length} of ${cases.length}: ${differing.join(' ')}`);
});
