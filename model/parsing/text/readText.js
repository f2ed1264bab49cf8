import { isLinkingWord } from '../../foods/match/words/grammar.js';
import { LANGUAGES } from '../../foods/names.js';
import { LANGUAGE_FILES } from '../languages/index.js';
import { detectLanguage } from './language.js';
import { isListed, listingsAt } from './phrasebook.js';
import { tokenize } from './tokens.js';
import { isIndexed, withWordsCut } from './wordParts.js';

const NOTHING = {};
const PLAIN_NAME = /^[a-z\u00df-\u00ff ]*$/;
const IN_WORD = /[a-z0-9\u00df-\u00ff]/;

/** What a listed word is first of all. */
const CLASSES =
  `without madeOf with on plus and or of the one number multiplier fraction unit size times diet alteration
  descriptor whole part shop praise slot timeOfDay day nutrient like from nor chatter`.split(/\s+/);

export const classOfListing = (is) => CLASSES.find((name) => is[name] !== undefined) ?? 'chatter';

export const textOf = (tokens, from, to, between = ' ') =>
  tokens
    .slice(from, to)
    .map(({ text }) => text)
    .join(between);

const classOf = (token) => {
  if (token.type === 'mark') return 'edge';
  if (token.type !== 'word') return token.type;
  if (token.listings.length > 0 && !token.listings[0].isForeign) return classOfListing(token.listings[0].is);
  if (token.isEveryday) return 'everyday';
  if (token.isIndexed) return 'indexed';
  return token.listings.length > 0 ? classOfListing(token.listings[0].is) : 'unknown';
};

/** Where own names with digits or signs stand in the text as they are written: `[{ start, end, id }]`. */
const literalNames = (text, ownFoods) => {
  const lower = text.toLowerCase();
  return ownFoods.flatMap(({ nameEn, id }) => {
    const name = nameEn.normalize('NFC').toLowerCase();
    const found = [];
    if (PLAIN_NAME.test(name)) return found;
    for (let start = lower.indexOf(name); start >= 0; start = lower.indexOf(name, start + name.length)) {
      const end = start + name.length;
      if (!IN_WORD.test(lower[start - 1] ?? '') && !IN_WORD.test(lower[end] ?? '')) found.push({ start, end, id });
    }
    return found;
  });
};

/** Such a name may hold what is otherwise passed over, such as a time, a price or signs alone. */
const withLiterals = (tokens, literals) => {
  const missing = literals.filter(
    ({ start, end }) => !tokens.some((token) => token.start >= start && token.end <= end),
  );
  const added = missing.map(({ start, end }) => ({ type: 'emoji', text: '', start, end }));
  return added.length > 0 ? [...tokens, ...added].sort((a, b) => a.start - b.start) : tokens;
};

/**
 * The text's tokens and language. Each token gains its `listings`, what it `is` as a word alone, and a `wordClass`:
 * 'edge' for a mark, its type, what it is listed as, 'everyday' if `everyday(word, lang)` says so, 'indexed' if some
 * food's name or description has it, or 'unknown'.
 */
export const readText = (typed, { foods, lang: phoneLanguage, textLanguage }, everyday) => {
  const text = typed.normalize('NFC');
  const { indexes, catalogue } = foods;
  const isMeaningful = (token) =>
    token.type === 'emoji' ? token.text in catalogue.emoji : !(token.type === 'mark' && token.text === 'silent');
  const literals = literalNames(text, foods.ownFoods);
  const all = tokenize(text);
  const whole = withLiterals(all.filter(isMeaningful), literals);
  const isKnown = (word) => isListed(word) || isIndexed(word, indexes) || LANGUAGES.some((one) => everyday(word, one));
  const tokens = withWordsCut(whole, text, { indexes, lang: phoneLanguage, isKnown });
  const lang = detectLanguage(tokens, indexes[0], textLanguage ?? phoneLanguage, everyday);
  tokens.forEach((token, place) => {
    token.listings = listingsAt(tokens, place, lang);
    token.is = token.listings.find(({ to }) => to === place + 1)?.is ?? NOTHING;
    token.isIndexed = token.type === 'word' && isIndexed(token.text, indexes);
    token.isEveryday = !token.glue && everyday(token.text, lang);
    token.wordClass = classOf(token);
    token.isHyphenated = text[token.start - 1] === '-';
    token.isLink = token.type === 'word' && (isLinkingWord(token.text) || token.text === '&' || token.text === '+');
  });
  const isProse = tokens.some(({ wordClass }) => wordClass === 'chatter' || wordClass === 'everyday');
  return {
    text,
    tokens,
    times: all.filter(({ clock, day }) => clock || day),
    literals,
    foods,
    lang,
    phoneLanguage,
    isProse,
    order: LANGUAGE_FILES[lang].headFirst ? 'first' : 'last',
  };
};
