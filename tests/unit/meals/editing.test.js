import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setQuantity, setUnit, stepQuantity, typeQuantity } from '../../../model/meals/amounts.js';
import { addItems, combineItems, draftToEdit, editItem, newDraft, removeItem } from '../../../model/meals/draft.js';
import {
  ingredientParts,
  overrideNutrient,
  relinkItem,
  resetNutrients,
  shareWeight,
  splitItem,
  unsplitItem,
} from '../../../model/meals/itemEdits.js';
import { blankItem } from '../../../model/meals/items.js';
import { BLANK_LABEL, LabelForm } from '../../../model/meals/label.js';
import { quickAddItem } from '../../../model/meals/quickAdd.js';
import { settledItems } from '../../../model/recipes/recipe.js';
import { itemFigures } from '../../../model/nutrition/itemFigures.js';
import { loadMeal, saveDraft } from '../../../model/storage/meals.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { describeInto, draftOf, newId, testContext } from '../../support/diary.js';
import { foodNamed, madeUpItem } from '../../support/items.js';
import '../../support/english.js';

const { problemText } = await import('../../../viewmodel/language/problems/index.js');

const context = { ...testContext(), now: new Date() };
const itemOf = (text) => draftOf(text).items[0];
const labels = (draft) => draft.items.map((item) => item.label);
const amountOf = ({ quantity, unit, grams }) => [quantity, unit, grams];
const twoServings = () => setQuantity(setUnit(madeUpItem('Yoghurt', 125), 'serving'), 2);

test('the slot follows the clock today, and is the first one not yet logged on an earlier day', () => {
  const now = new Date(2027, 0, 6, 12, 30);
  const slotAndTime = (date, loggedSlots) => {
    const { slot, time } = newDraft({ id: 'new', date, now, loggedSlots });
    return [slot, time?.slice(0, 16)];
  };
  assert.deepEqual(slotAndTime('2027-01-06', []), ['lunch', '2027-01-06T12:30']);
  assert.deepEqual(slotAndTime('2027-01-05', ['breakfast', 'lunch']), ['dinner', undefined]);
});

test('changing the unit never compounds the quantity', () => {
  let item = twoServings();
  assert.deepEqual(amountOf(setUnit(item, 'g')), [250, 'g', 250]);
  for (const unit of ['g', 'oz', 'ml', 'serving', 'oz', 'serving']) item = setUnit(item, unit);
  assert.deepEqual(amountOf(item), [2, 'serving', 250]);
});

test('two servings of 125 g are 250 g, also after reopening and saving twice', async () => {
  const store = await openStore(openSqlite());
  const first = addItems(draftOf(''), [twoServings()]);
  let draft = first;
  for (let saves = 0; saves < 3; saves++) {
    await store.write((session) => saveDraft(session, draft));
    draft = draftToEdit(await store.read((session) => loadMeal(session, first.id)), newId);
    assert.deepEqual([draft.items[0].quantity, draft.items[0].unit, draft.items[0].grams], [2, 'serving', 250]);
  }
  assert.equal((await store.read((session) => session.select('Meal'))).length, 1);
});

test('steppers move by a sensible step and never reach zero', () => {
  const step = (quantity, unit, direction) => stepQuantity({ ...blankItem('a', ''), quantity, unit }, direction);
  assert.deepEqual(
    [step(2, 'slice', 1), step(1, 'slice', -1), step(0.25, 'slice', -1), step(125, 'g', 1), step(20, 'g', -1)],
    [3, 0.75, 0.25, 130, 19],
  );
});

test('an overridden value scales with the amount while the others follow the food, until Reset', () => {
  const doubled = setQuantity(overrideNutrient(madeUpItem('Rice', 100, { protein100: 3 }), 'kcal', 150), 200);
  const pick = (item) => ['kcal', 'protein', 'overridden'].map((key) => itemFigures(item)[key]);
  assert.deepEqual(pick(doubled), [300, 6, true]);
  assert.deepEqual(pick(resetNutrients(doubled)), [200, 6, false]);
});

