// Ingredients as lines of text. Each line is read back before it is used, so it can never say other than its item.
import { shownName } from '../../foods/names.js';
import { isMeasure } from '../../foods/units.js';
import { itemFigures } from '../../nutrition/itemFigures.js';
import { LANGUAGE_FILES } from '../../parsing/languages/index.js';
import { readLine } from './line/readLine.js';
import { scaledLines, writeNumber } from './line/scaleLine.js';
import { splitLine } from './line/splitLine.js';
import { languageOfLines } from './readRecipe.js';

/** Scaled amounts are rounded to what a cook can measure. */
const ROUNDING_WHEN_SCALED = 0.04;
const SAME_GRAMS = 0.051;

const inTenths = (grams) => (grams < 1 ? grams : Math.round(grams * 10) / 10);

const firstOf = (list) => list.split(',')[0].trim();

const typedValues = (item, factor, lang) => {
  const { nutrients } = LANGUAGE_FILES[lang];
  const figures = itemFigures(item);
  const values = Object.keys(item.overrides)
    .filter((key) => nutrients[key] && figures[key] != null)
    .map(
      (key) => `${writeNumber(figures[key] * factor, lang)} ${key === 'kcal' ? '' : 'g '}${firstOf(nutrients[key])}`,
    );
  return values.length > 0 ? ` (${values.join(', ')})` : '';
};

/** The item in our own words, the plainest first. The last way always reads back. */
const plainLines = (item, factor, { foods, writtenIn: lang }) => {
  const words = LANGUAGE_FILES[lang];
  const { quantity, unit, grams } = item;
  const values = typedValues(item, factor, lang);
  const unitWord = words.units[unit] && unit !== 'piece' ? ` ${firstOf(words.units[unit])}` : '';
  const counted = quantity ? `${writeNumber(quantity * factor, lang)}${unitWord} ` : '';
  const weighed = grams == null ? counted : `${writeNumber(inTenths(grams * factor), lang)} g `;
  if (!item.food) return [`${weighed}${item.label}${values}`];
  const food = foods.byId(item.foodId);
  const name = food ? shownName(food, lang) : item.food.name;
  const amounts = isMeasure(unit) || ['piece', 'tbsp', 'tsp'].includes(unit) ? [counted, weighed] : [weighed];
  const names = [name, `${name} ${firstOf(words.cooked)}`, `“${name}”`];
  return names.flatMap((one) => [...new Set(amounts)].map((amount) => `${amount}${one}${values}`));
};

const lineOf = (item, factor, options) => {
  const readers = options.isShared && options.links?.size > 0 ? [options, { ...options, links: new Map() }] : [options];
  const readsAs = (grams) => (line) => {
    const allowed = SAME_GRAMS + (factor === 1 ? 0 : SAME_GRAMS + ROUNDING_WHEN_SCALED * grams);
    return readers
      .map((reader) => readLine(line, reader))
      .every(
        (phrase) => phrase && (phrase.food?.id ?? null) === item.foodId && Math.abs(phrase.grams - grams) <= allowed,
      );
  };
  const hasValues = Object.keys(item.overrides).length > 0;
  const written = item.line && !hasValues ? scaledLines(item.line, factor, options.writtenIn) : [];
  const fitting = written.find(readsAs(item.grams * factor));
  if (fitting) return fitting;
  // "Salt, to taste" and frying oil do not grow in step.
  const phrase = written.length > 0 && readLine(item.line, options);
  if (phrase?.amountAssumed && readsAs(item.grams)(item.line)) return written[0];
  const plain = plainLines(item, factor, options);
  return (
    plain.find((line) => readsAs(item.grams * factor)(line) && splitLine(line, false, options).length === 1) ??
    plain.at(-1)
  );
};

/** A split or combined item gives its parts. */
const leavesUnder = (items, heading = null) =>
  items.flatMap((item) =>
    item.children.length > 0
      ? leavesUnder(item.children, item.heading ?? heading)
      : { item, heading: heading ?? item.heading ?? null },
  );

/**
 * `{ item, heading, line }` for each ingredient, `factor` times as much: as it was written, where that still holds.
 * What `isShared` must also read right on a phone without this one's remembered links.
 */
export const writeLines = (items, factor, given) => {
  const leaves = leavesUnder(items);
  const writtenIn = languageOfLines(
    leaves.flatMap(({ item }) => item.line ?? []),
    given,
  );
  const readIn = (lang) =>
    leaves.map((leaf) => ({ ...leaf, line: lineOf(leaf.item, factor, { ...given, lang, writtenIn }) }));
  const lines = readIn(writtenIn);
  // A few names may look like another language, and must then read back in that.
  const seeming = languageOfLines(
    lines.map(({ line }) => line),
    given,
  );
  return seeming === writtenIn ? lines : readIn(seeming);
};

/** Written lines as one text, with a sub-heading wherever a new one starts. */
export const listText = (lines, bullet = '') =>
  lines
    .flatMap(({ heading, line }, place) => [
      ...(heading && heading !== lines[place - 1]?.heading ? [`${heading}:`] : []),
      bullet + line,
    ])
    .join('\n');
