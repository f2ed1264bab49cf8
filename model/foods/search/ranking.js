// Turns a match into a score. The kind of match sets a band, and merit only orders results inside that band.
import { bestFit } from './candidates.js';
import { deniesNext, deniesPrevious, isLinkingWord } from './grammar.js';
import { EXTRA_WORD_COST, HIDDEN } from './layout.js';
import { FIT } from './terms.js';

export const BANDS = {
  exact: { floor: 0.98, width: 0.02, match: 'exact' },
  plural: { floor: 0.96, width: 0.02, match: 'plural' },
  // The phone's language comes first among whole names: "raisin" is raisins in English, and grapes in French.
  foreignExact: { floor: 0.94, width: 0.02, match: 'exact' },
  foreignPlural: { floor: 0.92, width: 0.02, match: 'plural' },
  reordered: { floor: 0.9, width: 0.02, match: 'reordered' },
  wholeWord: { floor: 0.84, width: 0.06 },
  prefix: { floor: 0.78, width: 0.06 },
  scattered: { floor: 0.72, width: 0.06 },
  typo: { floor: 0.64, width: 0.08 },
  partial: { floor: 0.6, width: 0.04 },
};

// Merit is counted in points of popularity, which runs from 0 to 100.
const MERIT = {
  own: 2000,
  language: 30,
  languageOfTypo: 65,
  shownName: 4,
  sameStart: 10,
  wholeName: 25,
  perDoublingOfUse: 25,
  mostForUse: 125,
  perTypo: -110,
  perMissingLetter: -1.5,
  unfinishedWord: -60,
  perExplainedWord: 150,
};
const MERIT_SCALE = 300;
const SPLIT_COST = 0.8;
const MOST_WORDS_PER_EXPLAINED = 3;
const MOST_TYPO_COST_OF_FOREIGN = 1;
const MOST_TYPO_COST_OF_PART = 0.8;

const scoreIn = ({ floor, width }, merit) => floor + width * (0.5 + merit / (2 * (MERIT_SCALE + Math.abs(merit))));

const foodMerit = (index, position) => {
  const times = index.timesLogged().get(position) ?? 0;
  const use = times > 0 ? Math.min(MERIT.mostForUse, MERIT.perDoublingOfUse * Math.log2(1 + times)) : 0;
  return index.popularity(position) + use + (index.own ? MERIT.own : 0);
};

// "Sugar" is no good match for "sugar-free gum", unless the denial was typed too.
const deniesPairedWord = (index, wordIds, taken) => {
  for (let place = 0; place < wordIds.length; place++) {
    if (taken & (1 << place)) continue;
    const word = index.vocabulary[wordIds[place]];
    if (deniesNext(word) ? taken & (2 << place) : deniesPrevious(word) && taken & ((1 << place) >> 1)) return true;
  }
  return false;
};

// Pairs each term with a word of its own in the entry. Null if a term that must match has none.
const align = (index, entry, terms) => {
  const { wordIds } = entry;
  const pairing = { worst: FIT.same, typos: 0, missingLetters: 0, paired: 0, inOrder: true, startsAlike: false };
  let taken = 0;
  let previous = -1;
  let content = 0;
  for (let place = 0; place < terms.length; place++) {
    const term = terms[place];
    const { fit, at } = bestFit(term, wordIds, taken);
    if (at < 0 && term.optional) continue;
    if (at < 0) return null;
    const word = index.vocabulary[wordIds[at]];
    taken |= 1 << at;
    pairing.paired++;
    if (!isLinkingWord(word)) content++;
    if (fit > pairing.worst) pairing.worst = fit;
    if (fit >= FIT.typo) pairing.typos += fit - FIT.typo;
    if (fit === FIT.prefix) pairing.missingLetters += word.length - term.text.length;
    if (at < previous) pairing.inOrder = false;
    if (at === 0 && place === 0) pairing.startsAlike = true;
    pairing.lastFit = fit;
    previous = at;
  }
  pairing.extraWords = pairing.paired === wordIds.length ? 0 : entry.size - content;
  pairing.isDenied = pairing.extraWords > 0 && deniesPairedWord(index, wordIds, taken);
  return pairing;
};

