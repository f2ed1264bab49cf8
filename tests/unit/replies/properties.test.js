import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MealItem } from '../../../model/basics/schemas/meals.js';
import { LANGUAGES, namesIn } from '../../../model/foods/names.js';
import { UNITS } from '../../../model/foods/units.js';
import { newDraft } from '../../../model/meals/draft.js';
import { itemRows } from '../../../model/meals/mealRows.js';
import { parseMeal } from '../../../model/parsing/parseMeal.js';
import { builtInReply, serverContext } from '../../../model/replies/builtIn.js';
import { replyItemOf } from '../../../model/replies/contract.js';
import { mergeReply } from '../../../model/replies/mergeReply.js';
import { describeInto, testContext } from '../../support/diary.js';
import { personalContext } from './personal.js';

const SPEECH = {
  en: { amounts: ['2', 'half a', 'a large', 'a glass of', '3 slices of', '6 oz'], joins: [' and ', ' with ', ' no '] },
  nl: { amounts: ['twee', 'een halve', 'een kom', '1,5 dl', '2 ons'], joins: [' en ', ' met ', ' zonder '] },
  es: { amounts: ['dos', 'media', 'un vaso de', 'una cucharada de'], joins: [' y ', ' con ', ' sin '] },
  fr: { amounts: ['deux', 'une demi', 'un bol de', 'une tranche de', '25 cl de'], joins: [' et ', ' avec ', ' sans '] },
};
// Words that mean another food in another language, the person's own, and no foods at all.
const AWKWARD = 'tortilla prune raisin pain chips lard pasta ui pan granola chili yoghurt milk laptop'.split(' ');

const { foods } = testContext();
const server = serverContext(foods);
const phones = LANGUAGES.flatMap((lang) => [{ ...testContext(), lang }, personalContext(lang)]);

const sentenceIn = (lang) => {
  const names = foods.catalogue.all().flatMap((food) => namesIn(food, lang));
  const part = fc.tuple(
    fc.constantFrom(', ', ' ', ...SPEECH[lang].joins),
    fc.constantFrom('', '', '', '150 g', ...SPEECH[lang].amounts),
    fc.oneof(
      fc.nat(names.length - 1).map((index) => names[index]),
      fc.constantFrom(...AWKWARD),
    ),
  );
  return fc
    .array(part, { minLength: 1, maxLength: 5 })
    .map((parts) => parts.map(([join, amount, name], index) => `${index ? join : ''}${amount} ${name}`).join(''));
};

const draftOn = (phone, text) =>
  describeInto(newDraft({ id: 'meal', date: phone.today, now: new Date() }), text, phone);

for (const lang of LANGUAGES) {
  test(`the built-in server’s reply to a meal in "${lang}" changes no draft on any phone`, () => {
    const property = fc.property(sentenceIn(lang), fc.constantFrom(...phones), (text, phone) => {
      const draft = draftOn(phone, text);
      const reply = JSON.parse(JSON.stringify(builtInReply(text, server)));
      assert.ok(mergeReply(draft, parseMeal(text, phone).phrases, reply, phone) === draft, `${phone.lang}: ${text}`);
    });
    fc.assert(property, { seed: 4, numRuns: 500, endOnFailure: true });
  });
}

test('whatever a reply says, every phrase keeps a row that can be stored, and every stated count stays', () => {
  const number = fc.oneof(fc.constantFrom(null, 0.5, 1, 2, 30, 150), fc.double());
  const change = fc.record(
    { label: fc.constantFrom(...AWKWARD), quantity: number, unit: fc.constantFrom('dollop', ...UNITS), grams: number },
    { requiredKeys: [] },
  );
  const changes = fc.array(change, { maxLength: 2 });
  let changed = 0;
  const property = fc.property(fc.oneof(...LANGUAGES.map(sentenceIn)), changes, (text, edits) => {
    const [phone] = phones;
    const draft = draftOn(phone, text);
    const { phrases } = parseMeal(text, phone);
    const reply = { items: phrases.map((phrase, index) => ({ ...replyItemOf(phrase), ...edits[index] })) };
    const merged = mergeReply(draft, phrases, reply, phone);
    if (merged !== draft) changed += 1;
    for (const row of itemRows(merged.items)) MealItem.parse({ ...row, mealId: draft.id });
    for (const before of draft.items) {
      const after = merged.items.find((item) => item.phraseKey === before.phraseKey);
      assert.ok(after.food || !before.food);
      if (before.quantity != null && !before.amountAssumed) assert.equal(after.quantity, before.quantity);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 1500, endOnFailure: true });
  assert.ok(changed > 0);
});
