import { NUTRIENT_KEYS } from '../basics/nutrients.js';
import { scaleItem } from './amounts.js';
import { overrideNutrient } from './itemEdits.js';
import { blankItem, itemFromFood, weightAmount } from './items.js';
import { BLANK_LABEL, labelAsFood, labelGrams, shownFields } from './label.js';
import { ownFoodAsFood } from './ownFoods.js';

/** True when something was typed; a choice alone is not an entry. */
export const hasTypedLabel = (fields) =>
  Object.keys(BLANK_LABEL).some((name) => BLANK_LABEL[name] === '' && shownFields(fields)[name].trim() !== '');

const typedItem = (label, id) =>
  NUTRIENT_KEYS.reduce((item, key) => overrideNutrient(item, key, label[key]), {
    ...blankItem(id, label.name ?? 'Quick add'),
    quantity: 1,
    unit: 'serving',
  });

/**
 * The item for a checked label, and the OwnFood row to store when it is to be kept.
 * With a weight the label is a food like any other; without one its values are typed values.
 */
export const quickAddItem = (label, { newId, lang, now }) => {
  const portions = label.basis === 'portion' ? (label.portions ?? 1) : 1;
  if (labelGrams(label) == null) return { item: scaleItem(typedItem(label, newId()), portions), ownFood: null };
  const ownFood = labelAsFood(label, { id: label.replacesId ?? `own:${newId()}`, now });
  const serving = { ...itemFromFood(ownFoodAsFood(ownFood), { newId, lang }), foodId: label.keep ? ownFood.id : null };
  const weighed =
    label.eatenGrams == null ? serving : { ...serving, ...weightAmount(label.eatenGrams), amountAssumed: false };
  return {
    item: label.basis === 'portion' ? scaleItem(serving, portions) : weighed,
    ownFood: label.keep ? ownFood : null,
  };
};
