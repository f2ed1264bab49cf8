import { MAX_ITEM_GRAMS } from '../foods/portions.js';
import { wordsKey } from '../foods/text.js';
import { mealsIn } from './day/meals.js';
import { readContext, readMeal, readWords } from './learned.js';
import { rowsOf } from './weigh/dishes.js';
import { isTooMuchForPot, plausibilityOf, weigh } from './weigh/grams.js';
import { withPlatesShared } from './weigh/plates.js';

export const MAX_MEAL_TEXT = 2000;

/** The most tokens between a food and what it holds, for the two to share a label. */
const WIDEST_LABEL_GAP = 4;
const UNLISTED_ASIDES = ['everyday', 'ending'];
const ABOUT_A_FOOD = ['number', 'unit', 'descriptor'];

const typedText = (text, start, end) => {
  const label = text.slice(start, end).replace(/\s+/g, ' ');
  const [opens, closes] = [label.includes('('), label.includes(')')];
  return opens === closes ? label : opens ? `${label})` : `(${label}`;
};

const labelOf = (items, { text, tokens }) => {
  const [{ span }] = items;
  if (span.label) return typedText(text, span.label.start, span.label.end);
  let { from, to } = span;
  for (const other of items.map((item) => item.span).sort((a, b) => a.from - b.from)) {
    if (other.from - to <= WIDEST_LABEL_GAP) [from, to] = [Math.min(from, other.from), Math.max(to, other.to)];
  }
  return typedText(text, tokens[from].start, tokens[to - 1].end);
};

const keyOf = (label, amount, without, parts) =>
  [
    ...[amount?.count, amount?.size, amount?.unit, amount?.measure?.quantity, amount?.measure?.unit],
    wordsKey(label),
    amount?.isPer100,
    ...Object.entries(amount?.nutrients ?? {}).flat(),
    ...without.map((left) => `-${wordsKey(left)}`),
    ...parts.map(({ key }) => `(${key})`),
  ]
    .filter((part) => part !== null && part !== undefined)
    .join(' ');

/** The words from a food's start to the next thing that is no part of it or of its amount. */
const wordsAbout = ({ from, to }, tokens) => {
  let end = to;
  while (ABOUT_A_FOOD.includes(tokens[end]?.wordClass) || tokens[end]?.text === 'open') end += 1;
  // In "200 g raw carrots" the word is the next food's.
  return tokens.slice(Math.max(0, from - 1), tokens[end]?.wordClass === 'indexed' ? to : end);
};

/** A weighed staple is uncooked where the text says so, and in a recipe unless it says otherwise. */
const asWeighed = (row, context) => {
  const { item, food } = row;
  if (!item?.amount?.measure || !food?.rawId || item.span.isPersonal) return row;
  const says = (kind) => wordsAbout(item.span, context.tokens).some(({ is }) => is[kind]);
  if (!says('uncooked') && (!context.raw || says('cooked'))) return row;
  const rawFood = context.foods.byId(food.rawId);
  return { ...row, food: rawFood, ...weigh({ ...item.span, food: rawFood }, item.amount, context) };
};

const isImplausible = ({ food, grams, amountAssumed }, { raw }) => {
  if (grams >= MAX_ITEM_GRAMS) return true;
  if (amountAssumed || grams === null) return false;
  return raw ? isTooMuchForPot(food, grams) : plausibilityOf(food, grams) !== 'plausible';
};

const statedNutrients = (amount, grams) => {
  const times = amount?.isPer100 && grams !== null ? grams / 100 : 1;
  return Object.fromEntries(Object.entries(amount?.nutrients ?? {}).map(([name, value]) => [name, value * times]));
};

const placeOf = ({ from, to }, { tokens }) => ({ start: tokens[from].start, end: tokens[to - 1].end });

