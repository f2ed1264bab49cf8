import { MACROS, NUTRIENT_KEYS } from '../basics/nutrients.js';
import { UNNAMED_FOOD } from '../foods/names.js';
import { measuredAmount } from '../foods/portions.js';
import { itemFigures } from '../nutrition/itemFigures.js';
import { estimatedKcal } from '../nutrition/macroEnergy.js';
import { scaleItem } from './amounts.js';
import { overrideNutrient } from './itemEdits.js';
import { blankItem, itemFromFood } from './items.js';
import { BLANK_LABEL, labelAsFood, labelGrams, shownFields } from './label.js';
import { ownFoodAsFood } from './ownFoods.js';

/** True when something was typed; a choice alone is not an entry. */
export const hasTypedLabel = (fields) =>
  Object.keys(BLANK_LABEL).some((name) => BLANK_LABEL[name] === '' && shownFields(fields)[name].trim() !== '');

/** Energy that neither the person nor a table gave follows the macronutrients. */
const withEnergyOfMacros = (item, category) => {
  const { food, overrides } = item;
  if ((overrides.kcal && !overrides.kcal.estimated) || (food?.kcal100 != null && !food.kcalEstimated)) return item;
  const kcal = MACROS.some((key) => overrides[key]) ? estimatedKcal({ ...itemFigures(item), category }) : null;
  const followed = overrideNutrient(item, 'kcal', kcal);
  if (kcal == null) return followed;
  return { ...followed, overrides: { ...followed.overrides, kcal: { ...followed.overrides.kcal, estimated: true } } };
};

export const typeNutrient = (item, key, value) =>
  withEnergyOfMacros(overrideNutrient(item, key, value), item.food?.category);

const typedItem = (label, id) => {
  const serving = { ...blankItem(id, label.name ?? UNNAMED_FOOD), quantity: 1, unit: 'serving' };
  const typed = NUTRIENT_KEYS.reduce((item, key) => overrideNutrient(item, key, label[key]), serving);
  return withEnergyOfMacros(typed, label.category);
};

/**
 * The item for a checked label, and the OwnFood row to store when it is to be kept.
 * With a weight the label is a food like any other; without one its values are typed values.
 */
export const quickAddItem = (label, { newId, now }) => {
  const portions = label.basis === 'portion' ? (label.portions ?? 1) : 1;
  if (labelGrams(label) == null) return { item: scaleItem(typedItem(label, newId()), portions), ownFood: null };
  const ownFood = labelAsFood(label, { id: label.replacesId ?? `own:${newId()}`, now });
  const serving = { ...itemFromFood(ownFoodAsFood(ownFood), { newId }), foodId: label.keep ? ownFood.id : null };
  const weighed =
    label.eatenGrams == null
      ? serving
      : { ...serving, ...measuredAmount(serving.food, label.eatenGrams), amountAssumed: false };
  return {
    item: label.basis === 'portion' ? scaleItem(serving, portions) : weighed,
    ownFood: label.keep ? ownFood : null,
  };
};
