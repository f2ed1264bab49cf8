import { withEstimatedKcal } from '../nutrition/macroEnergy.js';

/** A stored own food in the shape that search, the parser and items take. */
export const ownFoodAsFood = (row) => ({
  ...withEstimatedKcal(row),
  aliases: { en: [], nl: [], es: [], fr: [] },
  cuisine: null,
  popularity: 100,
  source: { table: 'own', code: row.id },
  rawId: null,
  ingredients: null,
});
