import assert from 'node:assert/strict';
import { test } from 'node:test';
import { confirmLink, rivalAmounts, settleAmount } from '../../../model/meals/doubts.js';
import { editItem } from '../../../model/meals/draft.js';
import { relinkItem } from '../../../model/meals/itemEdits.js';
import {
  answersTaught,
  linksTaught,
  usualAmountsTaught,
  withRememberedAmount,
  withUsualAmount,
} from '../../../model/meals/lessons.js';
import { addPastMeal } from '../../../model/meals/reuse.js';
import { bringBack, ignoredWords, markNotAFood } from '../../../model/meals/text/ignoredWords.js';
import { parseMeal } from '../../../model/parsing/parseMeal.js';
import { describeInto, draftOf, newId, testContext } from '../../support/diary.js';
import { foodNamed } from '../../support/items.js';

const now = new Date();

/** The context of a person who has saved these drafts or texts. */
const afterSaving = (...meals) => {
  const context = { ...testContext(), now, links: new Map(), amounts: new Map() };
  for (const draft of meals.map((meal) => (meal.items ? meal : draftOf(meal)))) {
    const { phrases } = parseMeal(draft.parsedText, context);
    const amounts = [
      ...usualAmountsTaught(draft.items, phrases, context),
      ...answersTaught(draft.items, phrases, context),
    ];
    for (const row of amounts) context.amounts.set(row.id, row);
    context.links = new Map([...context.links, ...linksTaught(draft, now).map((link) => [link.words, link.foodId])]);
  }
  return context;
};

const lastPhrase = (text, context) => withRememberedAmount(parseMeal(text, context).phrases.at(-1), context);

const usualGrams = (text, ...saved) => {
  const phrase = lastPhrase(text, afterSaving(...saved));
  return phrase.amountUsual ? phrase.grams : null;
};

const answered = (text, answer) => {
  const draft = draftOf(text);
  return editItem(draft, draft.items[0].id, answer);
};

test('an amount that was saved twice running is the usual one, until another is', () => {
  assert.equal(usualGrams('rice', '210 g rice'), null);
  assert.equal(usualGrams('rice', '210 g rice', '90 g rice', '210 g rice'), null);
  assert.equal(usualGrams('rice', '210 g rice', '210 g rice', '90 g rice'), 210);
  assert.equal(usualGrams('rice', '210 g rice', '210 g rice', '90 g rice', '90 g rice'), 90);
  assert.equal(usualGrams('50 g rice', '210 g rice', '210 g rice'), null);
});

test('a food alone and the same food added to something each have their own', () => {
  const twice = ['coffee with 80 g milk', 'tea with 80 g milk'];
  assert.deepEqual([usualGrams('coffee, milk', ...twice), usualGrams('milk', ...twice)], [80, null]);
  assert.equal(usualGrams('coffee, milk', '400 g milk', '400 g milk'), null);
});

test('what is added is usual for each slice or cup', () => {
  const saved = ['2 toast with 24 g butter', 'toast with 12 g butter'];
  assert.deepEqual([usualGrams('toast with butter', ...saved), usualGrams('3 toast with butter', ...saved)], [12, 36]);
});

test('a food that is chosen for a row comes in its usual amount, unless one was stated', () => {
  const context = afterSaving('210 g rice', '210 g rice');
  const { food } = lastPhrase('rice', context);
  const grams = (text) => withUsualAmount(relinkItem(draftOf(text).items[0], food), context).grams;
  assert.deepEqual(['xqzzer', '90 g pasta'].map(grams), [210, 90]);
});

test('another food for a splash or spread weighs what it would have if it had been typed', () => {
  for (const [host, first, other] of [
    ['2 mugs of rooibos with', 'milk', 'oat milk'],
    ['3 toast with', 'butter', 'jam'],
  ]) {
    const { food, grams } = lastPhrase(`${host} ${other}`, afterSaving());
    assert.equal(relinkItem(draftOf(`${host} ${first}`).items[1], food).grams, grams, other);
  }
});

test('assumed amounts, the parts of a dish and reused meals teach no amount', () => {
  const reused = addPastMeal(draftOf(''), draftOf('70 g cheese'), newId);
  for (const meal of ['cheese', 'omelette (3 eggs, 70 g cheese)', reused])
    assert.equal(afterSaving(meal).amounts.size, 0);
});

test('an answer about an amount is not asked for again, and holds for that amount alone', () => {
  const context = afterSaving(
    answered('13 eggs', (item) => settleAmount(item)),
    answered('2kg rice', (item) => settleAmount(item, { quantity: 200, unit: 'g', grams: 200 })),
  );
  const reading = (text) => ['quantity', 'amountUnsure'].map((field) => lastPhrase(text, context)[field]);
  assert.deepEqual(['13 eggs', '2 kg rice', '3 kg rice'].map(reading), [
    [13, false],
    [200, false],
    [3, true],
  ]);
});

test('rival amounts are ones that a person might have meant', () => {
  const rivals = (text) => {
    const [item] = draftOf(text).items;
    return rivalAmounts(item, testContext().foods.byId(item.foodId)).map(({ quantity, unit }) => `${quantity} ${unit}`);
  };
  assert.equal(rivals('2kg rice')[0], '200 g');
  assert.equal(rivals('5 l milk')[0], '500 ml');
  assert.deepEqual(rivals('13 eggs'), ['3 piece', '1 piece']);
  assert.ok(rivals('2 ml wine').includes('2 glass'));
});

test('Yes and a chosen food are remembered, also for the plural', () => {
  const yoghurt = foodNamed('greek yoghurt');
  const context = afterSaving(
    answered('chic', confirmLink),
    answered('xqzzer', (item) => relinkItem(item, yoghurt)),
  );
  assert.deepEqual(
    [afterSaving(), context].map((person) => lastPhrase('chic', person).linkUnsure),
    [true, false],
  );
  assert.equal(lastPhrase('2 xqzzers', context).food.id, yoghurt.id);
});

test('a word that is no food gets no row next time, also in the plural, and can be brought back', () => {
  const first = draftOf('tea, xqzzer');
  const context = afterSaving(markNotAFood(first, first.items[1]));
  const draft = describeInto(draftOf(''), 'toast, XQZZERS', context);
  const ignoredIn = ({ items, parsedText }) => ignoredWords(items, parseMeal(parsedText, context));
  assert.deepEqual([draft.items.length, ignoredIn(draft).map(({ label }) => label)], [1, ['XQZZERS']]);
  const back = bringBack(draft, ignoredIn(draft)[0], context);
  assert.deepEqual([back.items[1].label, ignoredIn(back)], ['XQZZERS', []]);
  assert.equal(describeInto(back, 'toast, XQZZERS, tea', context).items.length, 3);
  assert.equal(describeInto(back, 'toast', context).items.length, 1);
});
