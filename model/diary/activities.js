import { ACTIVITY_METS, GENERAL_METS } from './activityMets.js';
import { INTENSITIES } from './vocabulary.js';

export const ACTIVITY_TYPES = Object.keys(ACTIVITY_METS);

const fold = (type) => (type ?? '').trim().replace(/\s+/g, ' ').toLowerCase();

/** The list's own spelling of a typed name, or null for free text. */
export const listedType = (typed) => ACTIVITY_TYPES.find((type) => fold(type) === fold(typed)) ?? null;

export const typesMatching = (typed) => ACTIVITY_TYPES.filter((type) => fold(type).includes(fold(typed)));

export const countedIntensity = (entry) => entry.intensity ?? 'moderate';

export const metOf = (entry) => {
  const byIntensity = ACTIVITY_METS[listedType(entry.type)] ?? GENERAL_METS;
  const [, met] = byIntensity[Object.keys(INTENSITIES).indexOf(countedIntensity(entry))];
  return met;
};

/** Whole kcal, so that a day's rows add up to its total. Unknown without minutes or a weight. */
export const kcalOut = (entry, weightKg) =>
  entry.minutes == null || weightKg == null ? null : Math.round((metOf(entry) * weightKg * entry.minutes) / 60);

/** An entry keeps the weight that it was first worked out with; `presentKg` is for one that has none yet. */
export const withKcalOut = (entry, presentKg) => {
  const weightKg = entry.weightKg ?? presentKg;
  return { ...entry, weightKg, kcalOut: kcalOut(entry, weightKg) };
};

export const sameActivity = (one, other) =>
  fold(one.type) === fold(other.type) && one.intensity === other.intensity && one.minutes === other.minutes;
