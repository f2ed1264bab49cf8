import { amount, amounts, readCsv, withSodiumFromSalt } from './cells.js';

const COLUMNS = {
  kcal100: 'Energy, kilocalories (kcal)',
  kj100: 'Energy, kilojoules (kJ)',
  protein100: 'Protein (g)',
  carbs100: 'Carbohydrates, available (g)',
  sugar100: 'Sugars (g)',
  fat100: 'Fat, total (g)',
  satFat100: 'Fatty acids, saturated (g)',
  fibre100: 'Dietary fibres (g)',
  sodiumMg100: 'Sodium (Na) (mg)',
};

export const readSwiss = (folder) =>
  readCsv(folder, 'generic_foods.csv').map((row) => ({
    code: row.ID,
    description: [row.Name, row.Synonyms].filter(Boolean).join('; '),
    nutrients: withSodiumFromSalt(amounts(row, COLUMNS), amount(row['Salt (NaCl) (g)'])),
    alcohol: amount(row['Alcohol (g)']),
    density: amount(row.Density),
  }));
