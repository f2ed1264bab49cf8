import { ACTIVITY_METS, GENERAL_METS } from './activityMets.js';
import { INTENSITY_CODES } from '../basics/vocabulary.js';

/** The ids that listed types are stored by, in every language. */
export const ACTIVITY_TYPES = Object.keys(ACTIVITY_METS);

const fold = (type) => (type ?? '').trim().replace(/\s+/g, ' ').toLowerCase();

/** The list's own spelling of a typed name, or null for free text. */
export const listedType = (typed) => ACTIVITY_TYPES.find((type) => fold(type) === fold(typed)) ?? null;

export const countedIntensity = (entry) => entry.intensity ?? 'moderate';

export const metOf = (entry) => {
  const byIntensity = ACTIVITY_METS[listedType(entry.type)] ?? GENERAL_METS;
  const [, met] = byIntensity[INTENSITY_CODES.indexOf(countedIntensity(entry))];
  return met;
};

/** Whole kcal, so that a day's rows add up to its total. Unknown without minutes or a weight. */
export const kcalOut = (entry, weightKg) =>
  entry.minutes == null || weightKg == null ? null : Math.round((metOf(entry) * weightKg * entry.minutes) / 60);

export const sameType = (one, other) => fold(one.type) === fold(other.type);

export const sameActivity = (one, other) =>
  sameType(one, other) && one.intensity === other.intensity && one.minutes === other.minutes;

/**
 * An entry keeps the weight that it was first worked out with; `presentKg` is for one that has none yet.
 * An edit of `previous` that leaves type, intensity and minutes alone also leaves its figure alone.
 */
export const withKcalOut = (entry, presentKg, previous = null) => {
  if (previous?.kcalOut != null && sameActivity(entry, previous)) {
    return { ...entry, weightKg: previous.weightKg, kcalOut: previous.kcalOut };
  }
  const weightKg = (previous ?? entry).weightKg ?? presentKg;
  return { ...entry, weightKg, kcalOut: kcalOut(entry, weightKg) };
};
