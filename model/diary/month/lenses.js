import { KJ_PER_KCAL } from '../../basics/energy.js';
import { ML_PER_FL_OZ } from '../../basics/format.js';

// `units` are the person's: `{ waterUnit, energyUnit, showsEnergy }`.

/** The `steps` at which a day takes the next stronger shade, each `size` large. They are a scale, and no advice. */
const scale = (steps, size = 1) => ({ steps, size });

const WATER_SCALES = { ml: scale([500, 1000, 1500, 2000]), oz: scale([16, 32, 48, 64], ML_PER_FL_OZ) };
const ENERGY_SCALES = { kcal: scale([1000, 1500, 2000, 2500]), kJ: scale([4000, 6000, 8000, 10000], 1 / KJ_PER_KCAL) };

const measure = (category, field, steps) => ({ category, read: (day) => day[field], scaleIn: () => scale(steps) });

/**
 * Each way to draw a month or a year. `read(figures, units)` is a day's value, or null when it has none.
 * A lens with a `category` measures it: its value is a number, which has a shade.
 */
export const LENSES = {
  logged: { read: ({ logged }) => (logged.length > 0 ? logged : null) },
  mood: measure('mood', 'mood', [2, 3, 4, 5]),
  energy: measure('energy', 'energy', [2, 3, 4, 5]),
  sleep: measure('sleep', 'sleepMinutes', [360, 420, 480, 540]),
  grades: { read: ({ gradeMix }) => (Object.values(gradeMix).some(Boolean) ? gradeMix : null) },
  water: {
    category: 'water',
    read: ({ waterMl }, { waterUnit }) => waterMl[waterUnit],
    scaleIn: ({ waterUnit }) => WATER_SCALES[waterUnit],
  },
  activity: measure('activity', 'activityMinutes', [20, 40, 60, 90]),
  steps: measure('steps', 'steps', [3000, 6000, 9000, 12000]),
  calories: { category: 'meals', read: ({ kcal }) => kcal, scaleIn: ({ energyUnit }) => ENERGY_SCALES[energyUnit] },
};

export const isRating = (lens) => lens === 'mood' || lens === 'energy';

/** True also for a day whose entries lack the lens's value, such as sleep without a duration. */
export const showsIn = (lens, figures) => {
  const { category, read } = LENSES[lens];
  return category ? figures.logged.includes(category) : read(figures) != null;
};

export const lensesFor = ({ showsEnergy }) => Object.keys(LENSES).filter((lens) => showsEnergy || lens !== 'calories');

/** From 1 to 5, like a rating. */
export const shadeOf = (lens, value, units) => {
  const { steps, size } = LENSES[lens].scaleIn(units);
  return 1 + steps.filter((step) => Math.round(value / size) >= step).length;
};
