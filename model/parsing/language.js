import { LANGUAGES } from './languages/index.js';
import { phrasesAt } from './phrasebook.js';
import { wordFacts } from './wordFacts.js';

const CODES = Object.keys(LANGUAGES);

/** The phone's language wins unless the text shows more than one word's worth of another. */
const PHONE_LANGUAGE_VOTES = 1.2;
const DEFAULT_LANGUAGE_VOTES = 0.1;

/** The language that most of the text is in. It only settles words that mean different things in two languages. */
export const detectLanguage = (tokens, lexicon, phoneLanguage) => {
  const votes = Object.fromEntries(CODES.map((code) => [code, 0]));
  if (CODES.includes(phoneLanguage)) votes[phoneLanguage] = PHONE_LANGUAGE_VOTES;
  else votes.en = DEFAULT_LANGUAGE_VOTES;
  tokens.forEach((token, index) => {
    if (token.type !== 'word') return;
    const roles = phrasesAt(tokens, index)[0]?.roles;
    const facts = wordFacts(lexicon, token.text);
    const asFood = roles && !facts.isFood ? [] : facts.languages;
    for (const code of CODES) if (roles?.[code] || asFood.includes(code)) votes[code] += 1;
  });
  return CODES.reduce((best, code) => (votes[code] > votes[best] ? code : best));
};
