// A recipe weighs its foods as they are bought, unless the line says otherwise.
import { hasTrait } from '../../../foods/facts.js';
import { VOLUME_UNITS } from '../../../foods/units.js';
import { kitchenFacts } from './pantry.js';

/** The share of meat on the bone that is eaten, where the pantry does not say. */
const EDIBLE_ON_BONE = 0.72;
/** In per cent, whether the line says "5% fat" or "95% lean". */
const MOST_FAT_IF_LEAN = 10;

const saysAny = (tokens, kind) => tokens.some(({ own }) => own[kind]);

const stateOfAmount = ({ count, unit, measure }, link) => {
  if (['tsp', 'tbsp'].includes(unit)) return 'spooned';
  if (['cup', 'glass'].includes(unit) || VOLUME_UNITS.includes(measure?.unit)) return 'poured';
  if (measure && count === null) return ['lb', 'kg'].includes(measure.unit) && 'bulk';
  return ['piece', 'whole'].includes(unit ?? 'piece') && !link.portions?.length && 'counted';
};

/** The kinds of twin that the line asks for, the most telling first. */
const statesOf = ({ says, tokens }, name, amount) => {
  // "Thyme, dried" is, but "basil, washed and dried" is not.
  const next = tokens.find(({ type, start }) => type === 'word' && start > name.tokens.at(-1).start);
  const isCalled = (kind) => [...name.tokens, next].some((token) => token?.within[kind]);
  const isTinned = says.tinned || amount?.unit === 'can' || (says.drained && !isCalled('dried'));
  const isRaw = saysAny(name.tokens, 'uncooked');
  // Meat goes into a cup only after it is cooked.
  const isCutUp = amount?.unit === 'cup' && hasTrait(name.link.food, 'meat');
  const percent = Number(tokens.find(({ type }) => type === 'percent')?.text);
  return [
    says.juice && !isTinned && 'juice',
    says.zest && 'zest',
    isTinned && 'tinned',
    // "200 g cooked rice" is weighed cooked, and "200 g rice, cooked" is not.
    saysAny(isCutUp && next ? [...name.tokens, next] : name.tokens, 'cooked') && !isRaw && 'cooked',
    ...['ground', 'dried', 'fresh'].filter(isCalled),
    says.onBone && 'onBone',
    Math.min(percent, 100 - percent) <= MOST_FAT_IF_LEAN && 'lean',
    amount && stateOfAmount(amount, name.link),
    isRaw && 'raw',
    'bought',
  ].filter(Boolean);
};

const twinId = (food, state, catalogue) => {
  const listed = kitchenFacts(food).twins?.[state];
  if (listed) return listed;
  if (state === 'cooked') return (catalogue.cookedFrom(food.id) ?? food).id;
  const rawTwin = food.rawId && kitchenFacts({ id: food.rawId }).twins?.[state];
  return rawTwin || (['dried', 'raw', 'bought'].includes(state) ? food.rawId : null);
};

/** The linked food raw, dry, tinned, cooked or squeezed, as the line has it. */
export const foodAsWritten = (line, name, amount, foods) => {
  const { food, isPersonal } = name.link;
  if (isPersonal) return food;
  for (const state of statesOf(line, name, amount)) {
    const id = twinId(food, state, foods.catalogue);
    if (id) return id === food.id ? food : foods.byId(id);
  }
  return food;
};

/** The share of a stated weight that is eaten: not a tin's liquid, and no bones or shells. */
export const eatenShare = (food, { says, tokens }, name, amount) => {
  const { drained, edible } = kitchenFacts(food);
  if (drained) {
    // "250 g drained beans" were weighed without their liquid, and "400 g beans, drained" with it.
    const lastMeasure = tokens.findLast(({ is }) => is.unit?.unit === amount.measure.unit);
    const isNet = says.drainedWeight || tokens[lastMeasure?.place + 1]?.within.drained;
    const isDrainedLater = says.drained && !name.tokens.some(({ within }) => within.drained);
    return !isNet && (amount.unit === 'can' || isDrainedLater) ? drained : 1;
  }
  return says.offBone
    ? 1
    : (edible ?? (says.onBone && food.sort !== 'fish' && hasTrait(food, 'meat') ? EDIBLE_ON_BONE : 1));
};
