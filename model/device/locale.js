import { getLocales } from 'expo-localization';

const FOOD_LANGUAGES = ['en', 'nl', 'es', 'fr'];

/** The language that foods are named in, and that breaks ties in search. */
export const phoneLanguage = () => {
  const { languageCode } = getLocales()[0];
  return FOOD_LANGUAGES.includes(languageCode) ? languageCode : 'en';
};
