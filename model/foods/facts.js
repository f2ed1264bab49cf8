// What the curation says about a food beyond its nutrients (docs/food-data.md). A person's own food has none of it.

/** A food that has a diet as its trait is of that diet, and its `twins` name the like food of each diet. */
export const DIETS = ['meatless', 'sugarless', 'alcoholFree', 'lowFat', 'decaf', 'glutenFree', 'wholegrain'];

/** Beside the diets: what the food's name means by the slice or on bread, and as a flavour of another food. */
export const TWIN_KINDS = [...DIETS, 'sliced', 'flavour'];

export const FOOD_TRAITS = ['flavour', 'meat', 'parts', ...DIETS];

export const SORT_TRAITS = [
  'made',
  'counted',
  'portioned',
  'hot',
  'carrier',
  'mixed',
  'soaked',
  'poured',
  'pressed',
  'trimming',
  'side',
  'uncooked',
  'replacesMeat',
];

const NO_SORT = { words: [], holds: [], traits: [] };

export const hasTrait = (food, trait) => Boolean(food?.traits?.includes(trait));

/** `{ words, holds, traits }` of the food's sort. */
export const sortFacts = (food, { sorts }) => (food?.sort ? sorts[food.sort] : NO_SORT);

export const isOfSort = (food, trait, catalogue) => sortFacts(food, catalogue).traits.includes(trait);

const ingredientSorts = new WeakMap();

const sortsIn = ({ ingredients }, catalogue) => {
  if (!ingredientSorts.has(ingredients))
    ingredientSorts.set(
      ingredients,
      ingredients.map(({ foodId }) => catalogue.byId(foodId).sort),
    );
  return ingredientSorts.get(ingredients);
};

/** How far `dish` has `food` in it already: 'same', 'kin' (of one sort), 'ingredient', 'held' (by its sort) or null. */
export const relationOf = (dish, food, catalogue) => {
  if (!dish?.sort || !food?.sort) return null;
  if (dish.id === food.id) return 'same';
  if (dish.sort === food.sort) return 'kin';
  if (dish.ingredients && sortsIn(dish, catalogue).includes(food.sort)) return 'ingredient';
  return sortFacts(dish, catalogue).holds.includes(food.sort) ? 'held' : null;
};

const SAME_KCAL = { share: 0.25, least: 20 };
const SAME_MACRO_GRAMS = 10;

/** Whether taking one food for the other would change a meal's figures enough to matter. */
export const differClearly = (one, other) => {
  const gap = (field) => Math.abs(one[field] - other[field]);
  return (
    gap('kcal100') > Math.max(SAME_KCAL.least, SAME_KCAL.share * Math.max(one.kcal100, other.kcal100)) ||
    ['protein100', 'carbs100', 'fat100'].some((field) => gap(field) > SAME_MACRO_GRAMS)
  );
};
