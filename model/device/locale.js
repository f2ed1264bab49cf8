import { getLocales } from 'expo-localization';
import { LANGUAGES } from '../foods/names.js';

/** The first of the phone's preferred languages that the app has, or else English. */
export const phoneLanguage = () =>
  getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode))?.languageCode ?? 'en';

/** The country that settles words and portions, or null. */
export const phoneRegion = () => getLocales()[0].regionCode ?? null;
