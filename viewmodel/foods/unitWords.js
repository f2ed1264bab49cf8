import { plural, t } from '@lingui/core/macro';

const CUT_FROM_A_WHOLE = ['dishes', 'sweets'];

/** Other languages have one word for a slice of bread, another for one of ham, and a third for one of cake. */
const sliceOf = (count, food) => {
  if (!food || food.group === 'bread') return plural(count, { one: 'slice', other: 'slices' });
  return CUT_FROM_A_WHOLE.includes(food.group)
    ? t({ message: plural(count, { one: 'slice', other: 'slices' }), context: 'of cake or pizza' })
    : t({ message: plural(count, { one: 'slice', other: 'slices' }), context: 'of cheese, meat, fruit or vegetables' });
};

const UNIT_WORDS = {
  piece: (count) => plural(count, { one: 'piece', other: 'pieces' }),
  slice: sliceOf,
  serving: (count) => plural(count, { one: 'serving', other: 'servings' }),
  cup: (count) => plural(count, { one: 'cup', other: 'cups' }),
  glass: (count) => plural(count, { one: 'glass', other: 'glasses' }),
  mug: (count) => plural(count, { one: 'mug', other: 'mugs' }),
  bowl: (count) => plural(count, { one: 'bowl', other: 'bowls' }),
  plate: (count) => plural(count, { one: 'plate', other: 'plates' }),
  can: (count) => plural(count, { one: 'can', other: 'cans' }),
  bottle: (count) => plural(count, { one: 'bottle', other: 'bottles' }),
  pint: (count) => plural(count, { one: 'pint', other: 'pints' }),
  shot: (count) => plural(count, { one: 'shot', other: 'shots' }),
  tbsp: (count) => plural(count, { one: 'tbsp', other: 'tbsp' }),
  tsp: (count) => plural(count, { one: 'tsp', other: 'tsp' }),
  pinch: (count) => plural(count, { one: 'pinch', other: 'pinches' }),
  handful: (count) => plural(count, { one: 'handful', other: 'handfuls' }),
  scoop: (count) => plural(count, { one: 'scoop', other: 'scoops' }),
  bar: (count) => plural(count, { one: 'bar', other: 'bars' }),
  packet: (count) => plural(count, { one: 'packet', other: 'packets' }),
  pot: (count) => plural(count, { one: 'pot', other: 'pots' }),
  square: (count) => plural(count, { one: 'square', other: 'squares' }),
  stick: (count) => plural(count, { one: 'stick', other: 'sticks' }),
  clove: (count) => plural(count, { one: 'clove', other: 'cloves' }),
  leaf: (count) => plural(count, { one: 'leaf', other: 'leaves' }),
  fillet: (count) => plural(count, { one: 'fillet', other: 'fillets' }),
  wedge: (count) => plural(count, { one: 'wedge', other: 'wedges' }),
  whole: (count) => plural(count, { one: 'whole', other: 'whole' }),
  sprig: (count) => plural(count, { one: 'sprig', other: 'sprigs' }),
  bunch: (count) => plural(count, { one: 'bunch', other: 'bunches' }),
  sip: (count) => plural(count, { one: 'sip', other: 'sips' }),
  bite: (count) => plural(count, { one: 'bite', other: 'bites' }),
  mini: (count) => plural(count, { one: 'mini', other: 'mini' }),
  small: (count) => plural(count, { one: 'small', other: 'small' }),
  medium: (count) => plural(count, { one: 'medium', other: 'medium' }),
  large: (count) => plural(count, { one: 'large', other: 'large' }),
  splash: (count) => plural(count, { one: 'splash', other: 'splashes' }),
  spread: (count) => plural(count, { one: 'spread', other: 'spreads' }),
  topping: (count) => plural(count, { one: 'topping', other: 'toppings' }),
  floz: (count) => plural(count, { one: 'fl oz', other: 'fl oz' }),
};

/** The unit as it reads after `quantity`. Symbols, and a server's unit that the app does not know, stay as they are. */
export const unitLabel = (unit, quantity = 1, food = null) =>
  // A part of one is said of one: "0.5 cup".
  Object.hasOwn(UNIT_WORDS, unit) ? UNIT_WORDS[unit](Math.max(quantity, 1), food) : (unit ?? '');
