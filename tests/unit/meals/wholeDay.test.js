import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockOf } from '../../../model/basics/dates.js';
import { setQuantity } from '../../../model/meals/amounts.js';
import {
  addItems,
  combineItems,
  draftToEdit,
  editItem,
  moveDraft,
  newDraft,
  removeItem,
  takeApart,
} from '../../../model/meals/draft.js';
import { applyWhen } from '../../../model/meals/parsedText.js';
import { changeSection, mealsOf, moveItem } from '../../../model/meals/sections.js';
import { lacksRepeatedMeal } from '../../../model/meals/text/repeats.js';
import { separateMeals } from '../../../model/meals/text/separateMeals.js';
import { parseMeal } from '../../../model/parsing/parseMeal.js';
import { loadMealDraft, loadSavedMeals, putMeal, putMealDraft, saveMeals } from '../../../model/storage/meals.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { describeInto, mealOf, newId, testContext } from '../../support/diary.js';
import { madeUpItem } from '../../support/items.js';

const [YESTERDAY, TODAY] = ['2027-01-05', '2027-01-06'];
const DAY = 'breakfast porridge, coffee. lunch soup, coffee. for dinner lasagne';

const opened = newDraft({ id: 'new', date: TODAY, now: new Date(2027, 0, 6, 21, 30) });
const earlierMeals = [mealOf('lunch 320 g soup, bread', YESTERDAY), mealOf('dinner lasagne', YESTERDAY)];
const context = { ...testContext(), opened, earlierMeals };

const typed = (text, draft = opened) => describeInto(draft, text, context);
const lineOf = ({ slot, items }) => `${slot}: ${items.map(({ label }) => label).join(', ')}`;
const outline = (draft) => mealsOf(draft).map(lineOf);

const withWhen = (draft, change) => applyWhen(draft, change, parseMeal(draft.sourceText, context), context);
const datesOf = (draft) => mealsOf(draft).map(({ date }) => date);
const clocksOf = (draft) => mealsOf(draft).map(({ time }) => clockOf(time));

const saveInto = async (store, draft) => {
  const meals = separateMeals(draft, parseMeal(draft.parsedText ?? '', context));
  await store.write((session) => saveMeals(session, meals, newId));
  const saved = await store.read((session) => loadSavedMeals(session, YESTERDAY, TODAY));
  return saved.sort((one, other) => one.slot.localeCompare(other.slot));
};

test('a whole day has a section for each meal, and none claims the time of typing', () => {
  assert.deepEqual(outline(typed(DAY)), ['breakfast: Porridge, Coffee', 'lunch: Soup, Coffee', 'dinner: Lasagne']);
  assert.deepEqual(
    mealsOf(typed(DAY)).map(({ time }) => time),
    [null, null, null],
  );
  assert.equal(typed('lunch soup').time, opened.time);
});

test('a time gives its meal a slot, and a day word dates every meal after it', () => {
  const whens = (text) => mealsOf(typed(text)).map(({ slot, date, time }) => [slot, date, clockOf(time)]);
  assert.deepEqual(whens('8:00 toast\n13:15 soup'), [
    ['breakfast', TODAY, '08:00'],
    ['lunch', TODAY, '13:15'],
  ]);
  assert.deepEqual(whens('Ayer. Desayuno: tostada. Cena: sopa'), [
    ['breakfast', YESTERDAY, null],
    ['dinner', YESTERDAY, null],
  ]);
});

test('a chosen slot, a moved item and one that was searched for stay put when a meal is typed in front', () => {
  let draft = typed('lunch soup, apple. dinner lasagne', addItems(typed('lunch soup, apple'), [madeUpItem('Bar', 40)]));
  const [lunch, dinner] = mealsOf(draft);
  draft = moveItem(draft, lunch.items[1].id, dinner);
  draft = changeSection(draft, lunch.key, (section) => ({ ...section, slot: 'snack' }));
  assert.deepEqual(outline(typed(`breakfast toast. ${draft.sourceText}`, draft)), [
    'breakfast: Toast',
    'snack: Soup, Bar',
    'dinner: Apple, Lasagne',
  ]);
});

test('combined items stay in their meal, also when taken apart', () => {
  const draft = typed(DAY);
  const combined = combineItems(draft, [draft.items[0].id, draft.items[1].id], { id: 'both', label: 'Both' });
  assert.equal(outline(combined)[0], 'breakfast: Both');
  assert.deepEqual(outline(takeApart(combined, 'both')), outline(draft));
});

test('an unfinished day comes back with its meals', async () => {
  const store = await openStore(openSqlite());
  await store.write((session) => putMealDraft(session, typed(DAY)));
  assert.deepEqual(outline(await store.read((session) => loadMealDraft(session, opened.id))), outline(typed(DAY)));
});

test('each saved meal keeps its own words, which can then be edited alone', async () => {
  const [breakfast, dinner, lunch] = await saveInto(await openStore(openSqlite()), typed(DAY));
  assert.equal([breakfast, lunch, dinner].map(({ sourceText }) => sourceText).join(' '), DAY);
  assert.equal(lunch.sourceText, 'lunch soup, coffee.');
  assert.deepEqual(outline(typed('lunch soup, tea', draftToEdit(lunch, newId))), ['lunch: Soup, Tea']);
});

