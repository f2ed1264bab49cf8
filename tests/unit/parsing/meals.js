// What the parser's tests share. They run on the bundled catalogue, as the app does.
import assert from 'node:assert/strict';
import { bundledFoods } from '../../../model/foods/bundled.js';
import { leafPhrases, parseMeal } from '../../../model/parsing/parseMeal.js';

export const foods = bundledFoods();

export const parse = (text, lang = 'en', options = {}) => parseMeal(text, { foods, lang, ...options });

export const phrasesOf = (text, lang, options) => parse(text, lang, options).phrases;

export const labelsOf = (text, lang) => phrasesOf(text, lang).map(({ label }) => label);

export const onlyPhrase = (text, lang, options) => {
  const phrases = phrasesOf(text, lang, options);
  assert.equal(phrases.length, 1, `"${text}" gave ${phrases.map(({ label }) => label).join(' | ')}`);
  return phrases[0];
};

/** The text gives exactly these foods, in order. Each is a pattern for the English name, or null for unlinked. */
export const assertFoods = (text, lang, patterns, options) => {
  const names = phrasesOf(text, lang, options).map(({ food }) => food?.nameEn ?? null);
  const fits = (name, place) => (name && patterns[place] ? patterns[place].test(name) : name === patterns[place]);
  assert.ok(names.length === patterns.length && names.every(fits), `"${text}" gave ${names.join(' | ')}`);
};

export const assertBetween = (value, least, most) =>
  assert.ok(value >= least && value <= most, `${value} is not between ${least} and ${most}`);

export const summedPhrases = (text, lang, options) => leafPhrases(phrasesOf(text, lang, options));
