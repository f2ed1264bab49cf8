// Text to tokens: {type, text, start, end}. `text` is folded, and `start` and `end` point at what was typed. The type
// is 'word', 'number', 'percent', 'emoji' or 'mark'. A mark's text says what it does: 'comma', 'stop', 'dot' (which
// may end an abbreviation), 'colon', 'open', 'close', 'dash' (between numbers) or 'silent'. A time is a
// silent mark with a `clock`, and "3 days ago" one with a `day`.
import { words } from '../../foods/text.js';
import { clockOf } from './clock.js';
import { daysAgoAt } from './daysAgo.js';
import { isAbbreviation, listedAs } from './phrasebook.js';

const LETTER = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u1fff\\u3040-\\ud7ff';
const FRACTION_SIGNS = '¼½¾⅓⅔⅕⅛⅜⅝⅞';
const DECIMAL = '\\d+(?:[.,]\\d+)?';
const CLOCK = '\\d{1,2}:\\d\\d(?!\\d)|\\d{1,2}[hu]\\d\\d(?!\\d)|\\d{1,2}/\\d{1,2}/\\d{2,4}';
const PRICE = `[€$£] ?${DECIMAL}|${DECIMAL} ?[€£](?! ?\\d)|${DECIMAL}\\$`;
const TOKEN = new RegExp(
  [
    `(${CLOCK}|${PRICE}|${DECIMAL}(?:["”″º°ª]|''|in\\b)|\\d+/1(?!\\d)|\\d\\d/\\d\\d ?gr?\\b)`,
    `(${DECIMAL}\\s*%|[1-6][058]\\+(?!\\d)|[5-9]\\d/\\d\\d?(?![\\d.,])(?<!/[2-4])|0[.,]0(?!\\d))`, // 2%, 30+, 80/20
    `((?:\\d\\d?[/⁄]\\d\\d?|(?<![\\dx])1 ?/ ?[2-4])(?!\\d)(?:rds?|ths?)?|[${FRACTION_SIGNS}])`,
    `(${DECIMAL}|(?<!\\S)\\.\\d+|^,\\d+)`,
    `(\\b[a-wyz]\\d{1,2}\\b(?![.,/]?\\d)|[${LETTER}]{3,}?(?=x\\d)|[${LETTER}]+(?:['’ʼ´\`](?:s|m|d|t|ve|ll|re)(?![${LETTER}]))?)(?:\\((?:s|e|es|x|n|en)\\))?`,
    '([\\ud83c-\\ud83e][\\udc00-\\udfff]|\\u2615)',
    '([,;:.!?\\n\\r|/•·–—()[\\]&+×*，、。-])',
  ].join('|'),
  'gi',
);
const MARKS = { '(': 'open', '[': 'open', ')': 'close', ']': 'close', ':': 'colon' };
const STOPS = '.!?\n\r。';
const SIGNS = { '&': '&', '+': '+', '×': 'x', '*': 'x' };
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d\d0$/;
// "1.50" may be one and a half, but nobody eats 12.30 of a thing.
const DOTTED_TIME = /^(0\d|[5-9]|1\d|2[0-3])\.[0-5]\d$/;
const LARGEST_NUMBER = 1e6;

const readFraction = (typed) => {
  const [top, bottom] = typed.normalize('NFKD').match(/\d+/g).map(Number);
  return { value: top / bottom, isFraction: true };
};

// "1.500" is fifteen hundred grams but one and a half litres, so both readings are kept.
const readDigits = (typed) => {
  const value = Number(typed.replace(',', '.'));
  return THOUSANDS.test(typed) ? { value, asThousands: Math.round(value * 1000) } : { value };
};

const numberToken = (text, reading) =>
  reading.value <= LARGEST_NUMBER ? { type: 'number', text, ...reading } : { type: 'word', text };

const mark = (text) => ({ type: 'mark', text });

const readToken = ([, noAmount, percent, fraction, digits, word, emoji, sign]) => {
  if (noAmount) return { ...mark('silent'), typed: noAmount };
  if (percent) return { type: 'percent', text: percent.match(/\d+/)[0] };
  if (fraction) return numberToken(fraction, readFraction(fraction));
  if (digits) return numberToken(digits, readDigits(digits));
  if (word) return { type: 'word', text: words(word).join('') };
  if (emoji) return { type: 'emoji', text: emoji };
  if (SIGNS[sign]) return { type: 'word', text: SIGNS[sign] };
  return { ...mark(MARKS[sign] ?? (STOPS.includes(sign) ? 'stop' : 'comma')), sign };
};