test('an item of a saved meal joins another or starts a new one, and a meal that is left empty goes', async () => {
  const store = await openStore(openSqlite());
  for (const meal of earlierMeals) await store.write((session) => putMeal(session, meal));
  const moveFirst = (meal, target) => {
    const draft = draftToEdit(meal, newId);
    return saveInto(store, moveItem(draft, draft.items[0].id, target));
  };
  const [dinner, lunch] = await moveFirst(earlierMeals[0], { ...earlierMeals[1], key: earlierMeals[1].id });
  assert.deepEqual([dinner, lunch].map(lineOf), ['dinner: Lasagne, Soup', 'lunch: Bread']);
  const left = await moveFirst(lunch, { key: newId(), slot: 'snack', date: YESTERDAY, time: null });
  assert.deepEqual(left.map(lineOf), ['dinner: Lasagne, Soup', 'snack: Bread']);
  assert.deepEqual((await moveFirst(left[1], { ...dinner, key: dinner.id })).map(lineOf), [
    'dinner: Lasagne, Soup, Bread',
  ]);
});

test('words that repeat a meal bring it in today, in four languages, unless a food follows', () => {
  for (const text of [
    'same as yesterday',
    "yesterday's dinner",
    'hetzelfde als gisteren',
    'lo mismo que ayer',
    'comme hier',
  ]) {
    assert.deepEqual([typed(text).date, ...outline(typed(text))], [TODAY, 'dinner: Lasagne'], text);
  }
  const day = typed('breakfast toast. lunch same as yesterday');
  assert.deepEqual([...outline(day), day.items[1].grams], ['breakfast: Toast', 'lunch: Soup, Bread', 320]);
  const dated = typed("yesterday's dinner pizza");
  assert.deepEqual([dated.date, ...outline(dated)], [YESTERDAY, 'dinner: Pizza']);
});

test('the repeated meal follows the slot that is chosen, and may be missing', () => {
  const draft = typed('same as yesterday');
  const inSlot = (slot) => withWhen(draft, () => ({ ...draft, slot }));
  assert.deepEqual(outline(inSlot('lunch')), ['lunch: Soup, Bread']);
  assert.deepEqual([draft, inSlot('snack')].map(lacksRepeatedMeal), [false, true]);
});

test('a food that was removed from a repeated meal stays away when the time or the text changes', () => {
  const draft = typed('lunch same as yesterday');
  const less = removeItem(draft, draft.items[1].id);
  assert.deepEqual(outline(withWhen(less, () => moveDraft(less, TODAY, '12:15'))), ['lunch: Soup']);
  assert.equal(outline(typed(`breakfast toast. ${less.sourceText}`, less))[1], 'lunch: Soup');
});

test('a meal can repeat one above it in the same text, and follows its words', () => {
  const draft = typed('lunch pizza. dinner same as lunch');
  assert.deepEqual(outline(draft), ['lunch: Pizza', 'dinner: Pizza']);
  assert.deepEqual(outline(typed('lunch soup, apple. dinner same as lunch', draft)), [
    'lunch: Soup, Apple',
    'dinner: Soup, Apple',
  ]);
});

test('a time that was chosen or saved stays with its meal when another meal is typed', () => {
  const chosen = moveDraft(typed('lunch soup'), TODAY, '12:15');
  assert.deepEqual(clocksOf(typed('lunch soup. dinner pizza', chosen)), ['12:15', null]);
  assert.deepEqual(clocksOf(typed('yesterday lunch soup', chosen)), ['12:15']);
  const saved = draftToEdit(chosen, newId);
  const edited = describeInto(saved, 'breakfast toast. lunch soup', { ...context, opened: saved });
  assert.deepEqual(clocksOf(edited), [null, '12:15']);
});

test('the day words of a resumed draft still count from today', () => {
  const resumed = (text) => datesOf(describeInto(typed('yesterday dinner soup'), text, testContext()));
  assert.deepEqual(resumed('yesterday dinner soup. today breakfast toast'), [YESTERDAY, TODAY]);
  assert.deepEqual(resumed('dinner soup'), [TODAY]);
});

test('a whole day that is typed just after midnight is the day that has ended, unless it says otherwise', () => {
  const late = newDraft({ id: 'late', date: TODAY, now: new Date(2027, 0, 6, 0, 30) });
  const dates = (text) => [...new Set(datesOf(describeInto(late, text, { ...context, opened: late })))];
  assert.deepEqual([DAY, '8:00 toast\n13:15 soup'].flatMap(dates), [YESTERDAY, YESTERDAY]);
  assert.deepEqual([`today ${DAY}`, 'toast', 'snack apple. breakfast toast'].flatMap(dates), [TODAY, TODAY, TODAY]);
});

test('a moved item stays in its meal when its amount is retyped, and that meal follows the day of the text', () => {
  const draft = typed('lunch soup, apple');
  const moved = moveItem(draft, draft.items[1].id, { key: newId(), slot: 'snack', date: TODAY, time: null });
  assert.deepEqual(outline(typed('lunch soup, 2 apples', moved)), ['lunch: Soup', 'snack: Apples']);
  assert.deepEqual(datesOf(typed('yesterday lunch soup, apple', moved)), [YESTERDAY, YESTERDAY]);
});

test('an item that was moved to a saved meal and then to another day is saved on that day', async () => {
  const store = await openStore(openSqlite());
  const dinner = earlierMeals[1];
  await store.write((session) => putMeal(session, dinner));
  const draft = typed('yesterday lunch soup, apple');
  const moved = moveItem(draft, draft.items[1].id, { ...dinner, key: dinner.id });
  const saved = await saveInto(
    store,
    changeSection(moved, dinner.id, (section) => moveDraft(section, TODAY)),
  );
  assert.deepEqual(saved.filter(({ date }) => date === TODAY).map(lineOf), ['dinner: Apple']);
});

test('a corrected amount gives way only to another amount in the text', () => {
  const draft = typed('2 coffees');
  const corrected = editItem(draft, draft.items[0].id, (item) => setQuantity(item, 3));
  const quantity = (text) => typed(text, corrected).items[0].quantity;
  assert.deepEqual(['2 coffees no sugar', '2 black coffees', '4 coffees'].map(quantity), [3, 3, 4]);
});
