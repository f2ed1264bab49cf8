// A person's own foods, recipes and remembered links. Their names may hold anything, so they are also found letter by
// letter. They come ahead of the catalogue, except inside a longer catalogue name.
import { firstNotBefore } from '../../foods/match/index/openIndex.js';
import { singulars } from '../../foods/match/words/grammar.js';
import { words } from '../../foods/text.js';
import { isExact } from './names.js';

const SERVING_WORDS = ['unit', 'fraction', 'the'];
const LISTING_WORDS = ['and', 'plus', 'with', 'on', 'edge'];
const PLAIN_MODIFIERS = ['descriptor', 'praise', 'shop'];
const NO_LINKS = new Map();

const lettersOf = (text) => words(text).join('');

const tables = new WeakMap();

const tableOf = (source, pairs) => {
  if (!tables.has(source)) {
    const named = pairs().map(([name, id]) => [lettersOf(name), id]);
    // An answer for "danones" also serves "danone".
    const ids = new Map([...named.map(([letters, id]) => [singulars(letters, 'en')[0] ?? letters, id]), ...named]);
    tables.set(source, { ids, keys: [...ids.keys()].sort() });
  }
  return tables.get(source);
};

const isCutFromWord = (token) => token?.glue === 'compound';

/** `{ from, to, id }` for each stretch whose letters and digits are a key of the table, or its plural. */
const stretchesIn = ({ ids, keys }, { tokens, text, lang }) =>
  tokens.flatMap((first, from) => {
    const found = [];
    for (let to = from + 1; to <= tokens.length && first.type !== 'mark' && !isCutFromWord(first); to++) {
      const last = tokens[to - 1];
      const letters = lettersOf(text.slice(first.start, last.end));
      const id = ids.get([letters, ...singulars(letters, lang)].find((form) => ids.has(form)));
      if (id && lettersOf(text.slice(last.start, last.end)) && !isCutFromWord(tokens[to])) found.push({ from, to, id });
      if (letters === '' || !keys[firstNotBefore(keys, letters)]?.startsWith(letters)) break;
    }
    return found;
  });

const literalStretches = ({ tokens, literals }) =>
  literals.map(({ start, end, id }) => ({
    from: tokens.findIndex((token) => token.start >= start),
    to: tokens.findLastIndex((token) => token.end <= end) + 1,
    id,
    label: { start, end },
  }));

/** "2 eggs and toast" counts eggs, whatever recipe is called "Eggs and toast". A weight or a serving is the recipe's. */
const countsFirstFood = ({ from, to }, cores, tokens) =>
  tokens[from - 1]?.wordClass === 'number' &&
  !(tokens[from - 1].value < 1) &&
  !SERVING_WORDS.includes(tokens[from].wordClass) &&
  cores.some(
    (core) => core.from === from && core.to < to && isExact(core) && LISTING_WORDS.includes(tokens[core.to].wordClass),
  );

const personalStretches = (cores, context) => {
  const { foods, links = NO_LINKS, tokens, insideRecipeId } = context;
  const own = () => tableOf(foods.ownFoods, () => foods.ownFoods.map(({ nameEn, id }) => [nameEn, id]));
  const stretches = [
    ...(links.size > 0
      ? stretchesIn(
          tableOf(links, () => [...links]),
          context,
        ).map((one) => ({ ...one, isLink: true }))
      : []),
    ...(foods.ownFoods.length > 0 ? [...literalStretches(context), ...stretchesIn(own(), context)] : []),
    ...cores
      .filter((core) => core.match.index.own && isExact(core) && !core.skipped.length)
      .map(({ from, to, food }) => ({ from, to, id: food.id })),
  ];
  const exact = cores.filter((core) => isExact(core) && !core.match.index.own && core.skipped.length === 0);
  const isInLongerName = ({ from, to }) =>
    exact.some((core) => core.from <= from && to <= core.to && core.to - core.from > to - from);
  return stretches
    .map((stretch) => ({ ...stretch, food: foods.byId(stretch.id) }))
    .filter(({ food }) => food && !(food.recipe && food.recipe.id === insideRecipeId))
    .filter(
      (stretch, place, all) => all.findIndex(({ from, to }) => from === stretch.from && to === stretch.to) === place,
    )
    .filter((stretch) => !isInLongerName(stretch) && !(stretch.food.recipe && countsFirstFood(stretch, exact, tokens)))
    .map((stretch) => ({
      ...stretch,
      rival: exact.find(({ from, to, rank }) => from === stretch.from && to === stretch.to && rank === 0),
    }));
};

/** `spans` with the person's foods among them. `cores` are what the spans grew from. */
export const withPersonalSpans = (spans, cores, context) => {
  const stretches = personalStretches(cores, context);
  const isHere = (one, { from, to }) => one.from === from && one.to === to;
  const isRuledOut = ({ food, core }) => food.recipe.id === context.insideRecipeId || isExact(core);
  // Where the catalogue has the very name, the person's food takes the place and the score of the catalogue's.
  const replaced = spans.flatMap((span) => {
    // A recipe that was ruled out above must not come back as a loose match.
    if (span.food.recipe && isRuledOut(span)) return [];
    const stretch = stretches.find((one) => isHere(one, span.core));
    // In "small risotto" the size is left for the amount of the recipe.
    if (stretch?.food.recipe && span.modifiers.some(({ kind }) => kind === 'size')) return [];
    if (!stretch || !span.modifiers.every(({ kind }) => PLAIN_MODIFIERS.includes(kind))) return [span];
    if (span.core.match.index.own || (stretch.isLink && span.modifiers.length > 0)) return stretch.isLink ? [span] : [];
    const own = { ...span, food: stretch.food, like: span.food, isPersonal: true };
    // Beside another food the words may still be a mere ingredient: the chili of "eggs with chili".
    const isMine = context.tokens[span.from - 1]?.is.definite;
    const asIngredient = stretch.food.recipe && span.core.isFlavour && !isMine ? [span] : [];
    return span.core === stretch.rival ? [own, ...asIngredient] : asIngredient;
  });
  const added = stretches
    .filter(({ rival }) => !rival)
    .map(({ from, to, food, label }) => {
      const keys = ['personal:name', ...new Array(to - from).fill('personal:word')];
      return { kind: 'food', from, to, food, label, isPersonal: true, modifiers: [], evidence: [{ keys }] };
    });
  return [...replaced, ...added];
};
