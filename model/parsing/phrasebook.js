// The language files, compiled into one table of phrases. A phrase has, per language, its roles: {role: value}.
import { fold, words, wordsKey } from '../foods/text.js';
import { LANGUAGES } from './languages/index.js';

const SAME_NAMED_LISTS = `point range times one whole percent clock and with madeOf on from like without nor of the some
  definite cooked praise chatter`.split(/\s+/);

// Each list of a language file, and the role that it gives its phrases.
const FLAG_LISTS = {
  ...Object.fromEntries(SAME_NAMED_LISTS.map((list) => [list, list])),
  otherUnits: 'otherUnit',
  descriptors: 'descriptor',
  alterations: 'alteration',
  suffixes: 'suffix',
  prefixes: 'denies',
  parts: 'part',
};
const NUMBER_LISTS = { numbers: 'number', multipliers: 'multiplier', fractions: 'fraction' };
const KEYED_LISTS = { sizes: 'size', slots: 'slot', timesOfDay: 'timeOfDay', days: 'day' };

const listEntries = (list) => list.split(',').map((entry) => entry.trim());

const eachRole = (language, add) => {
  const addAll = (list, role, value) => listEntries(list).forEach((phrase) => add(phrase, role, value));
  Object.entries(FLAG_LISTS).forEach(([list, role]) => addAll(language[list], role, true));
  Object.entries(KEYED_LISTS).forEach(([list, role]) =>
    Object.entries(language[list]).forEach(([value, phrases]) => addAll(phrases, role, value)),
  );
  Object.entries(NUMBER_LISTS).forEach(([list, role]) =>
    listEntries(language[list]).forEach((entry) => {
      const [phrase, value] = entry.split(' ');
      add(phrase, role, Number(value));
    }),
  );
  Object.entries(language.units).forEach(([key, phrases]) => {
    const [unit, factor = 1] = key.split(' ');
    addAll(phrases, 'unit', { unit, factor: Number(factor) });
  });
};

const newNode = () => ({ next: null, roles: null });

const compile = () => {
  const root = newNode();
  const add = (phraseWords, lang, role, value) => {
    let node = root;
    for (const word of phraseWords) {
      node.next ??= new Map();
      if (!node.next.has(word)) node.next.set(word, newNode());
      node = node.next.get(word);
    }
    node.roles ??= {};
    node.roles[lang] ??= {};
    node.roles[lang][role] = value;
  };
  Object.entries(LANGUAGES).forEach(([lang, language]) => {
    eachRole(language, (phrase, role, value) => add(words(phrase), lang, role, value));
    add(['&'], lang, 'and', true);
  });
  return root;
};

let trie = null;

/** The dot of "fl. oz" or "c. à s." does not end a phrase. */
const isAbbreviationDot = (tokens, index) => tokens[index]?.text === '.' && tokens[index - 1].text.length <= 4;

/** Every listed phrase that starts at this token, longest first: [{end, roles: {lang: {role: value}}}]. */
export const phrasesAt = (tokens, start) => {
  const found = [];
  let node = (trie ??= compile());
  for (let index = start; tokens[index]?.type === 'word' && !tokens[index].isName;) {
    node = node.next?.get(tokens[index].text);
    if (!node) break;
    index += 1;
    if (node.roles) found.unshift({ end: index, roles: node.roles });
    if (isAbbreviationDot(tokens, index)) index += 1;
  }
  return found;
};

const NO_ROLES = {};

/** What one folded word can be in the given language, or else in any. */
export const rolesOfWord = (word, lang) => {
  const roles = (trie ??= compile()).next.get(word)?.roles;
  return roles ? (roles[lang] ?? Object.values(roles)[0]) : NO_ROLES;
};

export const hasOwnRole = (word, lang) => Boolean((trie ??= compile()).next.get(word)?.roles?.[lang]);

const NO_SPELLINGS = [];
let spellings = null;

/** The other ways to write a small number that is typed in digits or in words: "4" gives four, vier, cuatro, quatre. */
export const numberSpellings = (word) => {
  spellings ??= Object.values(LANGUAGES)
    .flatMap(({ numbers }) => listEntries(numbers).map((entry) => entry.split(' ')))
    .filter(([, value]) => value >= 2 && value <= 9)
    .flatMap(([spelt, value]) => [
      [value, fold(spelt)],
      [fold(spelt), value],
    ])
    .reduce((all, [from, to]) => all.set(from, [...(all.get(from) ?? []), to]), new Map());
  return spellings.get(word) ?? NO_SPELLINGS;
};

const headsOf = (language) =>
  ['dishes', 'flavoured'].flatMap((kind) => listEntries(language[kind]).map((head) => [wordsKey(head), kind]));

let heads = null;

/** 'dishes' for a food that is named after what is in it (soup), 'flavoured' for one named after its taste (cake). */
export const headKind = (word, lang) => {
  heads ??= Object.fromEntries(
    Object.entries(LANGUAGES).map(([code, language]) => [
      code,
      new Map([...headsOf(LANGUAGES.en), ...headsOf(language)]),
    ]),
  );
  return heads[lang]?.get(word) ?? null;
};

/** Endings of verbs, adverbs and abstract nouns. Only asked of words that are no known food. */
export const hasNonFoodEnding = (word, lang) => LANGUAGES[lang].nonFoodEnding.test(word);
