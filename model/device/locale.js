import { getLocales } from 'expo-localization';
import { LANGUAGES } from '../foods/names.js';

/** The language that foods are named in, and that breaks ties in search. */
export const phoneLanguage = () => {
  const { languageCode } = getLocales()[0];
  return LANGUAGES.includes(languageCode) ? languageCode : 'en';
};

export const phoneRegion = () => getLocales()[0].regionCode ?? null;
