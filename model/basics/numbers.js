import { z } from 'zod';
import { decimalMark, formatNumber } from './format.js';
import { problem } from './problems.js';

const DIGITS = /^\d+$/;
const GROUPED = /^[1-9]\d{0,2}([.,\s'’])\d{3}(\1\d{3})*$/;
const PLAINLY_GROUPED = /^[1-9]\d{0,2}([\s'’]\d{3})+$/;
const DECIMAL = /^(\d+[.,]\d*|[.,]\d+)$/;

const ANY_DIGIT = /\p{Nd}/u;
const ARABIC_MARKS = { '٫': '.', '،': ',', '٬': ' ' };
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

/** Unicode keeps every script's digits in a run from 0 to 9. */
const digitValue = (digit) => {
  let before = 0;
  while (ANY_DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - before - 1))) before += 1;
  return before % 10;
};

/** What any keypad typed, in the digits 0 to 9 and their separators. */
export const plainDigits = (typed) =>
  typed
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(/[٫،٬]/g, (mark) => ARABIC_MARKS[mark])
    .replace(/(?![0-9])\p{Nd}/gu, digitValue);

const digitsOf = (text) => text.replace(/\D/g, '');

/** "1,250" is a decimal in half of the world, so it counts as thousands only where the app itself writes them so. */
const isThousands = (text) =>
  PLAINLY_GROUPED.test(text) || (GROUPED.test(text) && text === formatNumber(Number(digitsOf(text))));

const readFigure = (text, whole) => {
  const digits = digitsOf(text);
  if (DIGITS.test(text) || (whole ? GROUPED.test(text) : isThousands(text))) return { value: Number(digits) };
  if (GROUPED.test(text)) return { problem: problem('ambiguousNumber', { digits }) };
  const decimal = text.replace(/^.+(?=[.,]\d*$)/, (before) => (isThousands(before) ? digitsOf(before) : before));
  if (DECIMAL.test(decimal)) return { value: Number(decimal.replace(',', '.')), isDecimal: true };
  return { problem: problem(whole ? 'notWholeNumber' : 'notNumber') };
};

const SIGN = /\s*([-−+x×*/÷])\s*/i;
const MINUS = /^[-−]/;
const MOST_CHARACTERS = 200;

export const isSum = (typed) => SIGN.test(typed);

/** `[figure, sign, figure, …]`. A last sign that still waits for its figure changes nothing. */
const piecesOf = (text) => {
  const pieces = text.split(SIGN);
  return pieces.at(-1) === '' ? pieces.slice(0, -2) : pieces;
};

/** What a field holds after a tap on a sign, which takes the place of one that was waiting. */
export const withSign = (typed, sign) => (typed.trim() === '' ? typed : piecesOf(typed.trim()).join('') + sign);

const workOut = (values, signs) => {
  const terms = [values[0]];
  signs.forEach((sign, place) => {
    const value = values[place + 1];
    if (sign === '+') terms.push(value);
    else if (MINUS.test(sign)) terms.push(-value);
    else terms.push('/÷'.includes(sign) ? terms.pop() / value : terms.pop() * value);
  });
  // Without floating-point noise, which could also leave a zero negative.
  return Number(terms.reduce((sum, term) => sum + term).toFixed(9)) + 0;
};

/**
 * The one reader behind every number field: a number, or a sum such as "100 + 30" or "36 x 4". Blank is
 * `{ value: null }`; what is unclear is `{ problem }`.
 */
export const readNumber = (typed, { whole = false } = {}) => {
  if (typed.length > MOST_CHARACTERS) return { problem: problem('tooManyCharacters', { max: MOST_CHARACTERS }) };
  const text = plainDigits(typed).trim();
  if (text === '') return { value: null };
  if (MINUS.test(text)) return { problem: problem('negativeNumber') };
  const pieces = piecesOf(text);
  const figures = pieces.filter((_, place) => place % 2 === 0).map((piece) => readFigure(piece, whole));
  const signs = pieces.filter((_, place) => place % 2 === 1);
  const unread = figures.find((figure) => figure.problem);
  if (unread) return unread;
  const value = workOut(
    figures.map((figure) => figure.value),
    signs,
  );
  if (!Number.isFinite(value)) return { problem: problem('dividedByZero') };
  if (value < 0) return { problem: problem('negativeSum') };
  // "80,00" alone is more likely a slip for 8,000 than a way to write 80.
  const isWhole = signs.length > 0 ? Number.isInteger(value) : !figures[0].isDecimal;
  return whole && !isWhole ? { problem: problem('notWholeNumber') } : { value };
};

/** A form field's schema: typed text in, a number within the limits or null out. `unit` is a symbol or a unit's code. */
export const numberField = ({ min = 0, max, whole = false, unit = '' }) =>
  z.string().transform((typed, context) => {
    const { value, problem: unread } = readNumber(typed, { whole });
    const outside = value != null && (value < min || value > max);
    if (!unread && !outside) return value;
    context.addIssue({ code: 'custom', message: unread ?? problem('outsideLimits', { min, max, unit }) });
    return z.NEVER;
  });

/** A form field's schema: blank text is null. */
export const textField = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength, problem('tooManyCharacters', { max: maxLength }))
    .transform((text) => text || null);

/** What a number field shows for a stored value; `readNumber` reads it back. */
export const fieldText = (value) =>
  value == null ? '' : String(Number(value.toFixed(value < 1 ? 3 : 2))).replace('.', decimalMark());

/** What a field holds once it is left: the result of its sum, or else what was typed. */
export const withSumWorkedOut = (typed) => (isSum(typed) && fieldText(readNumber(typed).value)) || typed;
