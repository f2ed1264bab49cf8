import { listingsAt } from '../../../parsing/text/phrasebook.js';
import { tokenize } from '../../../parsing/text/tokens.js';
import { linePhrases } from '../words/index.js';

/** An ingredient is named long before this; the rest is a remark. */
const LONGEST_READ = 240;
/** The size of a piece or a tin counts nothing: "1 (9-inch) crust", "a 2 to 3 cm piece". */
const LENGTH = /(?:[\d./½¼¾⅛]+ ?(?:x|-|to|by) ?)?[\d./½¼¾⅛]+[ -]*(?:inch(?:es)?\b|in\.|cm\b|mm\b|["”″])/gi;
/** The signs of "pincée(s)", "14- ounce", "c/s" and "1, 14 oz can". */
const IDLE_SIGNS = /\((?:s|e|es|x|n|en)\)|(?<=\d)-(?= [a-z])|(?<=\bc)\/(?=[scu]\b)|(?<=^\d),(?= \d)/g;

const SPACED_FRACTION = /\b([1-7]) \/ ([2-48])\b/g;
/** "1 1/2" that has lost its space. */
const SQUEEZED_FRACTION = /\b([1-9])([13]\/[2-4])\b/g;
/** "2 - 8 oz boxes" are two boxes: no cook leaves a weight that open. */
const COUNT_AND_SIZE = /^(\d) ?[-–] ?(\d+)(?=[\d.]*[ -]?(?:oz|ounce|lb|pound|g\b))/i;

export const QUOTED = /“(.+)”/;

export const blank = (text) => ' '.repeat(text.length);

export const isMark = (token, ...kinds) => token?.type === 'mark' && (kinds.length === 0 || kinds.includes(token.text));

const shortens = ({ sign, end }, text) => sign === '.' && /^ ?[a-zà]/.test(text.slice(end, end + 2));

/** Cooks tell the two spoons apart by case alone. */
const spelledOut = (token, before, text) =>
  token.text === 't' && before?.type === 'number' ? (text[token.start] === 'T' ? 'tbsp' : 'tsp') : token.text;

/**
 * `{ text, tokens, says }`. The tokens are the parser's, each with its `depth` in brackets, the kinds of cook's phrase
 * that it is `within` and those that it `opens`. `says` has the kinds of the whole line.
 */
export const tokensOfLine = (line, lang) => {
  const text = line
    .slice(0, LONGEST_READ)
    .replace(SPACED_FRACTION, '$1/$2')
    .replace(SQUEEZED_FRACTION, '$1 $2')
    .replace(COUNT_AND_SIZE, (typed, count, size) => (size >= 3 * count ? `${count} ${size}` : typed))
    .replace(LENGTH, blank)
    .replace(IDLE_SIGNS, blank)
    .replace(/\*/g, ',');
  const tokens = tokenize(text).filter(
    (token) => !isMark(token, 'silent', 'dot') && !shortens(token, text) && token.type !== 'emoji',
  );
  tokens.forEach((token, place) => (token.text = spelledOut(token, tokens[place - 1], text)));
  let depth = 0;
  tokens.forEach((token, place) => {
    if (isMark(token, 'open')) depth += 1;
    Object.assign(token, { place, depth, within: {}, opens: {}, listings: listingsAt(tokens, place, lang) });
    if (isMark(token, 'close')) depth = Math.max(0, depth - 1);
  });
  const says = {};
  const words = tokens.map((token) => (token.type === 'word' ? token.text : '|'));
  for (const { from, to, is } of linePhrases(words, lang)) {
    const first = tokens[from];
    if (is.unit) first.listings = [{ to, is }, ...first.listings].sort((one, other) => other.to - one.to);
    [says, first.opens, ...tokens.slice(from, to).map(({ within }) => within)].forEach((set) => Object.assign(set, is));
  }
  for (const token of tokens) {
    // The parser reads an amount across its own describing words, as in "2 heaping cups".
    if (token.within.preparation && token.listings.length === 0)
      token.listings = [{ to: token.place + 1, is: { descriptor: true } }];
    const alone = token.listings.find(({ to }) => to === token.place + 1);
    token.is = alone?.is ?? {};
    token.own = alone?.isForeign ? {} : token.is;
  }
  return { text, tokens, says };
};
