import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { combineItems, editItem, newDraft, removeItem } from '../../../model/meals/draft.js';
import { setQuantity } from '../../../model/meals/amounts.js';
import { parseMeal } from '../../../model/parsing/parseMeal.js';
import { mergeReply } from '../../../model/replies/mergeReply.js';
import { readReply } from '../../../model/replies/readReply.js';
import { describeInto, testContext } from '../../support/diary.js';
import { replyOf } from '../../support/server.js';
import { personalContext } from './personal.js';

const MEAL = '2 eggs, toast and coffee';
const EGGS = ['egg', 2, 'piece', 100];
const TOAST = ['toast', 1, 'slice', 30];
const TWO_TOASTS = ['toast', 2, 'slices', 60];
const COFFEE = ['coffee', 1, 'cup', 240];

const parsed = (text, context = testContext()) => {
  const draft = describeInto(newDraft({ id: 'meal', date: context.today, now: new Date() }), text, context);
  const { phrases } = parseMeal(text, context);
  return {
    draft,
    merge: (reply, into = draft) => mergeReply(into, phrases, reply, context),
    refusal: (reply) => readReply(reply, phrases, context).refusal,
  };
};

const amountOf = ({ quantity, unit, grams }) => [quantity, unit, grams];

describe('a reply that is taken', () => {
  test('leaves the draft as it is when it agrees, in any order and wording', () => {
    const { draft, merge, refusal } = parsed(MEAL);
    const replies = [
      replyOf(EGGS, TOAST, COFFEE),
      replyOf(['Coffee', 1, 'Cups', 200], ['eggs', 2, 'large', 120], ['toast']),
      replyOf(['huevos', 100, 'grams', 100], TOAST, ['koffie', 1]),
    ];
    for (const reply of replies) {
      assert.equal(refusal(reply), undefined);
      assert.equal(merge(reply), draft);
    }
  });

  test('changes an assumed amount, which stays marked, and no other row', () => {
    const { draft, merge } = parsed(MEAL);
    const { items } = merge(replyOf(EGGS, TWO_TOASTS, COFFEE));
    assert.deepEqual(items[1], { ...draft.items[1], quantity: 2, unit: 'slice', grams: 60, amountAssumed: true });
    assert.equal(items[0], draft.items[0]);
    assert.equal(items[2], draft.items[2]);
  });

  test('links a closer kind of food, which is not remembered as the person’s choice', () => {
    const [eggs] = parsed(MEAL).merge(replyOf(['fried eggs', 2, 'piece', 100], TOAST, COFFEE)).items;
    assert.deepEqual([eggs.food.nameEn, eggs.linkUnsure, eggs.linkChosen], ['Fried egg', true, false]);
  });

  test('changes nothing more the second time, or when the text is parsed again', () => {
    const { merge } = parsed(MEAL);
    const reply = replyOf(EGGS, TWO_TOASTS, COFFEE);
    const merged = merge(reply);
    assert.equal(merge(reply, merged), merged);
    assert.deepEqual(describeInto(merged, MEAL).items, merged.items);
  });

  test('uses the catalogue’s weight for a portion when the reply’s is far from it', () => {
    const { draft, merge } = parsed('toast');
    assert.deepEqual(amountOf(merge(replyOf(['toast', 2, 'slice', 2])).items[0]), [
      2,
      'slice',
      2 * draft.items[0].grams,
    ]);
  });

  test('takes the weight alone when the unit is none of ours', () => {
    assert.deepEqual(amountOf(parsed('rice').merge(replyOf(['rice', 1, 'armful', 222])).items[0]), [222, 'g', 222]);
  });

  test('links words that the device did not know, keeps them and their amount, and marks the link', () => {
    const { draft, merge } = parsed('toast, 150 g ziemniaki');
    assert.equal(draft.items[1].foodId, null);
    const [, row] = merge(replyOf(TOAST, ['potatoes', 150, 'g', 150])).items;
    assert.match(row.food.nameEn, /potato/i);
    assert.deepEqual([row.id, row.label, row.linkUnsure], [draft.items[1].id, 'Ziemniaki', true]);
    assert.deepEqual(amountOf(row), [150, 'g', 150]);
  });

  test('keeps a weight that was stated beside a count', () => {
    const [row] = parsed('2 eggs (130 g)').merge(replyOf(['fried eggs', 2, 'piece', 90])).items;
    assert.match(row.food.nameEn, /fried/i);
    assert.deepEqual(amountOf(row), [2, 'piece', 130]);
  });

  test('never swaps a sure link for a vaguer food or another kind of food', () => {
    for (const [text, label] of [
      ['fried egg', 'egg'],
      ['chicken', 'chicken soup'],
    ]) {
      const { draft, merge } = parsed(text);
      assert.equal(merge(replyOf([label])), draft);
    }
  });

  test('takes no amount that was meant for another food', () => {
    const { draft, merge } = parsed('chicken');
    assert.equal(merge(replyOf(['chicken soup', 1, 'bowl', 300])), draft);
  });

  test('leaves the milk in coffee a splash', () => {
    const { draft, merge } = parsed('coffee with milk');
    assert.equal(merge(replyOf(COFFEE, ['milk', 1, 'cup', 240])), draft);
  });

  test('splits a phrase that the device was unsure of into the foods that it names', () => {
    const { draft } = parsed('toast');
    const [toast] = parseMeal('toast', testContext()).phrases;
    const unsure = { ...toast, label: 'herring toast', linkUnsure: true };
    const { items } = mergeReply(draft, [unsure], replyOf(['herring', 80, 'g', 80], TWO_TOASTS), testContext());
    assert.deepEqual(
      items.map((item) => [item.label, item.grams, item.phraseKey, item.food != null]),
      [
        ['Herring', 80, draft.phraseKeys[0], true],
        ['Toast', 60, draft.phraseKeys[0], true],
      ],
    );
  });

  test('gives no nutrients to what is no food', () => {
    const { draft, merge } = parsed('laptop');
    assert.equal(merge(replyOf(['laptop', 1, 'piece', 900])), draft);
  });
});

