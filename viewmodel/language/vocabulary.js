import { t } from '@lingui/core/macro';

// The words for the codes of model/basics, in the order in which a choice offers them.

export const slotNames = () => ({ breakfast: t`Breakfast`, lunch: t`Lunch`, dinner: t`Dinner`, snack: t`Snack` });

export const slotName = (slot) => slotNames()[slot];

export const intensityNames = () => ({
  light: t({ message: 'Light', context: 'intensity' }),
  moderate: t({ message: 'Moderate', context: 'intensity' }),
  vigorous: t({ message: 'Vigorous', context: 'intensity' }),
});

export const intensityName = (intensity) => intensityNames()[intensity];

export const partOfDayNames = () => ({
  morning: t`Morning`,
  afternoon: t`Afternoon`,
  evening: t`Evening`,
  night: t`Night`,
});

export const partOfDayName = (part) => partOfDayNames()[part];

export const dayStatusNames = () => ({ open: t`Day open`, done: t`Day done`, rest: t`Rest day` });

export const dayStatusName = (status) => dayStatusNames()[status];

const RATING_WORDS = {
  mood: () => [
    t({ message: 'Very low', context: 'mood' }),
    t({ message: 'Low', context: 'mood' }),
    t({ message: 'Okay', context: 'mood' }),
    t({ message: 'Good', context: 'mood' }),
    t({ message: 'Great', context: 'mood' }),
  ],
  energy: () => [
    t({ message: 'Drained', context: 'felt energy' }),
    t({ message: 'Low', context: 'felt energy' }),
    t({ message: 'Steady', context: 'felt energy' }),
    t({ message: 'Lively', context: 'felt energy' }),
    t({ message: 'Full', context: 'felt energy' }),
  ],
};

export const ratingWord = (track, rating) => RATING_WORDS[track]()[rating - 1];

/** Home's tiles and Month's dots. */
export const categoryName = (category) =>
  ({
    meals: t`Meals`,
    water: t`Water`,
    activity: t`Activity`,
    sleep: t`Sleep`,
    mood: t`Mood`,
    energy: t({ message: 'Energy', context: 'felt energy' }),
    steps: t`Steps`,
  })[category];

/** A kind of entry, as its logger is titled. */
export const logTypeName = (kind) => ({ meal: t`Meal`, mood: t`Mood and energy` })[kind] ?? categoryName(kind);

export const nutrientName = (key) =>
  ({
    kcal: t({ message: 'Energy', context: 'nutrient' }),
    protein: t`Protein`,
    carbs: t`Carbs`,
    fat: t`Fat`,
    saltG: t`Salt`,
    sugar: t`Sugars`,
    satFat: t`Saturated fat`,
    fibre: t`Fibre`,
  })[key];
