import { shownName } from '../../model/foods/names.js';
import { foodContext } from './foods.js';

/** The linked food's name in the present language. One that the catalogue lacks keeps the name that it was logged under. */
export const foodNameOf = ({ foodId, food }) => {
  if (!food) return null;
  const { foods, lang } = foodContext();
  const listed = foodId && foods.catalogue.byId(foodId);
  return listed ? shownName(listed, lang) : food.name;
};

/** What the person typed stays as typed. */
export const itemNameOf = (item) =>
  !item.labelTyped && item.label === item.food?.name ? foodNameOf(item) : item.label;
