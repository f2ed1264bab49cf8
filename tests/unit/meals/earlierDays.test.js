import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rivalAmounts } from '../../../model/meals/doubts.js';
import { newDraft } from '../../../model/meals/draft.js';
import { mealsOf } from '../../../model/meals/sections.js';
import { describeInto, mealOf, testContext } from '../../support/diary.js';

const [LAST_WEDNESDAY, SUNDAY, MONDAY, TUESDAY] = ['2026-12-30', '2027-01-03', '2027-01-04', '2027-01-05'];
const TODAY = '2027-01-06';

const opened = newDraft({ id: 'new', date: TODAY, now: new Date(2027, 0, 6, 20) });
const earlierMeals = [
  mealOf('dinner 300 g pizza', LAST_WEDNESDAY),
  mealOf('dinner 200 g rice', MONDAY),
  mealOf('dinner 320 g soup, 60 g bread, 30 g camembert', TUESDAY),
];
const context = { ...testContext(), opened, earlierMeals };

const typed = (text, lang = 'en') => describeInto(opened, text, { ...context, lang });
const datesOf = (draft) => mealsOf(draft).map(({ date }) => date);

for (const [text, dates, lang] of [
  ['pizza on Monday', [MONDAY]],
  ['Wednesday lunch pizza', [TODAY]],
  ['last Wednesday pizza', [LAST_WEDNESDAY]],
  ['3 days ago pizza', [SUNDAY]],
  ['maandagavond pizza', [MONDAY], 'nl'],
  ['2 dagen geleden pizza', [MONDAY], 'nl'],
  ['el domingo cené pizza', [SUNDAY], 'es'],
  ['hace dos días pizza', [MONDAY], 'es'],
  ['il y a trois jours pizza', [SUNDAY], 'fr'],
  ['Lundi : midi pizza, soir pizza. Mardi : midi pizza', [MONDAY, MONDAY, TUESDAY], 'fr'],
  ['pizza I made on Sunday', [TODAY]],
  ['my Sunday pizza', [TODAY]],
  ['pizza de lundi', [TODAY], 'fr'],
  ['comme hier : pizza', [TODAY], 'fr'],
]) {
  test(`"${text}" is a pizza on ${dates.join(' and ')}`, () => {
    const meals = mealsOf(typed(text, lang));
    assert.deepEqual(
      meals.map(({ date, items }) => [date, ...items.map(({ food, amountAssumed }) => amountAssumed && food.name)]),
      dates.map((date) => [date, 'Pizza']),
    );
  });
}

test('a weekday in the name of a dish or an own food dates and repeats nothing', () => {
  assert.deepEqual(datesOf(typed('lunch Sunday roast')), [TODAY]);
  for (const [nameEn, lang] of [
    ['Monday dinner', 'en'],
    ['Repas du lundi soir', 'fr'],
  ]) {
    const own = { ...context.foods.byId(earlierMeals[0].items[0].foodId), id: 'own', nameEn, aliases: {} };
    const foods = context.foods.withPersonal({ ownFoods: [own], recipes: [] });
    const { date, items } = describeInto(opened, nameEn, { ...context, foods, lang });
    assert.deepEqual([date, ...items.map(({ foodId }) => foodId)], [TODAY, 'own'], nameEn);
  }
});

test('a resumed draft leaves its weekday when the word is deleted', () => {
  assert.equal(describeInto(typed('Monday pizza'), 'pizza', { ...context, opened: undefined }).date, TODAY);
});

for (const [text, grams, lang] of [
  ["Monday's dinner", [200]],
  ['same as Wednesday', [300]],
  ['same as 2 days ago', [200]],
  ["half of yesterday's dinner", [160, 30, 15]],
  ["half of yesterday's dinner and 100 g rice", [160, 30, 15, 100]],
  ['la mitad de la cena de ayer', [160, 30, 15], 'es'],
  ['de helft van het avondeten van gisteren', [160, 30, 15], 'nl'],
  ['comme hier mais la moitié', [160, 30, 15], 'fr'],
  ['comme lundi x2', [400], 'fr'],
  ['comme lundi et 50 g de pain', [200, 50], 'fr'],
  ['same as yesterday without the bread', [320, 30]],
  ['comme hier sans pain ni fromage', [320], 'fr'],
  ['comme hier mais 100 g de riz au lieu du pain', [320, 30, 100], 'fr'],
  ["midi : le dîner d'hier sans soupe", [60, 30], 'fr'],
  ['same as yesterday plus 200 g salad without cheese', [320, 60, 30, 200]],
  ['same as yesterday without brie', [320, 60, 30]],
  ['midi 100 g de riz, soir comme à midi', [100, 100], 'fr'],
  ['midi 100 g de riz, soir comme au déjeuner', [100, 100], 'fr'],
]) {
  test(`"${text}" is ${grams.join(', ')} g today`, () => {
    const draft = typed(text, lang);
    assert.deepEqual([draft.date, ...draft.items.map((item) => item.grams)], [TODAY, ...grams]);
    assert.ok(draft.items.every(({ amountUnsure }) => !amountUnsure));
  });
}

test('an unknown share of an earlier meal asks for each amount', () => {
  for (const [text, lang] of [
    ["leftovers from yesterday's dinner"],
    ["a bowl of yesterday's dinner"],
    ["restes d'hier soir", 'fr'],
    ['sobras de la cena de ayer', 'es'],
  ]) {
    assert.deepEqual(
      typed(text, lang).items.map(({ amountUnsure }) => amountUnsure),
      [true, true, true],
      text,
    );
  }
  const [soup] = typed("leftovers from yesterday's dinner").items;
  assert.deepEqual(
    rivalAmounts(soup, context.foods.byId(soup.foodId)).map(({ grams }) => grams),
    [160, 280],
  );
  assert.equal(typed('hier soir des restes', 'fr').date, TUESDAY);
});