test('giving typed values a weight leaves them as they are, and they scale from there', () => {
  const weighed = setUnit(overrideNutrient(blankItem('soup', 'Soup'), 'kcal', 180), 'g');
  assert.equal(itemFigures(weighed).kcal, 180);
  assert.equal(itemFigures(setQuantity(weighed, weighed.quantity / 2)).kcal, 90);
  const stated = typeQuantity(weighed, 300);
  assert.equal(itemFigures(stated).kcal, 180);
  assert.equal(itemFigures(setQuantity(stated, 150)).kcal, 90);
});

test('relinking keeps a stated amount, and an assumed one becomes the new food’s default', () => {
  const banana = foodNamed('banana');
  assert.deepEqual(amountOf(relinkItem(itemOf('80 g apple'), banana, 'en')), [80, 'g', 80]);
  const { unit, grams } = banana.portions[0];
  assert.deepEqual(amountOf(relinkItem(itemOf('coffee'), banana, 'en')), [1, unit, grams]);
  assert.deepEqual(amountOf(relinkItem(itemOf('2 laptops'), banana, 'en')), [2, unit, grams * 2]);
});

test('typed parts share what stated parts leave, in proportion to their portions', () => {
  const part = (label, grams, amountAssumed) => ({ ...madeUpItem(label, grams), amountAssumed });
  const parts = [part('Bread', 30, true), part('Cheese', 10, true), part('Butter', 20, false)];
  const grams = (parent) => shareWeight(parent, parts).map((item) => item.grams);
  assert.deepEqual(grams(madeUpItem('Sandwich', 140)), [90, 30, 20]);
  assert.deepEqual(grams(blankItem('a', 'Something')), [30, 10, 20]);
});

test('a dish splits into ingredients of its own weight, and the split can be undone', () => {
  const lasagne = overrideNutrient(itemOf('300 g lasagne'), 'kcal', 500);
  const parts = ingredientParts(lasagne, context.foods, context);
  assert.ok(Math.abs(parts.reduce((sum, part) => sum + part.grams, 0) - 300) < 1);
  assert.deepEqual(unsplitItem(splitItem(lasagne, parts)), lasagne);
});

test('a combined item’s amount scales all its parts', () => {
  const draft = addItems(draftOf(''), [madeUpItem('Oats', 40), madeUpItem('Milk', 200)]);
  const [bowl] = combineItems(
    draft,
    draft.items.map((item) => item.id),
    { id: 'bowl', label: 'Bowl' },
  ).items;
  const grams = (item) => item.children.map((part) => part.grams);
  assert.deepEqual(grams(setQuantity(bowl, 0.5)), [20, 100]);
  assert.deepEqual(grams(setQuantity(setUnit(bowl, 'g'), 360)), [60, 300]);
});

test('parsing again changes only the changed phrases, and keeps corrections and other items', () => {
  let draft = addItems(draftOf('2 eggs, toast and coffee'), [madeUpItem('Vitamin', 1)]);
  draft = editItem(draft, draft.items[0].id, (item) => relinkItem(item, foodNamed('fried egg'), 'en'));
  draft = removeItem(draft, draft.items[2].id);
  assert.deepEqual(describeInto(draft, '2 eggs, toast and coffee').items, draft.items);

  const next = describeInto(draft, '3 eggs, banana, toast and coffee');
  assert.deepEqual(labels(next), ['Eggs', 'Banana', 'Toast', 'Vitamin']);
  assert.deepEqual([next.items[0].food.nameEn, next.items[0].quantity], ['Fried egg', 3]);
  assert.equal(next.items[2], draft.items[1]);
  assert.deepEqual(labels(describeInto(next, 'banana')), ['Banana', 'Vitamin']);
});

test('a correction outlasts a change from singular to plural', () => {
  const draft = draftOf('1 egg');
  const corrected = editItem(draft, draft.items[0].id, (item) => relinkItem(item, foodNamed('fried egg'), 'en'));
  const [eggs, ...others] = describeInto(corrected, '2 eggs').items;
  assert.deepEqual([eggs.label, eggs.food.nameEn, eggs.quantity, others], ['Eggs', 'Fried egg', 2, []]);
});

test('relinking keeps a weight that was stated for each piece', () => {
  assert.equal(relinkItem(itemOf('2 x 110 g yoghurt'), foodNamed('greek yoghurt'), 'en').grams, 220);
});

