import { MAIN_NUTRIENTS } from '../basics/nutrients.js';
import { mapKeys } from '../basics/objects.js';
import { wordsKey } from '../foods/text.js';
import { itemFigures } from '../nutrition/itemFigures.js';
import { recipeColumns, withRecipeGathered } from '../recipes/mealColumns.js';
import { isParent } from './tree.js';

const NO_NUTRIENTS = {
  ...mapKeys(MAIN_NUTRIENTS, () => null),
  saltEstimated: false,
  overridden: false,
  grade: null,
};
const DERIVED_COLUMNS = Object.keys(NO_NUTRIENTS);
const ROW_ONLY_COLUMNS = new Set([...DERIVED_COLUMNS, 'mealId', 'parentItemId', 'position']);

/** A tree of items as flat rows, parents first, with the columns that follow from each item. */
export const itemRows = (items, parentItemId = null) =>
  items.flatMap((item, position) => {
    const { children, ...row } = item;
    const figures = isParent(item) ? NO_NUTRIENTS : itemFigures(item);
    for (const column of DERIVED_COLUMNS) row[column] = figures[column];
    return [{ ...row, parentItemId, position }, ...itemRows(children, item.id)];
  });

export const itemsFromRows = (rows) => {
  const items = new Map();
  for (const row of rows) {
    const item = { children: [] };
    for (const column in row) if (!ROW_ONLY_COLUMNS.has(column)) item[column] = row[column];
    items.set(row.id, item);
  }
  const roots = [];
  for (const row of [...rows].sort((one, other) => one.position - other.position)) {
    (row.parentItemId == null ? roots : items.get(row.parentItemId).children).push(items.get(row.id));
  }
  return roots;
};

const itemSignature = (item) =>
  isParent(item)
    ? `${wordsKey(item.label)}(${signatureOf(item.children)})`
    : [
        item.foodId ?? (wordsKey(item.label) || item.label),
        item.grams ?? `${item.quantity}${item.unit}`,
        itemFigures(item).kcal,
        ...Object.keys(item.overrides)
          .sort()
          .map((key) => `${key}=${itemFigures(item)[key]}`),
      ].join('~');

/** Equal for meals with the same foods, amounts and typed values, in any order, whether or not as a recipe. */
export const signatureOf = (items) =>
  items
    .flatMap((item) => (item.recipe ? item.children : item))
    .map(itemSignature)
    .sort()
    .join('|');

export const mealRows = (meal) => {
  const { items, ...row } = meal;
  const saved = meal.status === 'saved';
  return {
    meal: {
      ...row,
      ...recipeColumns(items),
      signature: saved ? signatureOf(items) : null,
      searchText: null,
    },
    items: itemRows(items).map((item) => ({ ...item, mealId: meal.id })),
  };
};

export const mealsFromRows = (meals, items) => {
  const rowsByMeal = new Map(meals.map((meal) => [meal.id, []]));
  for (const row of items) rowsByMeal.get(row.mealId).push(row);
  return meals.map(({ signature, searchText, ...meal }) =>
    withRecipeGathered({ ...meal, items: itemsFromRows(rowsByMeal.get(meal.id)) }),
  );
};