const phraseOf = (anyRow, reading) => {
  const { context, doubtOf } = reading;
  const row = asWeighed(anyRow, context);
  const { item, food, quantity, unit, grams, amountAssumed } = row;
  const label = item ? labelOf(row.covers, context) : food.nameEn;
  const without = (item?.denied ?? []).map((denied) => labelOf([denied], context));
  const parts = (row.parts ?? []).map((part) => phraseOf(part, reading));
  return {
    key: keyOf(label, item?.amount, without, parts),
    ...{ label, food, quantity, unit, grams, amountAssumed, without, parts },
    ...(item && placeOf(item.span, context)),
    isAdded: Boolean(row.times),
    times: row.times ?? 1,
    size: item?.amount?.size ?? null,
    unitStated: Boolean(item?.amount?.unit || item?.amount?.measure),
    isTyped: Boolean(item),
    isLocal: Boolean(item?.span.core?.match.entry.regions & context.foods.indexes[0].region),
    nutrients: statedNutrients(item?.amount, grams),
    linkUnsure:
      Boolean(item && food) && parts.length === 0 && row.covers.some((one) => row.isUnsure || doubtOf(one).isUnsure),
    amountUnsure: isImplausible(row, context),
  };
};

/** Runs of words that were set aside though no language file lists them. */
const ignoredIn = ({ steps, context }) => {
  const runs = [];
  for (const { span } of steps.filter((step) => UNLISTED_ASIDES.includes(step.span.basis))) {
    if (runs.at(-1)?.to === span.from) runs.at(-1).to = span.to;
    else runs.push({ from: span.from, to: span.to });
  }
  return runs.map((run) => placeOf(run, context)).map((at) => ({ text: context.text.slice(at.start, at.end), ...at }));
};

/** A meal of a day reads as it would alone. Spaces keep its words in their places. */
const textOfMeal = (text, { start, end, cue }) =>
  (' '.repeat(start) + text.slice(start, cue.start)).padEnd(cue.end) +
  text.slice(cue.end, end).replace(/^ *:/, (colon) => ' '.repeat(colon.length));

const blanked = (text, { start, end }) => text.slice(0, start).padEnd(end) + text.slice(end);

const textAddedToRepeat = (text, { end, changes }) =>
  [{ start: 0, end: changes.ownEnd }, ...changes.omitted].reduce(blanked, text.slice(0, end));

/** A repeat that leaves foods out gains `without`: `[{ label, food }]`. */
const withOmissions = ({ when: { repeats }, changes }, text, read) => {
  const without = (changes?.omitted ?? []).flatMap(({ foodsStart, end }) => {
    const { items, context } = read(text.slice(foodsStart, end));
    return items
      .flatMap((item) => [item, ...item.contents, ...item.denied])
      .map((item) => ({ label: labelOf([item], context), food: item.span.food ?? null }));
  });
  return without.length > 0 ? { ...repeats, without } : repeats;
};

/** Reads a meal or a whole day as people type it. docs/parsing.md describes the options and the result. */
export const parseMeal = (text, options) => {
  if (text.length > MAX_MEAL_TEXT) throw new RangeError(`A meal's text holds at most ${MAX_MEAL_TEXT} characters.`);
  const whole = readWords(text, options);
  const result = { phrases: [], meals: [], ignored: [] };
  const read = (part) => readMeal(part, { ...options, textLanguage: whole.lang });
  mealsIn(whole).forEach((stretch, place, { length }) => {
    const repeats = withOmissions(stretch, whole.text, read);
    const meal = result.meals.length;
    if (!repeats || stretch.changes.addsFood) {
      const reading =
        length === 1 && !stretch.isGuessed && !repeats
          ? readContext(whole)
          : read((repeats ? textAddedToRepeat : textOfMeal)(whole.text, stretch));
      const rows = withPlatesShared(rowsOf(reading.items, reading.context));
      if (rows.length === 0 && !repeats && (meal > 0 || place < length - 1)) return;
      result.phrases.push(...rows.map((row) => ({ ...phraseOf(row, reading), meal })));
      result.ignored.push(...ignoredIn(reading).map((words) => ({ ...words, meal })));
    }
    result.meals.push({ start: stretch.start, ...stretch.when, repeats });
  });
  return result;
};

/** The phrases that are summed: a split dish gives its parts. */
export const leafPhrases = (phrases) => phrases.flatMap((phrase) => (phrase.parts.length > 0 ? phrase.parts : phrase));
