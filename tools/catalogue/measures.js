// Reads USDA's household measures ("1 large or thick slice", "3 crackers") into the catalogue's units.

const NOT_A_PORTION =
  /guideline|(?<!\()yields|cubic inch|surface inch|linear inch|not eaten|100 calorie|with ice|extra.large|extra small|school|individual loaf|cracker-size|sharing|child|kids|nlea|recipe|amount to make|in shell|with shell|whipped|melted/;

const SIZES = [
  ['medium', /\b(medium|regular)\b/],
  ['mini', /\b(mini|miniature|bite size|fun|snack.size|cocktail|slider|tiny|baby)\b/],
  ['small', /\b(small|thin|personal)\b/],
  ['large', /\b(large|thick|jumbo|king)\b/],
];

// The first pattern that fits the measure's first clause names the unit. Null: not a unit of ours.
const UNITS = [
  [/^cups?\b/, 'cup'],
  [/^(tablespoons?|tbsp)\b/, 'tbsp'],
  [/^(teaspoons?|tsp)\b/, 'tsp'],
  [/^fl oz\b/, 'floz'],
  [/^(oz|lb|quart|pint|gallon|liter)\b/, null],
  [/\bslices?\b/, 'slice'],
  [/\b(cans?)\b/, 'can'],
  [/\bbottles?\b/, 'bottle'],
  [/\b(packet|package|bag|pouch|envelope|box)\b/, 'packet'],
  [/\b(container|tub)\b/, 'pot'],
  [/\b(order|serving|meal)\b/, 'serving'],
  [/\b(drink|glass)\b/, 'glass'],
  [/\b(shot|jigger)\b/, 'shot'],
  [/^whole fish|\b(pizza|loaf|baguette|head|melon)$|^(cake|pie|quiche|lasagna)$/, 'whole'],
  ...['bar', 'stick', 'scoop', 'fillet', 'wedge', 'leaf', 'clove', 'bowl'].map((unit) => [
    new RegExp(`\\b${unit}s?\\b`),
    unit,
  ]),
  [/\b(cups?|jar|pot|tray|half|quarter|square|roast|drop|kernel|unit)\b/, null],
];

const PIECE_WORDS = new Set(
  `piece item whole fruit berry nut link patty roll bun sandwich cookie cracker biscuit pastry steak chop spear
  floweret ear cone stalk sprout pod ball strip ring nugget tender chip fry pretzel pie cupcake`.split(/\s+/),
);

const SIZE_WORDS =
  /\b(medium|regular|mini|miniature|bite|fun|snack|size|slider|small|thin|large|thick|king|individual|or)\b/g;

const readCount = (text) => {
  const [, top, bottom, rest] = text.match(/^([\d.]+)(?:\/(\d+))? (.*)$/) ?? [];
  return rest ? { count: Number(top) / Number(bottom ?? 1), rest } : null;
};

/** "1 medium" and "1 banana" are pieces, but "1 chicken thigh with sauce" is no piece of a curry. */
const namesOnePiece = (clause, description) => {
  const noun = clause
    .replace(SIZE_WORDS, '')
    .match(/[a-z]+/g)
    ?.at(-1)
    ?.replace(/s$/, '');
  return !noun || PIECE_WORDS.has(noun) || new RegExp(`\\b${noun}`, 'i').test(description);
};

const unitOf = (words, description) => {
  if (/^piece, .*pizza/.test(words) || (/^piece/.test(words) && /^pizza/i.test(description))) return 'slice';
  const [clause] = words.split(/,| with /);
  const known = UNITS.find(([pattern]) => pattern.test(clause.trim()));
  if (known) return known[1];
  return namesOnePiece(clause, description) ? 'piece' : null;
};

const readMeasure = ({ text, grams }, description) => {
  if (!(grams > 0)) return null;
  if (text === 'Quantity not specified') return { unit: 'usual', size: null, grams };
  const counted = readCount(text.toLowerCase());
  if (!counted || !(counted.count > 0) || NOT_A_PORTION.test(counted.rest)) return null;

  const words = counted.rest.replace(/\(.*\)/, '').trim();
  const unit = unitOf(words, description);
  // Half a bagel weighs the topping or filling that it carries, so only spoons and cups scale up from a fraction.
  if (!unit || (counted.count < 1 && !['cup', 'tbsp', 'tsp'].includes(unit))) return null;
  const size = SIZES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
  return { unit, size, grams: grams / counted.count };
};

/**
 * A table row's measures as {unit, size, grams} for one unit, in the table's order.
 * Beside the catalogue's units there are `floz`, and `usual` for what USDA assumes when no amount is given.
 */
export const readMeasures = ({ measures, description }) =>
  measures.map((measure) => readMeasure(measure, description)).filter(Boolean);