const bandOf = ({ worst, lastFit, isDenied, extraWords, inOrder, paired }, entry, terms, { isNative, respacing }) => {
  const isWholeName = worst <= FIT.form && extraWords === 0;
  if (isDenied) return BANDS.partial;
  // Splitting a word is a guess, which counts in full only if the parts spell a whole name.
  if (worst >= FIT.typo || (respacing === 'split' && !isWholeName)) return BANDS.typo;
  // Before the last word, a prefix is a finished abbreviation: "choc milk", "mash potato".
  if (worst === FIT.prefix) return extraWords === 0 && lastFit < FIT.prefix ? BANDS.wholeWord : BANDS.prefix;
  // Another language's ending may be chance: "parmes" is more likely on its way to parmesan than a plural of Parme.
  if (!isWholeName) return lastFit === FIT.form && !isNative ? BANDS.prefix : BANDS.wholeWord;
  if (!inOrder) return BANDS.reordered;
  const isLiteral = !respacing && worst === FIT.same && paired === terms.length && paired === entry.wordIds.length;
  if (isNative) return isLiteral ? BANDS.exact : BANDS.plural;
  return isLiteral ? BANDS.foreignExact : BANDS.foreignPlural;
};

/** {index, entry, band, score} for a name that matches every term, else null. `respacing`: 'split', 'joined', null. */
export const rankName = (index, entry, terms, { lang, respacing }) => {
  const pairing = align(index, entry, terms);
  if (!pairing) return null;
  const isNative = entry.lang === lang || index.own;
  // Four languages hold so many words that a far-fetched correction nearly always fits one of the other three.
  if (!isNative && pairing.worst > FIT.typo + MOST_TYPO_COST_OF_FOREIGN) return null;
  const band = bandOf(pairing, entry, terms, { isNative, respacing });
  const language = band === BANDS.typo ? MERIT.languageOfTypo : MERIT.language;
  const merit =
    foodMerit(index, entry.position) +
    (isNative ? language : 0) +
    (entry.place === 0 ? MERIT.shownName : 0) +
    (pairing.startsAlike ? MERIT.sameStart : 0) +
    (pairing.extraWords === 0 ? MERIT.wholeName : -EXTRA_WORD_COST * pairing.extraWords) +
    MERIT.perTypo * (pairing.typos + (respacing && band === BANDS.typo ? SPLIT_COST : 0)) +
    MERIT.perMissingLetter * pairing.missingLetters;
  return { index, entry, band, score: scoreIn(band, merit) };
};

/** The same for a food whose matching words are hidden or lie in several names. It shows the name that holds most. */
export const rankFood = (index, { position, entries }, terms, { lang, respacing }) => {
  const required = terms.filter((term) => !term.optional);
  const fits = required.map(() => FIT.none);
  let shown = null;
  let shownMerit = -Infinity;
  let isNamed = false;
  for (const entry of entries) {
    let held = 0;
    required.forEach((term, place) => {
      const { fit } = bestFit(term, entry.wordIds);
      if (fit < FIT.none) held++;
      if (fit < fits[place]) fits[place] = fit;
    });
    if (entry.lang === HIDDEN) continue;
    isNamed ||= held > 0;
    const merit =
      EXTRA_WORD_COST * (held > 0 ? 2 * held - (entry.size - held) / 2 : 0) +
      (entry.lang === lang ? MERIT.language : 0) +
      (entry.place === 0 ? MERIT.shownName : 0);
    if (merit > shownMerit) {
      shown = entry;
      shownMerit = merit;
    }
  }
  if (!shown || fits.some((fit) => fit > FIT.typo + MOST_TYPO_COST_OF_PART)) return null;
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
  return { index, entry: shown, score: scoreIn(band, merit) };
};

/** The same for a name that explains only some of the terms: "ice cream" for "keto ice cream". */
export const rankPart = (index, entry, terms, { lang }) => {
  const required = terms.filter((term) => !term.optional);
  const fits = required.map((term) => bestFit(term, entry.wordIds).fit);
  const explained = fits.filter((fit) => fit < FIT.none);
  if (explained.length === 0 || explained.length * MOST_WORDS_PER_EXPLAINED < required.length) return null;
  if (explained.some((fit) => fit > FIT.typo + MOST_TYPO_COST_OF_PART)) return null;
  // English and Dutch put the food last ("almond cake"); Spanish and French, and any phrase with a link, put it first.
  const isHeadFirst = entry.lang === 'es' || entry.lang === 'fr' || required.length < terms.length;
  const holdsHead = fits[isHeadFirst ? 0 : fits.length - 1] < FIT.none;
  const merit =
    foodMerit(index, entry.position) / 2 +
    MERIT.perExplainedWord * (explained.length - 2 + (holdsHead ? 0.6 : 0)) +
    (entry.lang === lang ? MERIT.language : 0) +
    MERIT.perTypo * explained.reduce((sum, fit) => sum + Math.max(0, fit - FIT.typo), 0);
  return { index, entry, score: scoreIn(BANDS.partial, merit) };
};
