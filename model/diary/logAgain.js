import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { clockOf, noonOf } from '../basics/dates.js';

// Which earlier entries are offered again. The weights favour what is recent, frequent and usual at this time.

const HALF_LIFE_DAYS = 7;
const USUAL_TIME_WEIGHT = 4;
const USUAL_WITHIN_HOURS = 2;
// What is logged on the day itself counts for next to nothing, so that a tap never moves the chips under the finger.
const SAME_DAY_WEIGHT = 1e-6;

export const OFFERED = { meals: 5, recipes: 3, activities: 2, water: 2 };

/** The latest entry of each kind that `keyOf` tells apart, best first. `entries` come latest first. */
const rank = (entries, date, { keyOf, isUsualNow }) => {
  const kinds = new Map();
  const ages = new Map();
  for (const entry of entries) {
    if (!ages.has(entry.date))
      ages.set(entry.date, Math.abs(differenceInCalendarDays(noonOf(date), noonOf(entry.date))));
    const age = ages.get(entry.date);
    const weight =
      age === 0 ? SAME_DAY_WEIGHT : 0.5 ** (age / HALF_LIFE_DAYS) * (isUsualNow(entry) ? USUAL_TIME_WEIGHT : 1);
    const key = keyOf(entry);
    if (!kinds.has(key)) kinds.set(key, { key, entry, score: 0 });
    kinds.get(key).score += weight;
  }
  return [...kinds.values()].sort((one, other) => other.score - one.score);
};

const nearHour = (hour) => (entry) =>
  entry.time != null && Math.abs(parseInt(clockOf(entry.time), 10) - hour) <= USUAL_WITHIN_HOURS;

const SLOTS_IN_ORDER = ['breakfast', 'lunch', 'dinner'];

/** The last meal of this slot comes first, and the last breakfast, lunch and dinner are always among those offered. */
export const mealsToOffer = (meals, date, slot) => {
  const ranked = rank(meals, date, { keyOf: (meal) => meal.signature, isUsualNow: (meal) => meal.slot === slot });
  const lastOf = (wanted) => {
    const last = meals.find((meal) => meal.slot === wanted && meal.date < date);
    return last ? [{ key: last.signature, entry: last }] : [];
  };
  const offers = new Map();
  for (const offer of [...lastOf(slot), ...ranked.slice(0, OFFERED.meals), ...SLOTS_IN_ORDER.flatMap(lastOf)]) {
    if (!offers.has(offer.key)) offers.set(offer.key, offer);
  }
  return [...offers.values()];
};

export const activitiesToOffer = (activities, date, hour) =>
  rank(
    activities.filter((entry) => entry.type != null || entry.minutes != null),
    date,
    { keyOf: ({ type, intensity, minutes }) => `${type} ${intensity} ${minutes}`, isUsualNow: nearHour(hour) },
  ).slice(0, OFFERED.activities);

export const waterToOffer = (water, date, hour) =>
  rank(water, date, { keyOf: (entry) => entry.ml, isUsualNow: nearHour(hour) }).slice(0, OFFERED.water);
