import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { parseMeal } from '../../../model/parsing/parseMeal.js';
import { builtInReply, serverContext } from '../../../model/replies/builtIn.js';
import { mergeReply } from '../../../model/replies/mergeReply.js';
import { describeInto, draftOf, testContext } from '../../support/diary.js';

const phone = { ...testContext(), foods: bundledFoods('US') };

const isKept = (text, reply) => {
  const draft = describeInto(draftOf(''), text, phone);
  return mergeReply(draft, parseMeal(text, phone).phrases, reply, phone) === draft;
};

test('a reply never undoes what a word means or a portion weighs in the phone’s region', () => {
  for (const text of ['chips', 'biscuit with jelly', 'cola', 'a slice of pizza'])
    assert.ok(isKept(text, builtInReply(text, serverContext(phone.foods))), text);
  assert.ok(isKept('chips', { items: [{ label: 'oven chips', quantity: 1, unit: 'serving', grams: 150 }] }));
  assert.ok(isKept('cola', { items: [{ label: 'cola', quantity: 1, unit: 'glass', grams: 200 }] }));
});
