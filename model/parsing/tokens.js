// Text to tokens: {type: 'word'|'number'|'mark', text, start, end}. `text` is folded; start and end point at what was typed.
import { words } from '../foods/text.js';

const LETTER = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u1fff\\u3040-\\ud7ff';
const FRACTION_SIGNS = '¼½¾⅓⅔⅕⅛⅜⅝⅞';
const TOKEN = new RegExp(
  [
    '(\\d{1,2}:\\d\\d|\\d{1,2}[hu]\\d\\d)(?!\\d)', // a time of day
    '(\\d+(?:[.,]\\d+)?\\s*%|[2-6][058]\\+(?= ?[a-z]*kaas)|\\d\\d/\\d\\d(?!\\d))', // 2% milk, 30+ kaas, 80/20 mince
    `(\\d+\\s*[/⁄]\\s*\\d+|[${FRACTION_SIGNS}])`,
    '(\\d+(?:[.,]\\d+)?)',
    `(\\b[a-wyz]\\d{1,2}\\b|[${LETTER}]+(?:['’ʼ´\`](?:s|m|d|t|ve|ll|re)(?![${LETTER}]))?)`,
    '([,;:.!?\\n\\r|•·–—()[\\]&+×*，、。-])',
  ].join('|'),
  'gi',
);
const MARK_TEXT = { '[': '(', ']': ')', '.': '.', '(': '(', ')': ')', '-': '-', '–': '-', '—': '-', ',': ',' };
const MARK_WORDS = { '&': '&', '+': '&', '×': 'x', '*': 'x' };
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d\d0$/;
const LARGEST_NUMBER = 1e6;

const readFraction = (typed) => {
  const [top, bottom] = typed.normalize('NFKD').split(/[/⁄]/).map(Number);
  return { value: top / bottom, isFraction: true };
};

// "1.500" is fifteen hundred grams but one and a half litres, so both readings are kept.
const readDigits = (typed) => {
  const value = Number(typed.replace(',', '.'));
  return THOUSANDS.test(typed) ? { value, asThousands: Math.round(value * 1000) } : { value };
};

const numberToken = (typed, reading) =>
  reading.value <= LARGEST_NUMBER
    ? { type: 'number', text: typed.replace(/\s/g, ''), ...reading }
    : { type: 'word', text: typed.replace(/\s/g, '') };

const markToken = (mark) =>
  MARK_WORDS[mark] ? { type: 'word', text: MARK_WORDS[mark] } : { type: 'mark', text: MARK_TEXT[mark] ?? ';' };

const readToken = ([, time, percent, fraction, digits, word, mark]) => {
  if (time) return { type: 'mark', text: ';' };
  if (percent) return { type: 'word', text: percent.match(/\d+/)[0], isPercent: true };
  if (fraction) return numberToken(fraction, readFraction(fraction));
  // "0.0" is how alcohol-free beer is called.
  if (/^0[.,]0$/.test(digits)) return { type: 'word', text: '0', isPercent: true };
  if (digits) return numberToken(digits, readDigits(digits));
  return word ? { type: 'word', text: words(word).join('') } : markToken(mark);
};

const isSpace = (character) => character === undefined || /\s/.test(character);
const startsLine = (text, index) => /(^|[\n\r])[ \t]*$/.test(text.slice(Math.max(0, index - 8), index));

/** ".5 cup" and an opening ",5 l" are decimals; "toast.5 eggs" and "toast ,2 eggs" are not. */
const isBareDecimal = (text, mark, next) =>
  next?.type === 'number' &&
  next.start === mark.end &&
  /^\d+$/.test(next.text) &&
  (mark.text === '.' ? isSpace(text[mark.start - 1]) : mark.text === ',' && mark.start === 0);

/** The "2." or "2)" of a numbered list. */
const isListNumber = (text, token, next) =>
  (next?.text === '.' || next?.text === ')') &&
  next.start === token.end &&
  text[next.end] === ' ' &&
  startsLine(text, token.start);

/** A hyphen joins words ("demi-baguette") unless it stands between numbers or has a space beside it. */
const isJoiningHyphen = (text, token, before, next) =>
  text[token.start] === '-' &&
  !(before?.type === 'number' && next?.type === 'number') &&
  !isSpace(text[token.start - 1]) &&
  !isSpace(text[token.end]);

/** The "&" of "M&M's" and "PB&J" is part of a name, unlike that of "100 g & ei". */
const isInitials = (found, index) => {
  const [before, after] = [found[index - 1], found[index + 1]];
  const isInitial = (token) => token?.type === 'word' && token.text.length <= 2;
  return (
    isInitial(before) &&
    isInitial(after) &&
    before.text.length + after.text.length < 4 &&
    found[index - 2]?.type !== 'number'
  );
};

const isSilent = (text, found, index) => {
  const token = found[index];
  if (token.text === '-') return isJoiningHyphen(text, token, found[index - 1], found[index + 1]);
  return token.text === '' || (token.text === '&' && isInitials(found, index));
};

const tidy = (text, found) => {
  const tokens = [];
  for (let index = 0; index < found.length; index += 1) {
    const token = found[index];
    const next = found[index + 1];
    if (token.type === 'mark' && isBareDecimal(text, token, next)) {
      tokens.push({
        type: 'number',
        text: `.${next.text}`,
        value: Number(`.${next.text}`),
        start: token.start,
        end: next.end,
      });
      index += 1;
    } else if (token.type === 'number' && isListNumber(text, token, next)) {
      index += 1;
    } else if (!isSilent(text, found, index)) {
      tokens.push(token);
    }
  }
  return tokens;
};

export const tokenize = (text) => {
  const found = [];
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const token = readToken(match);
    token.start = match.index;
    token.end = match.index + match[0].length;
    found.push(token);
  }
  return tidy(text, found);
};
