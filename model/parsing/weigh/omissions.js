// A dish without a main part is the rest of its ingredients, or else in doubt.
import { isOfSort, relationOf } from '../../foods/facts.js';
import { impliedRow } from './grams.js';

/** What gives less than this share of a dish's energy is not worth splitting the dish for. */
const MAIN_SHARE = 0.12;

const sumOf = (parts, valueOf) => parts.reduce((sum, part) => sum + valueOf(part), 0);
const energyOf = (parts) => sumOf(parts, ({ food, share }) => food.kcal100 * share);

/** The food itself, or else its like: any milk is the milk, any bread the bun and any sauce the dressing. */
const partsMeant = (food, parts, catalogue) =>
  [
    (one) => one.id === food.id && !isOfSort(food, 'poured', catalogue),
    (one) => one.sort === food.sort,
    (one) => one.group === food.group && (food.group === 'bread' || isOfSort(food, 'trimming', catalogue)),
  ]
    .map((isMeant) => parts.filter((part) => isMeant(part.food)))
    .find(({ length }) => length > 0) ?? [];

/** `{ parts }` where the dish's ingredients say what is left, and else `{ isUnsure }`. */
export const afterOmissions = ({ item, food: dish, grams }, { byId, catalogue }) => {
  const denied = item.denied.map(({ span }) => span.food).filter(Boolean);
  if (!dish?.sort || denied.length === 0 || item.amount?.nutrients) return {};
  const parts = (dish.ingredients ?? []).map(({ foodId, share }) => ({ food: byId(foodId), share }));
  const gone = denied.flatMap((food) => partsMeant(food, parts, catalogue));
  const kept = parts.filter((part) => !gone.includes(part));
  if (kept.length === 0) {
    const mayBeMain = (food) => dish.group === 'dishes' && food.group !== 'vegetables';
    return { isUnsure: denied.some((food) => mayBeMain(food) || relationOf(dish, food, catalogue) === 'kin') };
  }
  if (energyOf(kept) > (1 - MAIN_SHARE) * energyOf(parts)) return {};
  // A stated weight is of what was eaten.
  const whole = item.amount?.measure ? grams / sumOf(kept, ({ share }) => share) : grams;
  return { parts: kept.map(({ food, share }) => impliedRow(food, whole * share)).filter((row) => row.grams > 0) };
};
