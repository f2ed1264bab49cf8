// The language files, compiled into one table. A listing is a word or a few, and what it `is` in each language.
import shops from '../../../assets/parser/shops.json' with { type: 'json' };
import { fold, words } from '../../foods/text.js';
import { LANGUAGE_FILES } from '../languages/index.js';

const SAME_NAMED_LISTS =
  `point range times one whole percent per at hour and then or with madeOf on from like without nor of the
  some definite cooked uncooked praise chatter beside same nothing lunched instead`.split(/\s+/);

// Each list of a language file, and what it makes of its words.
const FLAG_LISTS = {
  ...Object.fromEntries(SAME_NAMED_LISTS.map((list) => [list, list])),
  otherUnits: 'otherUnit',
  descriptors: 'descriptor',
  alterations: 'alteration',
  parts: 'part',
};
const NUMBER_LISTS = { numbers: 'number', multipliers: 'multiplier', fractions: 'fraction' };
const KEYED_LISTS = {
  sizes: 'size',
  slots: 'slot',
  timesOfDay: 'timeOfDay',
  days: 'day',
  weekdays: 'weekday',
  pastWeekdays: 'pastWeekday',
  halvesOfDay: 'halfOfDay',
  diets: 'diet',
  nutrients: 'nutrient',
};
const EVERY_LANGUAGE = 'all';
const LONGEST_ABBREVIATION = 5;

const itemsOf = (list) => list?.split(',').map((item) => item.trim()) ?? [];

const eachListing = (language, add) => {
  const addAll = (list, kind, value) => itemsOf(list).forEach((text) => add(text, kind, value));
  Object.entries(FLAG_LISTS).forEach(([list, kind]) => addAll(language[list], kind, true));
  Object.entries(KEYED_LISTS).forEach(([list, kind]) =>
    Object.entries(language[list] ?? {}).forEach(([value, texts]) => addAll(texts, kind, value)),
  );
  Object.entries(NUMBER_LISTS).forEach(([list, kind]) =>
    itemsOf(language[list]).forEach((item) => {
      const [text, value] = item.split(' ');
      add(text, kind, Number(value));
    }),
  );
  Object.entries(language.units).forEach(([key, texts]) => {
    const [unit, factor = 1] = key.split(' ');
    addAll(texts, 'unit', { unit, factor: Number(factor) });
  });
};

const newNode = () => ({ next: null, byLanguage: null });

const compile = () => {
  const root = newNode();
  const add = (listedWords, lang, kind, value) => {
    let node = root;
    for (const word of listedWords) {
      node.next ??= new Map();
      if (!node.next.has(word)) node.next.set(word, newNode());
      node = node.next.get(word);
    }
    node.byLanguage ??= {};
    node.byLanguage[lang] ??= {};
    node.byLanguage[lang][kind] = value;
  };
  Object.entries(LANGUAGE_FILES).forEach(([lang, language]) =>
    eachListing(language, (text, kind, value) => add(words(text), lang, kind, value)),
  );
  shops.forEach((shop) => add(shop.split(' '), EVERY_LANGUAGE, 'shop', true));
  add(['&'], EVERY_LANGUAGE, 'and', true);
  add(['+'], EVERY_LANGUAGE, 'plus', true);
  return root;
};

let compiled = null;
const root = () => (compiled ??= compile());

/** Every listing that starts at this token, longest first: `{ to, is, isForeign, byLanguage }`, as `lang` reads it. */
export const listingsAt = (tokens, from, lang) => {
  const found = [];
  let node = root();
  for (let place = from; tokens[place]?.type === 'word';) {
    node = node.next?.get(tokens[place].text);
    if (!node) break;
    place += 1;
    const { byLanguage } = node;
    if (byLanguage) {
      const own = byLanguage[lang] ?? byLanguage[EVERY_LANGUAGE];
      found.unshift({ to: place, is: own ?? Object.values(byLanguage)[0], isForeign: !own, byLanguage });
    }
    const between = tokens[place];
    // The dot of "fl. oz" and the sign of "M&S"
    if (between?.type === 'mark' ? between.text === 'dot' : between?.text === '&' && !node.byLanguage?.[lang])
      place += 1;
  }
  return found;
};

/** What the longest listing at a token is in any language, and its length in tokens. */
export const listedAs = (tokens, from) => {
  const [longest] = listingsAt(tokens, from);
  return { is: Object.assign({}, ...Object.values(longest?.byLanguage ?? {})), length: (longest?.to ?? from) - from };
};

/** In any language, or in the one given. */
export const isListed = (word, lang = null) => {
  const byLanguage = root().next.get(word)?.byLanguage;
  return Boolean(lang ? byLanguage?.[lang] : byLanguage);
};

/** Whether a dot after this word may just shorten it: "Dr.", "c.", "tbsp.", "cuill.". */
export const isAbbreviation = (word) =>
  word.length <= 2 || (word.length <= LONGEST_ABBREVIATION && 'unit' in listedAs([{ type: 'word', text: word }], 0).is);

const NO_SPELLINGS = [];
let spellings = null;

const compileSpellings = () => {
  const all = new Map();
  const add = (from, to) => all.set(from, [...(all.get(from) ?? []), to]);
  for (const { numbers, fractions } of Object.values(LANGUAGE_FILES)) {
    for (const [spelt, value] of itemsOf(numbers).map((item) => item.split(' '))) {
      if (value < 2 || value > 9) continue;
      add(value, fold(spelt));
      add(fold(spelt), value);
    }
    itemsOf(fractions).forEach((item) => item.endsWith(' 2') && add('1/2', fold(item.split(' ')[0])));
  }
  return all;
};

/** The other ways to write a small number in a food's name: "4" gives four, vier, cuatro and quatre. */
export const numberSpellings = (text) => (spellings ??= compileSpellings()).get(text) ?? NO_SPELLINGS;
