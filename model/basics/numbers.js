import { z } from 'zod';
import { formatNumber } from './format.js';

const DIGITS = /^\d+$/;
const GROUPED = /^[1-9]\d{0,2}([.,\s'’])\d{3}(\1\d{3})*$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}(\s\d{3})+$/;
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

/** The one reader behind every number field. Blank is `{ value: null }`; what is unclear is `{ problem }`. */
export const readNumber = (typed, { whole = false } = {}) => {
  const text = plainDigits(typed).trim();
  if (text === '') return { value: null };
  if (/^[-−]/.test(text)) return { problem: 'Enter a number that is not negative.' };
  if (DIGITS.test(text) || (whole ? GROUPED : SPACE_GROUPED).test(text)) {
    return { value: Number(text.replace(/\D/g, '')) };
  }
  if (whole) return { problem: 'Enter a whole number, such as 250.' };
  if (GROUPED.test(text)) {
    return { problem: `This can be read two ways. Write ${text.replace(/\D/g, '')}, or use fewer decimals.` };
  }
  if (DECIMAL.test(text)) return { value: Number(text.replace(',', '.')) };
  return { problem: 'Enter a number, such as 1.5.' };
};

/** A form field's schema: typed text in, a number within the limits or null out. */
export const numberField = ({ min = 0, max, whole = false, unit = '' }) =>
  z.string().transform((typed, context) => {
    const { value, problem } = readNumber(typed, { whole });
    const outside = value != null && (value < min || value > max);
    if (!problem && !outside) return value;
    const limits = `${formatNumber(min, 2)} to ${formatNumber(max, 2)} ${unit}`.trim();
    context.addIssue({ code: 'custom', message: problem ?? `Enter ${limits}.` });
    return z.NEVER;
  });

/** A form field's schema: blank text is null. */
export const textField = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`)
    .transform((text) => text || null);

/** What a number field shows for a stored value; `readNumber` reads it back. */
export const fieldText = (value) => (value == null ? '' : String(Number(value.toFixed(value < 1 ? 3 : 2))));
