/**
 * Every nutrient that an item can hold. Schemas, rows, totals, forms and screens all follow this table.
 * `per100` is the food value that it comes from, which for salt is sodium in mg. A `main` one shows without More and
 * has a column in an item's row. `kcalPerGram` marks a macronutrient, and `partOf` one that is counted in another.
 */
export const NUTRIENTS = {
  kcal: { unit: 'kcal', per100: 'kcal100', main: true },
  protein: { unit: 'g', per100: 'protein100', main: true, kcalPerGram: 4 },
  carbs: { unit: 'g', per100: 'carbs100', main: true, kcalPerGram: 4 },
  fat: { unit: 'g', per100: 'fat100', main: true, kcalPerGram: 9 },
  saltG: { unit: 'g', per100: 'sodiumMg100', main: true },
  sugar: { unit: 'g', per100: 'sugar100', partOf: 'carbs' },
  satFat: { unit: 'g', per100: 'satFat100', partOf: 'fat' },
  fibre: { unit: 'g', per100: 'fibre100' },
};

export const NUTRIENT_KEYS = Object.keys(NUTRIENTS);

export const MAIN_NUTRIENTS = NUTRIENT_KEYS.filter((key) => NUTRIENTS[key].main);

export const MORE_NUTRIENTS = NUTRIENT_KEYS.filter((key) => !NUTRIENTS[key].main);

export const MACROS = NUTRIENT_KEYS.filter((key) => NUTRIENTS[key].kcalPerGram);

export const PER_100_FIELDS = NUTRIENT_KEYS.map((key) => NUTRIENTS[key].per100);