const scan = (text) => {
  const found = [];
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const token = readToken(match);
    token.start = match.index;
    token.end = match.index + match[0].length;
    if (token.text !== '') found.push(token);
  }
  return found;
};

const touch = (one, other) => Boolean(one && other) && one.end === other.start;

/** The places of the "1)" and "2." of a numbered list: one that opens a line, or the next number of one that did. */
const listNumbers = (found) => {
  const places = new Set();
  let expected = null;
  let depth = 0;
  found.forEach((token, place) => {
    const [before, sign, next] = [found[place - 1], found[place + 1], found[place + 2]];
    depth = Math.max(0, depth + (token.text === 'open') - (token.text === 'close' && token.type === 'mark'));
    if (!Number.isInteger(token.value) || !touch(token, sign) || !'.)'.includes(sign.sign) || !next) return;
    const opensLine = !before || ['stop', 'silent', 'colon'].includes(before.text);
    const isFirst = token.value === 1 && sign.sign === ')';
    if (depth > 0 || !(opensLine || isFirst || token.value === expected)) return;
    places.add(place);
    expected = token.value + 1;
  });
  return places;
};

const isDash = ({ sign }) => '-–—'.includes(sign);

/** What a sign does between these neighbours; null when it only joins them, as in "demi-baguette" and "w/o". */
const signBetween = (before, token, next, found) => {
  if (isDash(token) && before?.type === 'number' && next?.type === 'number') return mark('dash');
  if (token.sign === '-' && touch(before, token) && touch(token, next)) return null;
  // The one dash before commas opens their list.
  const opensList = isDash(token) && before && found.filter(isDash).length === 1;
  if (opensList && found.find(({ sign }) => sign === ',')?.start > token.start) return { ...token, text: 'colon' };
  if (token.sign === '/' && before?.text === 'w') return null;
  if (token.sign === '.' && before?.type === 'word' && isAbbreviation(before.text)) return mark('dot');
  return token;
};

const followsAt = (found, place) =>
  [1, 2].some((back) => listedAs(found, place - back).is.at && listedAs(found, place - back).length === back);

/** "5 per cent", "8 am", "3 euros", "at 7" and "12.30" hold no amount. Gives the token and how many it replaces. */
const numberAt = (found, place) => {
  const token = found[place];
  const { is, length } = listedAs(found, place + 1);
  const clock = clockOf(token.typed ?? token.text, is.halfOfDay);
  if (is.hour || is.halfOfDay) return [{ ...mark('silent'), clock }, 1 + length];
  if (token.typed) return [{ ...token, clock }, 1];
  if (is.percent) return [{ type: 'percent', text: token.text }, 1 + length];
  if (is.otherUnit) return [mark('silent'), 1 + length];
  const isTime =
    clock && !is.unit && is.nutrient !== 'kcal' && (DOTTED_TIME.test(token.text) || followsAt(found, place));
  return [isTime ? { ...mark('silent'), clock } : token, 1];
};

export const tokenize = (text) => {
  const found = scan(text);
  const numbering = listNumbers(found);
  const tokens = [];
  for (let place = 0; place < found.length;) {
    const token = found[place];
    let [read, length] = [token, 1];
    const ago = daysAgoAt(found, place);
    if (numbering.has(place)) [read, length] = [mark('stop'), 2];
    else if (ago) [read, length] = [{ ...mark('silent'), day: ago.day }, ago.length];
    else if (token.type === 'number' || token.typed) [read, length] = numberAt(found, place);
    else if (token.sign) read = signBetween(found[place - 1], token, found[place + 1], found);
    const isBullet = token.text === 'x' && text[token.start] === '*' && /(^|\n)\s*$/.test(text.slice(0, token.start));
    if (read && !isBullet) tokens.push({ ...read, start: token.start, end: found[place + length - 1].end });
    place += length;
  }
  return tokens;
};
