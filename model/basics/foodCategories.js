export const GRADED_CATEGORIES = ['general', 'cheese', 'redMeat', 'fat', 'beverage', 'water'];

/** Outside the Nutri-Score scheme: drinks over 1.2% alcohol, foods that need no label, and supplements. */
export const UNGRADED_CATEGORIES = ['alcohol', 'unlabelled', 'special'];

export const FOOD_CATEGORIES = [...GRADED_CATEGORIES, ...UNGRADED_CATEGORIES];
