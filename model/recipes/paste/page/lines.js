// A pasted page as lines, each with what it looks like by itself.
import { isLinkingWord } from '../../../foods/match/words/grammar.js';
import { words } from '../../../foods/text.js';
import { amountsIn } from '../line/amounts.js';
import { tokensOfLine } from '../line/tokens.js';
import { pagePhrases } from '../words/index.js';

const SECTIONS = ['ingredients', 'method', 'notes', 'otherSection'];
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufe0f\ufeff]/g;
const BULLET = /^(?:\[[ x]?\]|[-–—*•·‣⁃+>\u2190-\u21ff\u25a0-\u27bf\u2b00-\u2bff\ue000-\uf8ff])+ ?/;
const EMPHASIS = /^#+ ?|\*\*|__/g;
const STEP_NUMBER = /^\d{1,2} ?[.)]-?(?!\d) ?(?=\S)/;
const ADDRESS = /^(?:https?:\/\/|www\.)\S+$| [>»›] /;
const PRICE = /^(?:[€$£] ?[\d.,]+|[\d.,]+ ?€)$/;
const NUMBER = /^\d+$/;
const MOST_WORDS_READ = 40;
const LONGEST_WITHOUT_NUMBER = 6;
const LONGEST_HEADING = 9;
const LONGEST_SERVINGS_LINE = 20;

/** Digits stand apart, so that "15mins" and "2x" are read like "15 mins". */
export const wordsOf = (text) =>
  words(
    text
      .replace(/\((?:s|es|en)\)/g, '')
      .normalize('NFKD')
      .replace(/\d+/g, ' $& '),
  ).slice(0, MOST_WORDS_READ);

/** The words that are neither numbers, small words nor a part of these phrases. */
const wordsBeyond = (all, phrases) =>
  all.filter(
    (word, place) =>
      !(NUMBER.test(word) || isLinkingWord(word) || pagePhrases([word])[0]?.is.small) &&
      !phrases.some(({ from, to }) => from <= place && place < to),
  );

/** "Ingredients", "Ingrédients pour 4 personnes" and "Method: stir well" open a section; "Préparation : 15 min" does not. */
const sectionOf = (text, all, phrases) => {
  const opener = phrases.find(({ from, is }) => from === 0 && SECTIONS.some((kind) => is[kind]));
  if (!opener) return null;
  const kind = SECTIONS.find((one) => opener.is[one]);
  const isBare = wordsBeyond(all, phrases).length === 0;
  // "Comments (34)" counts what is under it.
  const mayCount = kind === 'ingredients' || (kind === 'otherSection' && /\(\d+\)$/.test(text));
  if (isBare) return !mayCount && all.some((word) => NUMBER.test(word)) ? null : { kind, rest: '' };
  const [head, ...tail] = text.split(':');
  const headWords = wordsOf(head);
  if (tail.length > 0 && wordsBeyond(headWords, pagePhrases(headWords)).length === 0)
    return { kind, rest: tail.join(':').trim() };
  const isTitled = opener.to > 1 || kind === 'ingredients';
  return isTitled && all.length <= LONGEST_HEADING && !text.endsWith('.') ? { kind, rest: '', isTitled } : null;
};

const isClutter = (text, all, phrases, amount) => {
  if (all.length === 0 || ADDRESS.test(text) || PRICE.test(text)) return true;
  if (phrases.some(({ from, is }) => from === 0 && is.labels))
    return text.includes(':') || !(amount?.unit || amount?.measure);
  const known = phrases.filter(({ is }) => is.facts || is.buttons || is.servings || is.makes);
  const isScaler = all.at(-1) === 'x';
  return (known.length > 0 || isScaler) && wordsBeyond(all, known).length === 0;
};

const describe = (typed, lang) => {
  const plain = typed.replace(EMPHASIS, '').trim();
  const text = plain.replace(BULLET, '').trim();
  const all = wordsOf(text);
  const phrases = pagePhrases(all);
  const isNumbered = STEP_NUMBER.test(text);
  const body = isNumbered ? text.replace(STEP_NUMBER, '') : text;
  const { tokens } = tokensOfLine(body, lang);
  const amounts = amountsIn(tokens).filter(({ amount }) => !amount.nutrients);
  // "15-minute soup" counts no soups.
  const first = /^\d+-[a-z]/i.test(body) && !amounts[0]?.amount.measure ? undefined : amounts[0];
  // "Pinch of salt" has an amount, but not "Pinch the edges together to seal them well".
  const hasNumber =
    first &&
    tokens.slice(first.from, first.to).some(({ type, own }) => type === 'number' || own.number || own.fraction);
  const isCounted =
    hasNumber ||
    (first?.amount.unit &&
      tokens.filter(({ depth }) => depth === 0).length <= LONGEST_WITHOUT_NUMBER &&
      !tokens[first.to]?.own.definite);
  return {
    ...{ typed, text, body, words: all, phrases, tokens, isNumbered },
    isAddress: ADDRESS.test(text),
    isBlank: typed === '',
    isBulleted: text !== plain,
    isEmphasised: plain !== typed,
    hasAmount: Boolean(isCounted && (first.opens || first.amount.measure || first.to === tokens.length)),
    hasNumber: Boolean(hasNumber),
    opensWithAmount: Boolean(isCounted && first.opens),
    // "4 cloves" are a spice.
    isOnlyAmount: first?.from === 0 && first.amount.unit !== 'clove' && tokens.slice(first.to).every(({ is }) => is.of),
    isClutter: isClutter(text, all, phrases, first?.amount),
    isButton: phrases.some(({ from, to, is }) => is.buttons && from === 0 && to === all.length),
    statesYield: all.length <= LONGEST_SERVINGS_LINE && phrases.some(({ is }) => is.servings || is.makes),
    section: sectionOf(text, all, phrases),
  };
};

export const linesOf = (text, lang) =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .flatMap((typed) => {
      const line = describe(typed, lang);
      return line.section?.rest ? [line, { ...describe(line.section.rest, lang), followsHeading: true }] : line;
    });

export const asIngredient = (line) => ({
  ...line,
  ...{ hasAmount: true, hasNumber: true, opensWithAmount: true, isOnlyAmount: false },
  ...{ isClutter: false, statesYield: false, section: null },
});

/** Some sites copy as "200", "g" and "de farine" on three lines, or put the amount on the line below its food. */
export const withAmountsJoined = (lines, lang) => {
  const filled = lines.filter(({ isBlank }) => !isBlank);
  const amountsFollow =
    filled.at(-1)?.isOnlyAmount && filled.filter((line) => line.isOnlyAmount).length > 1 && !filled[0].isOnlyAmount;
  const joined = [];
  for (const line of lines) {
    const last = joined.at(-1);
    const waits = !amountsFollow && last?.isOnlyAmount;
    if (waits && line.isBlank) continue;
    const joins = waits
      ? !/^[\d¼-¾⅐-⅞]/.test(line.text) && !line.isBulleted
      : amountsFollow && line.isOnlyAmount && last;
    if (joins)
      joined[joined.length - 1] = describe(waits ? `${last.typed} ${line.text}` : `${line.text} ${last.text}`, lang);
    else joined.push(line);
  }
  return joined;
};
