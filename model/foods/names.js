export const LANGUAGES = ['en', 'nl', 'es', 'fr'];

/** A food's names in one language, the shown one first. A person's own food has only its nameEn. */
export const namesIn = (food, lang) => {
  const aliases = food.aliases?.[lang] ?? [];
  return lang === 'en' ? [food.nameEn, ...aliases] : aliases;
};

export const shownName = (food, lang) => namesIn(food, lang)[0] ?? food.nameEn;

/** Stored for a Quick add that was given no name, whatever the language. */
export const UNNAMED_FOOD = 'Quick add';
