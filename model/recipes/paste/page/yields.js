// How much a recipe makes: "Serves 4", "Pour 6 personnes", "Yield: 12 muffins", "Cooked weight: 1450 g".
import { isLinkingWord } from '../../../foods/match/words/grammar.js';
import { gramsPerUnit } from '../../../foods/portions.js';
import { isMeasure } from '../../../foods/units.js';
import { amountsIn } from '../line/amounts.js';
import { pagePhrases } from '../words/index.js';

const LONGEST_MAKES_LINE = 8;

const valueOf = (token) => token?.value ?? token?.own.number ?? null;

/** The number beside a phrase of this kind. Of "4 to 6" it is the first. */
const numberBeside = (kind, line, neighbours) => {
  const isSmall = ({ text }) => isLinkingWord(text) || pagePhrases([text])[0]?.is.small;
  const tokens = line.tokens.filter(
    (token) => token.type !== 'mark' && (!isSmall(token) || pagePhrases([token.text])[0]?.is[kind]),
  );
  const phrase = pagePhrases(tokens.map(({ text }) => text)).find(({ is }) => is[kind]);
  if (!phrase) return null;
  const [before, after] = [tokens[phrase.from - 1], tokens[phrase.to]];
  const isLabel = line.tokens[tokens[phrase.to - 1].place + 1]?.text === 'colon';
  const unitAfter = tokens[phrase.to + 1]?.own.unit?.unit;
  if (valueOf(before) && !(isLabel && valueOf(after))) {
    const low = tokens[phrase.from - 2];
    return low?.value < before.value && before.place - low.place === 2 ? low.value : valueOf(before);
  }
  if (valueOf(after)) return isMeasure(unitAfter) || unitAfter === 'cup' ? null : valueOf(after);
  // A label may have its number on a line of its own.
  const beside = tokens.length === phrase.to - phrase.from && neighbours.find(isNumberLine);
  return beside ? beside.tokens.find(({ type }) => type === 'number').value : null;
};

/** "4", "- 4 +" and "4 to 6". */
export const isNumberLine = (line) =>
  Boolean(line?.tokens.some(({ type }) => type === 'number')) &&
  line.tokens.every(({ type, is }) => type !== 'word' || is.range || is.plus);

/** Whether the line is about the yield, and is not an ingredient "for serving" or "100 g per person". */
export const isYieldLine = (line) => {
  if (!line.statesYield) return false;
  if (line.isClutter || line.section) return !line.phrases.some(({ from, is }) => from === 0 && is.perServing);
  const opener = line.phrases.find(({ from }) => from === 0)?.is ?? {};
  const hasNumber = line.tokens.some(valueOf) || line.words.length === 1;
  return (
    hasNumber &&
    Boolean(
      opener.servings ||
      ((opener.makes || opener.small || opener.headingOpeners) && line.words.length <= LONGEST_MAKES_LINE),
    )
  );
};

/** The servings that these lines state, or else the number of things that they make; null for neither. */
export const servingsOf = (lines, mayState) => {
  for (const kind of ['servings', 'makes']) {
    for (const [place, line] of lines.entries()) {
      const count = mayState(line) && numberBeside(kind, line, [lines[place - 1], lines[place + 1]]);
      if (count) return count;
    }
  }
  return null;
};

export const isWeightLine = ({ phrases }) => phrases.some(({ from, is }) => from === 0 && is.cookedWeight);

export const cookedGramsOf = (lines) => {
  const line = lines.find(isWeightLine);
  const measure = line && amountsIn(line.tokens)[0]?.amount.measure;
  return (measure && measure.quantity * gramsPerUnit(null, measure.unit)) || null;
};