test('a corrected part of a dish outlasts a change to another part’s words', () => {
  const draft = draftOf('omelette (3 eggs, bacon, cheese)');
  const cheese = draft.items[0].children.at(-1);
  const doubled = editItem(draft, cheese.id, (item) => setQuantity(item, 2));
  const [eggs, , kept] = describeInto(doubled, 'omelette (2 eggs, bacon, cheese)', context).items[0].children;
  assert.deepEqual([eggs.quantity, kept.grams], [2, 2 * cheese.grams]);
});

test('after a split is undone, the weight that shows is the weight that counts', () => {
  const sandwich = itemOf('sandwich');
  const parts = draftOf('100 g bread and 150 g cheese').items;
  assert.deepEqual(amountOf(unsplitItem(setUnit(splitItem(sandwich, parts), 'g'))), [
    sandwich.grams,
    'g',
    sandwich.grams,
  ]);
});

test('a day word moves no meal that was opened for another day', () => {
  assert.equal(describeInto(draftOf('', '2027-01-02'), 'soup last night', context).date, '2027-01-02');
});

test('the text sets the slot and the day once, and never undoes a later choice', () => {
  const draft = draftOf('yesterday for lunch I had soup');
  assert.deepEqual([draft.date, draft.slot, draft.time], ['2027-01-05', 'lunch', null]);
  const again = describeInto({ ...draft, slot: 'dinner' }, 'yesterday for lunch I had soup and bread', context);
  assert.deepEqual([again.date, again.slot], ['2027-01-05', 'dinner']);
});

const check = (fields) => LabelForm.safeParse({ ...BLANK_LABEL, ...fields });
const quickAdd = (fields) => quickAddItem(check(fields).data, context);
const problems = (fields) =>
  Object.fromEntries(check(fields).error.issues.map((issue) => [issue.path[0], problemText(issue.message)]));

test('any one field makes a quick add', () => {
  assert.equal(itemFigures(quickAdd({ name: 'Canteen lunch' }).item).kcal, null);
  assert.equal(itemFigures(quickAdd({ saltG: '1,5' }).item).saltG, 1.5);
  assert.deepEqual(problems({}), { name: 'Enter a name or any one value.' });
});

test('a label per 100 g or per portion gives the amount eaten, and a whole one is graded', () => {
  const label = {
    name: 'Bar',
    kcal: '400',
    protein: '8',
    carbs: '60',
    fat: '14',
    saltG: '0.5',
    sugar: '30',
    satFat: '5',
    fibre: '4',
  };
  const { item, ownFood } = quickAdd({ ...label, basis: 'per100', eatenGrams: '40', keep: true });
  assert.deepEqual([itemFigures(item).kcal, itemFigures(item).grade, item.foodId], [160, 'D', ownFood.id]);
  const portions = quickAdd({ kcal: '90', basis: 'portion', portionGrams: '25', portions: '3' }).item;
  assert.deepEqual([portions.grams, itemFigures(portions).kcal], [75, 270]);
  assert.equal(itemFigures(quickAdd({ kcal: '90', basis: 'portion', portions: '2' }).item).kcal, 180);
});

test('negative or impossible label values are named', () => {
  assert.match(problems({ kcal: '-5' }).kcal, /not negative/);
  assert.match(problems({ kcal: '1700', basis: 'per100' }).kcal, /more than 100 g can hold/);
  assert.match(problems({ fat: '2', satFat: '3' }).satFat, /more than the fat/);
  assert.match(problems({ name: 'Bar', keep: true }).eatenGrams, /needs a weight/);
});

test('any edit of an amount, and keeping it in a recipe, settles the doubt about it', () => {
  const unsure = { ...itemOf('2 eggs'), amountUnsure: true };
  const unweighed = { ...blankItem('a', 'Stew'), amountUnsure: true };
  const edited = [
    setQuantity(unsure, 3),
    typeQuantity(unsure, 2),
    setUnit(unsure, 'g'),
    setQuantity(unweighed, 2),
    ...settledItems([unsure], newId),
  ];
  assert.ok(edited.every((item) => item.amountUnsure === false));
  assert.equal(overrideNutrient(unsure, 'kcal', 90).amountUnsure, true);
});
