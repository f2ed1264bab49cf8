// Scores the matches in which no single name has every word of the query.
import { BRAND, EXTRA_WORD_COST, HIDDEN } from '../index/layout.js';
import { BANDS, foodMerit, MERIT, nameMerit, scoreIn, SPLIT_COST } from '../scores.js';
import { bestFit, FIT } from '../words/terms.js';

const MOST_WORDS_PER_EXPLAINED = 3;
const MOST_TYPO_COST = 0.8;

/** A food whose matching words are hidden or lie in several names. It shows the name that holds most of them. */
export const rankFood = (index, { position, entries }, terms, { lang, respacing }) => {
  const required = terms.filter((term) => !term.optional);
  const fits = required.map(() => FIT.none);
  let shown = null;
  let shownMerit = -Infinity;
  let isNamed = false;
  for (const entry of entries.filter((one) => !one.regions || (one.lang === BRAND && required.length > 1))) {
    let held = 0;
    required.forEach((term, place) => {
      const { fit } = bestFit(term, entry.wordIds);
      if (fit < FIT.none) held++;
      if (fit < fits[place]) fits[place] = fit;
    });
    if (entry.lang === HIDDEN) continue;
    isNamed ||= held > 0 && !entry.regions;
    const merit =
      EXTRA_WORD_COST * (held > 0 ? 2 * held - (entry.size - held) / 2 : 0) +
      (entry.lang === lang ? MERIT.language : 0) +
      nameMerit(index, entry, false);
    if (merit > shownMerit) {
      shown = entry;
      shownMerit = merit;
    }
  }
  if (!shown || fits.some((fit) => fit > FIT.typo + MOST_TYPO_COST)) return null;
  const typos = fits.reduce((sum, fit) => sum + Math.max(0, fit - FIT.typo), respacing === 'split' ? SPLIT_COST : 0);
  const unfinished = fits.filter((fit) => fit === FIT.prefix).length;
  // The mere start of a hidden word says less than a typo of a name.
  const isGuess = typos > 0 || unfinished === fits.length;
  const merit =
    foodMerit(index, position) +
    shownMerit -
    2 * EXTRA_WORD_COST * (required.length + 1) +
    MERIT.perTypo * typos +
    MERIT.unfinishedWord * unfinished;
  // Several words that are all hidden tend to be a dish's ingredients: "sour milk" is not mashed potato.
  const band = !isNamed && required.length > 1 ? BANDS.partial : isGuess ? BANDS.typo : BANDS.scattered;
  return { index, entry: shown, band, score: scoreIn(band, merit), typos, extraWords: null };
};

/** A name that explains only some of the terms: "ice cream" for "keto ice cream". */
export const rankPart = (index, entry, terms, { lang }) => {
  const required = terms.filter((term) => !term.optional);
  const fits = required.map((term) => bestFit(term, entry.wordIds).fit);
  const explained = fits.filter((fit) => fit < FIT.none);
  if (explained.length === 0 || explained.length * MOST_WORDS_PER_EXPLAINED < required.length) return null;
  const worstFit = entry.lang === lang ? FIT.typo + MOST_TYPO_COST : FIT.form;
  if (explained.some((fit) => fit > worstFit)) return null;
  // English and Dutch put the food last ("almond cake"); Spanish and French, and any phrase with a link, put it first.
  const isHeadFirst = entry.lang === 'es' || entry.lang === 'fr' || required.length < terms.length;
  const holdsHead = fits[isHeadFirst ? 0 : fits.length - 1] < FIT.none;
  const merit =
    foodMerit(index, entry.position) / 2 +
    MERIT.perExplainedWord * (explained.length - 2 + (holdsHead ? 0.6 : 0)) +
    (entry.lang === lang ? MERIT.language : 0) +
    (entry.regions && !(entry.regions & index.region) ? MERIT.meaningElsewhere : 0) +
    MERIT.perTypo * explained.reduce((sum, fit) => sum + Math.max(0, fit - FIT.typo), 0);
  return { index, entry, band: BANDS.partial, score: scoreIn(BANDS.partial, merit) };
};
