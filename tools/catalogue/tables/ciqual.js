import { amount, amounts, indexBy, readCsv, withSodiumFromSalt } from './cells.js';

const COLUMNS = {
  kcal100: 'Energie, Règlement UE N° 1169 2011 (kcal 100 g)',
  kj100: 'Energie, Règlement UE N° 1169 2011 (kJ 100 g)',
  protein100: 'Protéines, N x 6.25 (g 100 g)',
  carbs100: 'Glucides (g 100 g)',
  sugar100: 'Sucres (g 100 g)',
  fat100: 'Lipides (g 100 g)',
  satFat100: 'AG saturés (g 100 g)',
  fibre100: 'Fibres alimentaires (g 100 g)',
  sodiumMg100: 'Sodium (mg 100 g)',
};

export const readCiqual = (folder) => {
  const names = indexBy(readCsv(folder, 'names.csv'), 'alim_code');

  return readCsv(folder, 'composition.csv').map((row) => ({
    code: row.alim_code,
    description: [names.get(row.alim_code)?.alim_nom_eng, row.alim_nom_fr].filter(Boolean).join('; '),
    nutrients: withSodiumFromSalt(amounts(row, COLUMNS), amount(row['Sel chlorure de sodium (g 100 g)'])),
    alcohol: amount(row['Alcool (éthanol) (g 100 g)']),
    polyols: amount(row['Polyols totaux (g 100 g)']),
  }));
};
