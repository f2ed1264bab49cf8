// Grows each core into the spans that it may head: {kind: 'food', from, to, food, core, modifiers, evidence}.
import { hasTrait, isOfSort, relationOf } from '../../foods/facts.js';
import { eachModifierBeside, modifierTable } from './modifiers.js';
import { isExact } from './names.js';
import { coreFeatures, isDescribedBy, modifierFeatures } from './spanFeatures.js';
import { preparedAs, varietiesOf } from './varieties.js';

const MOST_MODIFIERS = 5;
const MOST_FOOD_MODIFIERS = 3;
const LEAST_SAUCE_GRAMS = 25;
const FILLING_GROUPS = ['meat', 'fish', 'eggs', 'dishes', 'pulses'];
const CARRIED_GROUPS = ['meat', 'fish', 'eggs', 'dairy'];
const MEATLESS_GROUPS = ['drinks', 'sweets', 'fruit'];
const ZERO_DIETS = ['alcoholFree', 'lowFat', 'sugarless'];

/** A food cannot swallow just any other: "lamb steak" and "chilli cashews" may be one food, but "ham roll" is no ham. */
const mayTakeIn = (head, { modifier, side, link }, context) => {
  const { food } = modifier;
  const is = (one, trait) => isOfSort(one, trait, context.foods.catalogue);
  // "Lomo de pollo empanado" is no breaded pork.
  if (side === 'inside' && hasTrait(food, 'meat') && food.sort !== head.sort)
    return isDescribedBy(head, modifier, context);
  // "Teriyaki salmon" is no sauce.
  if (
    side === 'after' &&
    link === 'none' &&
    is(head, 'trimming') &&
    ['meat', 'fish'].includes(food.group) &&
    food.group !== head.group
  )
    return false;
  // "Salami baguette" is no salami.
  if (
    side === 'after' &&
    link === 'none' &&
    context.order === 'last' &&
    CARRIED_GROUPS.includes(head.group) &&
    food.group === 'bread'
  )
    return false;
  if (!head.sort || !food.sort || modifier.isFarSlip || modifier.isBrand || food.group === head.group) return true;
  if (isDescribedBy(head, modifier, context)) return true;
  // In "fraises à la chantilly" the cream is not what was eaten.
  if (side === 'before' && link === 'of') return false;
  // A whole fruit is no mere flavour of bread.
  if (head.group === 'bread' && food.group === 'fruit' && food.portions[0].unit === 'piece') return false;
  if (relationOf(head, food, context.foods.catalogue) || hasTrait(food, 'flavour')) return true;
  if (is(food, 'trimming')) return link !== 'on' || is(head, 'made') || food.portions[0].grams < LEAST_SAUCE_GRAMS;
  if (head.group === 'bread') return !FILLING_GROUPS.includes(food.group);
  return is(head, 'made') && (food.group !== 'dishes' || head.group === 'snacks');
};

/** "Tajine de légumes" has no meat, but "lubina al hinojo" is still a fish. */
const replacesMeat = (head, { modifier: { food }, side, link }, { catalogue }) =>
  hasTrait(head, 'meat') &&
  isOfSort(food, 'replacesMeat', catalogue) &&
  ((isOfSort(head, 'made', catalogue) && side !== 'inside' && link !== 'and') || food.sort === 'meatSubstitute');

/** What the head may be with this modifier: `[{ food, how }]`. */
const outcomesOf = ({ food, core }, placed, context) => {
  const { modifier } = placed;
  const { foods } = context;
  const twin = (diet) => (food.twins?.[diet] ? [{ food: foods.byId(food.twins[diet]), how: 'twin' }] : []);
  if (modifier.diet) {
    const diets = modifier.diet === 'zero' ? ZERO_DIETS : [modifier.diet];
    if (diets.some((diet) => hasTrait(food, diet))) return [{ food, how: 'met' }];
    return [diets.flatMap(twin)[0] ?? { food, how: 'unmet' }];
  }
  if (!modifier.food)
    return [{ food, how: 'same' }].concat(modifier.isPreparation ? preparedAs(food, modifier.text, foods) : []);
  // A guess at a drink or a sweet takes in no meat.
  const losesMeat = !core.isWhole && hasTrait(modifier.food, 'meat') && MEATLESS_GROUPS.includes(food.group);
  return varietiesOf(food, modifier.food, foods).concat(
    !losesMeat && mayTakeIn(food, placed, context) ? { food, how: 'same' } : [],
    replacesMeat(food, placed, foods) ? twin('meatless') : [],
  );
};

const withModifier = (span, modifier, side, link, context) =>
  outcomesOf(span, { modifier, side, link }, context).map(({ food, how }) => {
    const applied = { modifier, kind: modifier.kind, side, link, how };
    return {
      kind: 'food',
      from: Math.min(span.from, modifier.from),
      to: Math.max(span.to, modifier.to),
      food,
      core: span.core,
      isOnlyAdded: span.isOnlyAdded,
      modifiers: span.modifiers.concat(applied),
      evidence: span.evidence.concat({ keys: modifierFeatures(applied, food, span, context) }),
    };
  });

/** The spans, and all that they grow into on one side. */
const grown = (spans, side, table, context) => {
  const all = spans.slice();
  for (let place = 0; place < all.length; place++) {
    const span = all[place];
    if (span.modifiers.length >= MOST_MODIFIERS) continue;
    const takesFood = span.modifiers.filter(({ kind }) => kind === 'food').length < MOST_FOOD_MODIFIERS;
    eachModifierBeside(span, side, table, context.tokens, (modifier, link) => {
      if (takesFood || !modifier.food) all.push(...withModifier(span, modifier, side, link, context));
    });
  }
  return all;
};

const spansOf = (core, table, context) => {
  const { from, to, food } = core;
  let spans = [
    {
      kind: 'food',
      from,
      to,
      food,
      core,
      modifiers: [],
      isOnlyAdded: core.isFlavour,
      evidence: [{ keys: coreFeatures(core, context) }],
    },
  ];
  core.skipped.forEach((place) => {
    const inside = table.after[place].find((modifier) => modifier.to === place + 1);
    spans = inside ? spans.flatMap((span) => withModifier(span, inside, 'inside', 'none', context)) : [];
  });
  const mayGrow = core.isFree && core.rank < (isExact(core) && context.tokens[to]?.wordClass !== 'of' ? 1 : 2);
  return mayGrow ? grown(grown(spans, 'before', table, context), 'after', table, context) : spans;
};

/** A meatless word is never met by meat, whether a span takes it in or only stands right after it. */
const isMeatForMeatless = ({ from, food, modifiers }, table) =>
  hasTrait(food, 'meat') &&
  [...modifiers.map(({ modifier }) => modifier), ...table.before[from]].some(({ diet }) => diet === 'meatless');

/** The broccoli of "chicken broccoli pie" does not stand in for the meat. */
const losesTypedMeat = ({ modifiers }) =>
  modifiers.some(({ how, modifier: { food } }) => how === 'twin' && food && food.sort !== 'meatSubstitute') &&
  modifiers.some(({ modifier }) => hasTrait(modifier.food, 'meat'));

export const foodSpans = (context) => {
  const table = modifierTable(context.tokens, context.cores);
  return context.cores
    .flatMap((core) => (core.isHidden ? [] : spansOf(core, table, context)))
    .filter((span) => !isMeatForMeatless(span, table) && !losesTypedMeat(span));
};
