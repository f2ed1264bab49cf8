import { capitalise } from '../basics/format.js';
import { FoodSnapshot } from '../basics/schemas/meals.js';
import { defaultPortion } from '../foods/portions.js';
import { ADDITION_UNITS } from '../foods/units.js';
import { tidy } from '../nutrition/totals.js';

// Functions that make items take a `context` of `{ newId }`.

export const blankItem = (id, label) => ({
  id,
  kind: 'food',
  label,
  labelTyped: false,
  foodId: null,
  food: null,
  quantity: null,
  unit: null,
  grams: null,
  overrides: {},
  amountAssumed: false,
  amountUnsure: false,
  amountUsual: false,
  linkUnsure: false,
  linkChosen: false,
  role: null,
  phraseKey: null,
  section: null,
  line: null,
  heading: null,
  recipe: null,
  touched: false,
  fromRecipe: false,
  children: [],
});

export const linkTo = (food) => ({
  foodId: food.id,
  food: FoodSnapshot.parse({ ...food, name: food.nameEn, table: food.source.table }),
});

export const defaultAmount = (food) => {
  const portion = defaultPortion(food);
  return {
    quantity: 1,
    unit: portion?.unit ?? 'serving',
    grams: portion?.grams ?? null,
    amountAssumed: true,
    amountUsual: false,
  };
};

export const phraseAmount = ({ quantity, unit, grams, amountAssumed, amountUnsure = false, amountUsual = false }) => ({
  quantity: tidy(quantity),
  unit,
  grams: tidy(grams),
  amountAssumed,
  amountUnsure,
  amountUsual,
});

export const itemFromFood = (food, { newId }) => ({
  ...blankItem(newId(), food.nameEn),
  ...linkTo(food),
  ...defaultAmount(food),
});

/** The nutrients that a phrase states, as values typed for its amount. */
export const phraseOverrides = ({ nutrients = {}, grams, quantity }) =>
  Object.fromEntries(Object.entries(nutrients).map(([key, value]) => [key, { value, grams, quantity }]));

/** Milk in coffee and a glass of milk each have their own usual amount. */
export const roleOf = ({ isAdded, unit }) => (isAdded || ADDITION_UNITS.includes(unit) ? 'added' : 'alone');

export const itemFromPhrase = (phrase, context) => {
  const { parts = [], isTyped = true } = phrase;
  return {
    ...blankItem(context.newId(), capitalise(phrase.label)),
    ...(phrase.food && linkTo(phrase.food)),
    ...phraseAmount(phrase),
    kind: parts.length > 0 ? 'split' : 'food',
    children: parts.map((part) => itemFromPhrase(part, context)),
    overrides: phraseOverrides(phrase),
    labelTyped: isTyped,
    role: roleOf(phrase),
    linkUnsure: phrase.linkUnsure,
  };
};