describe('what the person did wins', () => {
  const reply = replyOf(EGGS, TWO_TOASTS, ['coffee', 2, 'cup', 400]);

  test('a touched row stays, while the others follow the reply', () => {
    const { draft, merge } = parsed(MEAL);
    const edited = editItem(draft, draft.items[1].id, (item) => setQuantity(item, 3));
    const { items } = merge(reply, edited);
    assert.equal(items[1], edited.items[1]);
    assert.equal(items[2].quantity, 2);
  });

  test('a removed row does not come back', () => {
    const { draft, merge } = parsed(MEAL);
    const { items } = merge(reply, removeItem(draft, draft.items[1].id));
    assert.deepEqual(
      items.map((item) => item.label),
      ['Eggs', 'Coffee'],
    );
  });

  test('combined rows stay', () => {
    const { draft, merge } = parsed(MEAL);
    const combined = combineItems(draft, [draft.items[1].id, draft.items[2].id], { id: 'both', label: 'Both' });
    assert.equal(merge(reply, combined), combined);
  });

  test('a remembered link, an own food and a saved recipe stay', () => {
    const { draft, merge, refusal } = parsed('yoghurt, granola, chili', personalContext('en'));
    assert.deepEqual(
      draft.items.slice(1).map((item) => item.food.table),
      ['own', 'saved'],
    );
    const other = replyOf(['greek yoghurt', 2, 'pot', 250], ['granola', 2, 'serving', 90], ['chili', 2, 'bowl', 500]);
    assert.equal(refusal(other), undefined);
    assert.equal(merge(other), draft);
  });
});

describe('a reply that is refused changes nothing', () => {
  const cases = [
    ['invented food', MEAL, replyOf(EGGS, TWO_TOASTS, COFFEE, ['bacon', 2, 'slice', 40])],
    ['invented food', MEAL, replyOf(EGGS, TWO_TOASTS, ['pizza', 1, 'slice', 100])],
    ['invented food', MEAL, replyOf(EGGS, TWO_TOASTS, TOAST, COFFEE)],
    ['invented food', 'porridge without honey, ziemniaki', replyOf(['porridge'], ['honey', 1, 'tsp', 7])],
    ['lost food', MEAL, replyOf(EGGS, TWO_TOASTS)],
    ['lost food', 'toast, toast', replyOf(TWO_TOASTS)],
    ['lost food', 'toast, laptop', replyOf(TWO_TOASTS)],
    ['lost food', MEAL, replyOf()],
    ['lost amount', MEAL, replyOf(['egg', 1, 'piece', 50], TWO_TOASTS, COFFEE)],
    ['lost amount', MEAL, replyOf(['egg', 2, 'g', 2], TWO_TOASTS, COFFEE)],
    ['lost amount', MEAL, replyOf(['egg'], TWO_TOASTS, COFFEE)],
    ['lost amount', '200 g rice, toast', replyOf(['rice', 200, 'oz', 200], TWO_TOASTS)],
    ['lost amount', '2 tbsp honey, toast', replyOf(['honey', 2, 'cup', 680], TWO_TOASTS)],
    ['absurd amount', MEAL, replyOf(EGGS, ['toast', 90, 'slice', 2700], COFFEE)],
    ['absurd amount', MEAL, replyOf(EGGS, ['toast', 2, 'slice', 9000], COFFEE)],
    ['absurd amount', MEAL, replyOf(EGGS, ['toast', 0.001, 'g', 0.001], COFFEE)],
    ['absurd amount', 'grapes', replyOf(['grapes', 1, 'piece', 5])],
    ['malformed', MEAL, replyOf(EGGS, ['toast', -2, 'slice', 60], COFFEE)],
    ['malformed', MEAL, replyOf(EGGS, ['toast', '2', 'slice', 60], COFFEE)],
    ['malformed', MEAL, replyOf(EGGS, ['toast', 2, 'slice', 1e99], COFFEE)],
    ['malformed', MEAL, replyOf(EGGS, [' ', 2, 'slice', 60], COFFEE)],
    ...[null, 'toast', [], { items: 'toast' }, { items: [null] }].map((reply) => ['malformed', MEAL, reply]),
  ];
  for (const [reason, text, reply] of cases) {
    test(`${reason}: ${text} answered with ${JSON.stringify(reply)}`, () => {
      const { draft, merge, refusal } = parsed(text);
      assert.equal(refusal(reply), reason);
      assert.equal(merge(reply), draft);
    });
  }
});
