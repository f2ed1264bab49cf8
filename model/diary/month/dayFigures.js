import { CATEGORY_CODES } from '../logTypes.js';

/** Raise this when a day's figures, or a rule behind them, change: those that are stored are then worked out again. */
export const FIGURE_RULES = 1;

/** The little of a day's summary that the lenses read. Unknown is null, never 0. */
export const figuresOf = (summary) => ({
  date: summary.date,
  logged: CATEGORY_CODES.filter((category) => summary.logged[category]),
  mood: summary.mood?.mean ?? null,
  energy: summary.energy?.mean ?? null,
  sleepMinutes: summary.sleep.minutes,
  gradeMix: summary.meals.gradeMix,
  waterMl: { ml: summary.water.ml, oz: summary.water.byOunces.ml },
  activityMinutes: summary.activity.minutes,
  steps: summary.steps,
  kcal: summary.meals.total.kcal,
  kcalEstimated: summary.meals.total.kcalEstimated,
  kcalIsPartial: summary.meals.total.kcal != null && summary.meals.partialCount > 0,
});
