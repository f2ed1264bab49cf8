import { wellFormedJson } from '../rowSql.js';

// Walks a JSON text that is too large to hold. It only finds where values end; JSON.parse reads and judges them.
// A streaming parser that looks at every character takes six times as long on the phones' engine.

const STRING = '"[^"\\\\]*(?:\\\\[^][^"\\\\]*)*"';
const UP_TO_BRACKET = new RegExp(`[^"{}[\\]]*(?:${STRING}[^"{}[\\]]*)*`, 'y');
const SCALAR = new RegExp(`${STRING}|(?!")[^"\\s,\\]}]*(?=[\\s,\\]}"])`, 'y');
const SPACE = /[ \t\r\n]*/y;

// Far beyond any row, so that a lost bracket cannot pull the rest of the file into memory.
const MAX_VALUE_LENGTH = 16e6;

const endOf = (pattern, text, from) => {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex : null;
};

/** Where the last whole object or list ends (or the `first`), and where the bracket around them `closes`. */
const scanBrackets = (text, from, { first = false } = {}) => {
  let whole = null;
  for (let at = from, depth = 0; ; at++) {
    at = endOf(UP_TO_BRACKET, text, at);
    const mark = text[at];
    if (mark === undefined || mark === '"') return { whole, closes: null };
    depth += mark === '{' || mark === '[' ? 1 : -1;
    if (depth < 0) return { whole, closes: at };
    if (depth === 0) whole = at + 1;
    if (depth === 0 && first) return { whole, closes: null };
  }
};

const parse = (json) => JSON.parse(wellFormedJson(json));

/** `nextText()` resolves to the next piece, or to null at the end. What is not JSON throws a SyntaxError. */
export const openJson = (nextText) => {
  let text = '';
  let at = 0;

  const readMore = async () => {
    const piece = await nextText();
    if (piece == null) return false;
    text = text.slice(at) + piece;
    at = 0;
    return true;
  };

  const needMore = async () => {
    if (text.length - at > MAX_VALUE_LENGTH) throw new SyntaxError('A value has no end.');
    if (!(await readMore())) throw new SyntaxError('The JSON ends too soon.');
  };

  /** The next character that is not a space, or null at the end. */
  const peek = async () => {
    do at = endOf(SPACE, text, at);
    while (at === text.length && (await readMore()));
    return text[at] ?? null;
  };

  const take = async (...marks) => {
    const mark = await peek();
    if (mark == null) throw new SyntaxError('The JSON ends too soon.');
    if (!marks.includes(mark)) throw new SyntaxError(`The JSON lacks a ${marks.join(' or ')}.`);
    at += 1;
    return mark;
  };

  const cutAt = (end) => {
    const json = text.slice(at, end);
    at = end;
    return json;
  };

  const value = async () => {
    const nested = ['{', '['].includes(await peek());
    for (; ; await needMore()) {
      const end = nested ? scanBrackets(text, at, { first: true }).whole : endOf(SCALAR, text, at);
      if (end != null) return parse(cutAt(end));
    }
  };

  /** Walks an object. `readField(name)` must read the field's value. */
  const eachField = async (readField) => {
    await take('{');
    if ((await peek()) === '}') return void (await take('}'));
    do {
      const name = await value();
      if (typeof name !== 'string') throw new SyntaxError('A field has no name.');
      await take(':');
      await readField(name);
    } while ((await take(',', '}')) === ',');
  };

  /** Walks a list, and hands `onValues` as many values at a time as are in hand. */
  const eachBatch = async (onValues) => {
    await take('[');
    for (let begun = false; ; await needMore()) {
      const { whole, closes } = scanBrackets(text, at);
      if ((closes ?? whole) == null) continue;
      const json = cutAt(closes ?? whole);
      // A later batch starts with its comma.
      await onValues(begun ? parse(`[null${json}]`).slice(1) : parse(`[${json}]`));
      begun = true;
      if (closes != null) return void (await take(']'));
    }
  };

  const end = async () => {
    if ((await peek()) != null) throw new SyntaxError('More follows the end of the JSON.');
  };

  return { peek, value, eachField, eachBatch, end };
};
