// A line is one ingredient, unless it is plainly a list: "salt and pepper", or "300 g rice, 2 onions".
import { amountsIn } from './amounts.js';
import { isTelling } from './link.js';
import { nameOfLine } from './name.js';
import { isMark, QUOTED, tokensOfLine } from './tokens.js';

const isJoiner = (token) => Boolean(token.own.and && !token.opens.remarks) || token.text === '&';
const isAdding = ({ is, own }) => Boolean(is.plus || own.with || own.and);
const isBreak = (token) =>
  token.depth === 0 && (isJoiner(token) || isAdding(token) || (isMark(token) && ',;'.includes(token.sign)));

const glanceAt = (text, options) => {
  const line = tokensOfLine(text, options.lang);
  const amounts = amountsIn(line.tokens);
  return { ...line, amounts, name: () => nameOfLine(line, amounts, options) };
};

/** Where the first ingredient of a list ends and the next one starts, or null. */
const firstCut = (text, isList, options) => {
  const { tokens, amounts, name } = glanceAt(text, options);
  const isInAmount = ({ place }) => amounts.some(({ from, to }) => from <= place && place < to);
  const breaks = tokens.filter((token) => isBreak(token) && !isInAmount(token));
  const offersChoice = tokens.some(({ own, depth }) => own.or && depth === 0);
  const takesBareNames = isList || (!offersChoice && amounts.every(({ amount }) => amount.unit === 'pinch'));
  for (const [place, cut] of breaks.entries()) {
    const next = glanceAt(text.slice(cut.end, breaks[place + 1]?.start), options);
    const opener = next.tokens
      .slice(next.amounts[0]?.opens ? next.amounts[0].to : 0)
      .find((token) => isTelling(token) || token.opens.remarks || token.opens.company);
    if (!opener || opener.opens.remarks || opener.opens.company || opener.own.or) continue;
    if ((!takesBareNames || ((cut.own.with || cut.opens.remarks) && !isList)) && !next.amounts[0]?.opens) continue;
    const [first, second] = [glanceAt(text.slice(0, cut.start), options).name().link, next.name().link];
    const whole = isMark(cut) || next.amounts[0]?.opens ? null : name().link;
    const isOneName = whole?.used.some(({ start }) => start > cut.start) && whole.food.id !== first?.food.id;
    const isAnother = second
      ? second.food.id !== first?.food.id && (isList || !second.isUnsure)
      : isList && next.amounts[0]?.opens;
    const isPartOfFruit = [first, second].some((link) => link?.used.every(({ within }) => within.zest || within.juice));
    if ((first || isList) && isAnother && !isOneName && !isPartOfFruit) return cut;
  }
  return null;
};

/** The line's ingredients, each in its own words. In a line that `isList`, a food needs no amount to stand apart. */
export const splitLine = (text, isList, options) => {
  if (QUOTED.test(text)) return [text];
  const { tokens, amounts } = glanceAt(text, options);
  const each =
    amounts[0]?.opens &&
    tokens
      .slice(1, amounts[0].to + 1)
      .find(({ opens, place, depth }) => opens.each && depth === 0 && tokens[place - 1].own.unit);
  // "1 tsp each salt and pepper"
  if (each && amounts.length === 1)
    return splitLine(text.slice(each.end).replace(/^[ :]+/, ''), true, options).map(
      (food) => text.slice(0, each.start) + food,
    );
  const pieces = [];
  let rest = text;
  for (let cut = firstCut(rest, isList, options); cut; cut = firstCut(rest, isList, options)) {
    pieces.push(rest.slice(0, cut.start).replace(/[,;\s]+$/, ''));
    rest = rest.slice(cut.end).trim();
  }
  return [...pieces, rest];
};
