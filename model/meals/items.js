import { capitalise } from '../basics/format.js';
import { FoodSnapshot } from '../basics/schemas/meals.js';
import { shownName } from '../foods/names.js';
import { defaultPortion } from '../foods/portions.js';
import { tidy } from '../nutrition/totals.js';

// Functions that make items take a `context` of `{ newId, lang }`.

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
  linkUnsure: false,
  linkChosen: false,
  phraseKey: null,
  touched: false,
  fromRecipe: false,
  children: [],
});

export const linkTo = (food, lang) => ({
  foodId: food.id,
  food: FoodSnapshot.parse({ ...food, name: shownName(food, lang), table: food.source.table }),
});

export const defaultAmount = (food) => {
  const portion = defaultPortion(food);
  return { quantity: 1, unit: portion?.unit ?? 'serving', grams: portion?.grams ?? null, amountAssumed: true };
};

export const weightAmount = (grams) => ({ quantity: tidy(grams), unit: 'g', grams: tidy(grams) });

export const phraseAmount = ({ quantity, unit, grams, amountAssumed }) => ({
  quantity: tidy(quantity),
  unit,
  grams: tidy(grams),
  amountAssumed,
});

export const itemFromFood = (food, { newId, lang }) => ({
  ...blankItem(newId(), shownName(food, lang)),
  ...linkTo(food, lang),
  ...defaultAmount(food),
});

export const itemFromPhrase = (phrase, { newId, lang }) => ({
  ...blankItem(newId(), capitalise(phrase.label)),
  ...(phrase.food && linkTo(phrase.food, lang)),
  ...phraseAmount(phrase),
  labelTyped: true,
  linkUnsure: phrase.linkUnsure,
});
