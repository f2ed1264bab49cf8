import { amount, amounts, groupBy, indexBy, readCsv, withoutFibreInCarbs } from './cells.js';

const COLUMNS = {
  kcal100: 'Energ_Kcal',
  protein100: 'Protein',
  carbs100: 'Carbohydrt',
  sugar100: 'Sugar_Tot',
  fat100: 'Lipid_Tot',
  satFat100: 'FA_Sat',
  fibre100: 'Fiber_TD',
  sodiumMg100: 'Sodium',
};

const householdMeasure = (row) => ({ text: `${Number(row.Amount)} ${row.Msre_Desc}`, grams: amount(row.Gm_Wgt) });

export const readSr28 = (folder) => {
  const values = indexBy(readCsv(folder, 'abbrev.csv'), 'NDB_No');
  const weights = groupBy(readCsv(folder, 'weight.csv'), 'NDB_No');

  return readCsv(folder, 'food_des.csv').map((food) => ({
    code: food.NDB_No,
    description: [food.Long_Desc, food.ComName].filter(Boolean).join('; '),
    nutrients: withoutFibreInCarbs({ ...amounts(values.get(food.NDB_No), COLUMNS), kj100: null }),
    measures: (weights.get(food.NDB_No) ?? []).map(householdMeasure),
  }));
};
