import { sum } from './numbers.js';

const GRAM_FIELDS = ['protein100', 'carbs100', 'sugar100', 'fat100', 'satFat100', 'fibre100'];
const MAX_KCAL = 905;
const SODIUM_MG_IN_PURE_SALT = 40000;

// Nutrients are measured one by one, and CoFID weighs starch as the sugars it yields, so honest rows overshoot.
const MAX_TOTAL_GRAMS = 110;
const exceeds = (part, whole) => part !== null && whole !== null && part > whole * 1.1 + 2;

const ENERGY_SLACK = { share: 0.25, kcal: 25 };

/** Tables give fibre and polyols anything from 0 to 4 kcal a gram, so the macros set a range and not one figure. */
const energyFitsMacros = ({ nutrients, alcohol, polyols }) => {
  const { kcal100, protein100, carbs100, fat100, fibre100 } = nutrients;
  if ([protein100, carbs100, fat100].includes(null)) return true;
  const kcal = 4 * protein100 + 4 * carbs100 + 9 * fat100 + 7 * (alcohol ?? 0);
  const slack = Math.max(ENERGY_SLACK.kcal, kcal * ENERGY_SLACK.share);
  return kcal100 >= kcal - 4 * (polyols ?? 0) - slack && kcal100 <= kcal + 4 * (fibre100 ?? 0) + slack;
};

// Sweeteners and gum hold polyols, and drinks hold alcohol, that their table may not state.
const hasUnstatedEnergy = (row, category) =>
  category === 'unlabelled' || (category === 'alcohol' && row.alcohol === null);

/** Why a table row cannot be a real food; empty when it can. */
export const impossibilities = (row, category) => {
  const { nutrients } = row;
  const { kcal100, protein100, carbs100, sugar100, fat100, satFat100, fibre100, sodiumMg100 } = nutrients;
  if (kcal100 === null) return ['no kcal'];
  const totalGrams = sum([protein100, carbs100, fat100, fibre100].map((grams) => grams ?? 0));
  return [
    Object.values(nutrients).some((value) => value < 0) && 'a negative value',
    kcal100 > MAX_KCAL && `${kcal100} kcal in 100 g`,
    (GRAM_FIELDS.some((field) => nutrients[field] > 100) || totalGrams > MAX_TOTAL_GRAMS) && 'nutrients over 100 g',
    sodiumMg100 > SODIUM_MG_IN_PURE_SALT && 'more sodium than salt has',
    exceeds(satFat100, fat100) && 'more saturated fat than fat',
    exceeds(sugar100, carbs100 === null ? null : carbs100 + (fibre100 ?? 0)) && 'more sugars than carbohydrate',
    !hasUnstatedEnergy(row, category) && !energyFitsMacros(row) && `energy (${kcal100} kcal) is far from its macros`,
  ].filter(Boolean);
};
