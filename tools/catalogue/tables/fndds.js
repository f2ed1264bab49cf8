import { sum } from '../numbers.js';
import { amount, amounts, groupBy, indexBy, readCsv, withoutFibreInCarbs } from './cells.js';

const COLUMNS = {
  kcal100: 'Energy (kcal)',
  protein100: 'Protein (g)',
  carbs100: 'Carbohydrate (g)',
  sugar100: 'Sugars, total (g)',
  fat100: 'Total Fat (g)',
  satFat100: 'Fatty acids, total saturated (g)',
  fibre100: 'Fiber, total dietary (g)',
  sodiumMg100: 'Sodium (mg)',
};

// FPED counts cups per 100 g. These are typical grams per cup; potatoes do not count as vegetables.
const GRAMS_PER_CUP = {
  F_CITMLB: 155,
  F_OTHER: 130,
  F_JUICE: 250,
  V_DRKGR: 120,
  V_REDOR_TOTAL: 160,
  V_STARCHY_OTHER: 160,
  V_OTHER: 140,
  V_LEGUMES: 175,
};

// FPED also counts cassava flour and gram flour, which Nutri-Score does not. A dry food holds little fresh produce.
const WATER_SHARE_OF_PRODUCE = 0.8;

const fruitVegEstimate = (cups, waterGrams) => {
  const grams = Object.entries(GRAMS_PER_CUP).map(([kind, perCup]) => amount(cups[`${kind} (cup eq)`]) * perCup);
  return Math.round(Math.min(100, sum(grams), waterGrams / WATER_SHARE_OF_PRODUCE));
};

const householdMeasure = (row) => ({ text: row['Portion description'], grams: amount(row['Portion weight (g)']) });

export const readFndds = (folder) => {
  const foods = indexBy(readCsv(folder, 'foods.csv'), 'Food code');
  const portions = groupBy(readCsv(folder, 'portions.csv'), 'Food code');
  const patterns = indexBy(readCsv(folder, 'fped_2017_2020.csv'), 'FOODCODE');
  const reports = indexBy(readCsv(folder, 'reports_2017_2020.csv'), 'food_code');

  return readCsv(folder, 'nutrients.csv').map((row) => {
    const code = row['Food code'];
    const food = foods.get(code);
    const reported = reports.get(code);
    return {
      code,
      description: [food['Main food description'], food['Additional food description']].filter(Boolean).join('; '),
      nutrients: withoutFibreInCarbs({ ...amounts(row, COLUMNS), kj100: null }),
      alcohol: amount(row['Alcohol (g)']),
      measures: (portions.get(code) ?? []).map(householdMeasure),
      fruitVegPct: patterns.has(code) ? fruitVegEstimate(patterns.get(code), amount(row['Water (g)'])) : null,
      reports: reported ? amount(reported.reports_day1) + amount(reported.reports_day2) : null,
    };
  });
};
