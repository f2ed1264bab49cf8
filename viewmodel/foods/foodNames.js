import { t } from '@lingui/core/macro';
import { UNNAMED_FOOD, shownName } from '../../model/foods/names.js';
import { currentLanguage } from '../language/language.js';

// Required on first use. Items hold their foods' English names, so Home in English shows without the catalogue.
const catalogueFood = (id) => require('../../model/foods/bundledCatalogue.js').bundledCatalogue.byId(id);

/** A stored food's name in the present language. A food of the person's own has only the one that it was stored with. */
export const nameOfFood = (foodId, storedName) => {
  const language = currentLanguage();
  const food = foodId && language !== 'en' && catalogueFood(foodId);
  if (food) return shownName(food, language);
  return storedName === UNNAMED_FOOD ? t({ message: 'Quick add', context: 'name of a food' }) : storedName;
};

/** The name of the food that an item is linked to, or null. */
export const foodName = ({ foodId, food }) => (food ? nameOfFood(foodId, food.nameEn) : null);

/** What the person called the item; or, where the app named it, that name in the present language. */
export const itemName = (item) => {
  if (item.labelTyped) return item.label;
  return item.label === item.food?.name ? foodName(item) : nameOfFood(null, item.label);
};

/** A name as it reads in the middle of a sentence; "BLT" keeps its capitals. */
export const inSentence = (name) => name.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase());

/** "Eggs, toast, coffee" */
export const mealTitle = (items) =>
  items.map((item, index) => (index === 0 ? itemName(item) : inSentence(itemName(item)))).join(', ');
