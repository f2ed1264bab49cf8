import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BANDS } from '../../../model/foods/match/scores.js';
import { LANGUAGES, shownName } from '../../../model/foods/names.js';
import { fold, words } from '../../../model/foods/text.js';
import { UNITS } from '../../../model/foods/units.js';
import { LANGUAGE_FILES } from '../../../model/parsing/languages/index.js';
import { leafPhrases, MAX_MEAL_TEXT } from '../../../model/parsing/parseMeal.js';
import { foods, parse, phrasesOf } from './meals.js';

const check = (property, numRuns = 400) => fc.assert(property, { seed: 20270106, numRuns });

/** Every list of the language files, as its entries. Picking a list first gives the short ones their turn. */
const listsIn = (value) =>
  typeof value === 'string' ? [value.split(',').map((entry) => entry.trim())] : Object.values(value).flatMap(listsIn);

const common = foods.catalogue.all().filter(({ popularity }) => popularity >= 70);
const language = fc.constantFrom(...LANGUAGES);
const nameIn = (lang) => fc.constantFrom(...common).map((food) => shownName(food, lang));

const JOINERS = { en: ['and', 'with'], nl: ['en', 'met'], es: ['y', 'con'], fr: ['et', 'avec'] };
const AMOUNTS = ['', '', '2 ', '150 g ', '1,5 ', '½ ', '3x ', '20 cl '];

/** A meal as its words and marks, in one language. */
const meal = language.chain((lang) => {
  const item = fc.tuple(
    fc.constantFrom(...AMOUNTS),
    nameIn(lang),
    fc.constantFrom(',', ';', '+', '', ...JOINERS[lang]),
  );
  return fc.array(item, { minLength: 1, maxLength: 5 }).map((items) => ({
    lang,
    names: items.map(([, name]) => name),
    text: items.map(([amount, name, joiner]) => `${amount}${name} ${joiner}`).join(' '),
  }));
});

const assertSound = (text, lang) => {
  for (const { key, label, quantity, unit, grams } of phrasesOf(text, lang)) {
    assert.ok(typeof key === 'string' && label.trim() !== '');
    assert.ok(unit === null || UNITS.includes(unit));
    for (const value of [quantity, grams]) assert.ok(value === null || (Number.isFinite(value) && value >= 0));
  }
};

test('any Unicode text parses into finite amounts that are not negative', () => {
  const text = fc.oneof(...['binary', 'grapheme', 'grapheme-ascii'].map((unit) => fc.string({ unit, maxLength: 200 })));
  check(fc.property(text, language, (typed, lang) => assertSound(typed.slice(0, MAX_MEAL_TEXT), lang)));
});

test('so does any jumble of grammar, numbers and foods', () => {
  const part = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...listsIn(LANGUAGE_FILES)).chain((list) => fc.constantFrom(...list)) },
    fc.constantFrom(...'a of and with no x half dozen thousand g cup from on or , . - ( ) % & /'.split(' ')),
    fc.constantFrom('0', '2', '1/0', '0/0', '999999', '9'.repeat(400), '1e9', '-3', '½', '__proto__', 'constructor'),
    { weight: 2, arbitrary: language.chain(nameIn) },
  );
  const jumble = fc.array(fc.tuple(part, fc.constantFrom(' ', ' ', ' ', '', '-')), { maxLength: 14 });
  check(
    fc.property(jumble, language, (parts, lang) => assertSound(parts.flat().join('').slice(0, MAX_MEAL_TEXT), lang)),
    1500,
  );
});

test('case, spacing and accents change no result', () => {
  const outcome = (text, lang) => {
    const { phrases, meals } = parse(text, lang);
    return {
      meals: meals.map((meal) => ({ ...meal, start: null })),
      phrases: leafPhrases(phrases).map((phrase) => ({
        ...phrase,
        ...{ start: null, end: null },
        food: phrase.food?.id,
        label: words(phrase.label),
        without: phrase.without.map(words),
      })),
    };
  };
  const rewrites = [
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
    (text) => ` ${text.replace(/ /g, ' \t ')} `,
    (text) => text.replace(/ *([;+]|,(?!\d)) */g, '$1'),
    (text) => text.normalize('NFD'),
    fold,
  ];
  check(
    fc.property(meal, fc.constantFrom(...rewrites), ({ text, lang }, rewrite) =>
      assert.deepEqual(outcome(rewrite(text), lang), outcome(text, lang)),
    ),
  );
});

test('no food word is dropped', () => {
  check(
    fc.property(meal, ({ text, names, lang }) => {
      const kept = new Set(
        phrasesOf(text, lang)
          .flatMap((phrase) => [phrase, ...phrase.parts])
          .flatMap(({ label, without }) => [label, ...without].flatMap(words)),
      );
      const isFoodWord = (word) => foods.search(word, { lang })[0]?.score >= BANDS.plural.floor;
      assert.deepEqual(
        names.flatMap(words).filter((word) => !kept.has(word) && isFoodWord(word)),
        [],
      );
    }),
  );
});
