export const FOOD_GROUP_CODES = [
  'fruit',
  'vegetables',
  'pulses',
  'nuts',
  'bread',
  'starches',
  'dairy',
  'eggs',
  'meat',
  'fish',
  'fats',
  'sauces',
  'sweets',
  'snacks',
  'dishes',
  'drinks',
];

/** Of an item. Unlike `isDrink`, this holds for the powders and syrups too. */
export const isInDrinksGroup = (item) => item.food?.group === 'drinks';
