import { amount, amounts, groupBy, indexBy, readCsv } from './cells.js';

const COLUMNS = {
  kcal100: 'Energy (kcal) (kcal)',
  kj100: 'Energy (kJ) (kJ)',
  protein100: 'Protein (g)',
  carbs100: 'Carbohydrate (g)',
  sugar100: 'Total sugars (g)',
  fat100: 'Fat (g)',
  satFat100: 'Satd FA /100g fd (g)',
};

// Fibre is AOAC fibre, as in the other tables. The older NSP measure reads about a quarter lower, so it stands in only
// where both would be under the 3 g from which fibre earns Nutri-Score points.
const MOST_NSP_AS_FIBRE = 2;

const fibreOf = (row) => {
  const nsp = amount(row['NSP (g)']);
  return amount(row['AOAC fibre (g)']) ?? (nsp <= MOST_NSP_AS_FIBRE ? nsp : null);
};

export const readCofid = (folder) => {
  const minerals = indexBy(readCsv(folder, 'inorganics.csv'), 'Food Code');
  const rowsByCode = groupBy(readCsv(folder, 'proximates.csv'), 'Food Code');

  // The table gives one code to two foods (13-669), and an id must name one.
  return [...rowsByCode]
    .filter(([, rows]) => rows.length === 1)
    .map(([code, [row]]) => ({
      code,
      description: row['Food Name'],
      nutrients: {
        ...amounts(row, COLUMNS),
        fibre100: fibreOf(row),
        sodiumMg100: amount(minerals.get(code)['Sodium (mg)']),
      },
      alcohol: amount(row['Alcohol (g)']),
    }));
};
