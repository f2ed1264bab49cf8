import { languageBit } from '../../foods/match/index/layout.js';
import { LANGUAGES } from '../../foods/names.js';
import { listingsAt } from './phrasebook.js';

/** The phone's language wins unless the text shows more than one word's worth of another. */
const PHONE_LANGUAGE_VOTES = 1.2;
const DEFAULT_LANGUAGE_VOTES = 0.1;

/** The language that most of the text is in. It only shifts the score of words that two languages share. */
export const detectLanguage = (tokens, index, phoneLanguage, everyday) => {
  const votes = Object.fromEntries(LANGUAGES.map((lang) => [lang, 0]));
  if (LANGUAGES.includes(phoneLanguage)) votes[phoneLanguage] = PHONE_LANGUAGE_VOTES;
  else votes.en = DEFAULT_LANGUAGE_VOTES;
  tokens.forEach((token, place) => {
    if (token.type !== 'word') return;
    const listedIn = listingsAt(tokens, place)[0]?.byLanguage;
    const namedIn = index.formIds(token.text).reduce((bits, id) => bits | index.languagesOf(id), 0);
    LANGUAGES.forEach((lang) => {
      if (listedIn?.[lang] || namedIn & languageBit(lang) || (!namedIn && everyday(token.text, lang))) votes[lang] += 1;
    });
  });
  return LANGUAGES.reduce((best, lang) => (votes[lang] > votes[best] ? lang : best));
};
