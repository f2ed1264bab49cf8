import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { remembering } from '../../../model/basics/memo.js';
import { editItem, newDraft } from '../../../model/meals/draft.js';
import { overrideNutrient } from '../../../model/meals/itemEdits.js';
import { applyParsedText, withShownItems } from '../../../model/meals/parsedText.js';
import { cursorAfterKey, readyText } from '../../../model/meals/text/typing.js';
import { mapItems } from '../../../model/meals/tree.js';
import { parseMeal } from '../../../model/parsing/parseMeal.js';
import { draftOf, mealOf, testContext } from '../../support/diary.js';

const opened = newDraft({ id: 'new', date: '2027-01-06', now: new Date(2027, 0, 6, 21, 30) });
const earlierMeals = [mealOf('lunch soup, bread', '2027-01-05'), mealOf('dinner lasagne', '2027-01-05')];
const context = { ...testContext(), opened, earlierMeals };
const parse = remembering((text) => parseMeal(text, context));

const read = (draft, text) =>
  applyParsedText({ ...draft, sourceText: text }, parse(text), parse(draft.parsedText ?? ''), context);

const withoutIds = (draft) => ({ ...draft, items: mapItems(draft.items, () => ({ id: null })) });

const anyWords = fc
  .tuple(
    fc.constantFrom(
      ...['2 eggs', 'toast', 'coffee', 'milk', 'butter', 'chips', '2kg rice', 'omelette (3 eggs, cheese)', 'zorbo'],
      ...[
        'pizza 800 kcal',
        'snack bar',
        'boterham met kaas',
        'café con leche',
        'une pomme',
        'at my desk',
        'big mac meal',
      ],
      ...[
        'breakfast',
        'lunch',
        'for dinner',
        'Cena:',
        'yesterday',
        'at 8:30',
        'same as yesterday',
        "yesterday's dinner",
        'dinner same as lunch',
        'on Monday',
        '2 days ago',
        "half of Tuesday's lunch",
        'without bread',
      ],
    ),
    fc.constantFrom(' ', ', ', '. ', ' and ', ' with ', '\n'),
  )
  .map((parts) => parts.join(''));

/** The cursor is put `back` from the end, some characters are deleted, and words are typed. */
const anyEdit = fc.record({
  back: fc.oneof(fc.constant(0), fc.nat(40)),
  deleted: fc.oneof(fc.constant(0), fc.nat(15)),
  words: anyWords,
});

/** The text after each key. */
const keystrokes = (edits) => {
  const texts = [''];
  for (const { back = 0, deleted = 0, words } of edits) {
    const cursor = Math.max(0, texts.at(-1).length - back);
    const tail = texts.at(-1).slice(cursor);
    let head = texts.at(-1).slice(0, cursor);
    for (let left = Math.min(deleted, cursor); left > 0; left--) texts.push((head = head.slice(0, -1)) + tail);
    for (const key of words) texts.push((head += key) + tail);
  }
  return texts;
};

test('typing key by key, with edits and deletions on the way, ends in the draft that pasting gives', () => {
  const property = fc.property(fc.array(anyEdit, { minLength: 1, maxLength: 8, size: 'max' }), (edits) => {
    const texts = keystrokes(edits);
    assert.deepEqual(withoutIds(texts.reduce(read, opened)), withoutIds(read(opened, texts.at(-1))));
  });
  fc.assert(property, { seed: 20, numRuns: process.env.FULL_COUNTS ? 1000 : 60 });
});

/** Each different list of rows that shows while the text is typed with a pause after every key. */
const rowsWhileTyping = (words) => {
  let ready = '';
  const lists = keystrokes([{ words }]).map((text, place, texts) => {
    ready = readyText(text, cursorAfterKey(texts[place - 1] ?? '', text), ready, parse);
    return read(opened, ready)
      .items.map(({ label }) => label.toLowerCase())
      .join(', ');
  });
  return lists.filter((list, place) => list !== lists[place - 1]);
};

test('half a word, or an amount that still lacks its food, makes no row', () => {
  assert.deepEqual(rowsWhileTyping('2 slices of bread, 150 g chicken, a hamburger'), [
    '',
    'bread',
    'bread, chicken',
    'bread, chicken, ham',
    'bread, chicken, hamburger',
  ]);
});

test('an unknown word gets its row when its phrase ends, and at once when it is pasted', () => {
  assert.deepEqual(rowsWhileTyping('xqzzy, tea'), ['', 'xqzzy', 'xqzzy, tea']);
  assert.equal(readyText('tea, xqzzy', cursorAfterKey('', 'tea, xqzzy'), '', parse), 'tea, xqzzy');
  assert.equal(readyText('xqzzy ', 6, 'xqzzy', parse), 'xqzzy ');
});

test('a pasted word that is one letter longer or shorter than the one it replaces is read at once', () => {
  for (const text of ['tea, xqzz', 'tea, xqzzyy'])
    assert.equal(readyText(text, cursorAfterKey('tea, toast', text), 'tea, toast', parse), text);
});

test('a heading brings in no meal while its food may still come, and a plain repeat does at once', () => {
  for (const text of ['yesterday lunch 2 eggs', 'yesterday dinner: eggs'])
    assert.deepEqual(rowsWhileTyping(text), ['', 'egg', 'eggs']);
  for (const text of ['same as yesterday', "yesterday's dinner."])
    assert.deepEqual(rowsWhileTyping(text), ['', 'lasagne']);
});

test('a row whose words did not change stays the same item when the text is read again', () => {
  const shown = draftOf('toast, toast, milk');
  const next = withShownItems(draftOf('toast, toast, milk, apple'), shown);
  assert.deepEqual(
    next.items.map((item) => shown.items.indexOf(item)),
    [0, 1, 2, -1],
  );
});

test('a correction stays with its coffee when another is typed above it, and deleted again', () => {
  const first = read(opened, 'breakfast toast. lunch soup, coffee');
  const corrected = editItem(first, first.items[2].id, (item) => overrideNutrient(item, 'kcal', 90));
  const touched = (draft) => draft.items.map((item) => item.touched);
  const second = read(corrected, 'breakfast toast, coffee. lunch soup, coffee');
  assert.deepEqual(touched(second), [false, false, false, true]);
  assert.deepEqual(read(second, first.sourceText).items, corrected.items);
});
