// Scores one name that matches every word of the query.
import { deniesNext, deniesPrevious, isLinkingWord } from './words/grammar.js';
import { BRAND, EXTRA_WORD_COST } from './index/layout.js';
import { BANDS, foodMerit, MERIT, nameMerit, scoreIn, SPLIT_COST } from './scores.js';
import { bestFit, FIT } from './words/terms.js';

const LONGEST_CHANCE_START = 3;
const MOST_TYPO_COST_OF_FOREIGN = 1;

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
  const pairing = {
    worst: FIT.same,
    typos: 0,
    missingLetters: 0,
    distantForms: 0,
    paired: 0,
    inOrder: true,
    startsAlike: false,
  };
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
    // "Quesitos" is closer to quesito than to queso.
    if (fit === FIT.form && !word.startsWith(term.text) && !term.text.startsWith(word)) pairing.distantForms++;
    if (at < previous) pairing.inOrder = false;
    if (at === 0 && place === 0) pairing.startsAlike = true;
    pairing.lastFit = fit;
    previous = at;
  }
  pairing.extraWords = pairing.paired === wordIds.length ? 0 : entry.size - content;
  pairing.isDenied = pairing.extraWords > 0 && deniesPairedWord(index, wordIds, taken);
  return pairing;
};

const bandOf = (
  { worst, lastFit, isDenied, extraWords, inOrder, paired },
  entry,
  terms,
  { isNative, isElsewhere, respacing },
) => {
  const isWholeName = worst <= FIT.form && extraWords === 0;
  if (isDenied) return BANDS.partial;
  // Splitting a word is a guess, which counts in full only if the parts spell a whole name.
  if (worst >= FIT.typo || (respacing === 'split' && !isWholeName)) return BANDS.typo;
  // Before the last word, a prefix is a finished abbreviation: "choc milk", "mash potato".
  if (worst === FIT.prefix) return extraWords === 0 && lastFit < FIT.prefix ? BANDS.wholeWord : BANDS.prefix;
  // One or two letters are the start of a word, even where some long name has them as a word.
  if (!isWholeName && terms.length === 1 && terms[0].text.length <= 2) return BANDS.prefix;
  // One word of a product's name may be the start of a generic one: "bana".
  if (!isWholeName && terms.length === 1 && entry.regions) return BANDS.prefix;
  // Another language's ending may be chance: "parmes" is more likely on its way to parmesan than a plural of Parme.
  if (!isWholeName) return lastFit === FIT.form && !isNative ? BANDS.prefix : BANDS.wholeWord;
  if (!inOrder) return BANDS.reordered;
  // What a word means in another country never outranks what it means everywhere.
  const isLiteral =
    !respacing && !isElsewhere && worst === FIT.same && paired === terms.length && paired === entry.wordIds.length;
  if (isNative) return isLiteral ? BANDS.exact : BANDS.plural;
  return isLiteral ? BANDS.foreignExact : BANDS.foreignPlural;
};

/** {index, entry, band, score, typos, extraWords} for a name that matches every term, else null. `respacing`: 'split', 'respaced', null. */
export const rankName = (index, entry, terms, { lang, respacing }) => {
  const pairing = align(index, entry, terms);
  if (!pairing) return null;
  const isElsewhere = entry.regions > 0 && (entry.regions & index.region) === 0;
  const isNative = entry.lang === lang || index.own || (entry.lang === BRAND && !isElsewhere);
  // Four languages hold so many words that a far-fetched correction nearly always fits one of the other three.
  if ((!isNative || isElsewhere) && pairing.worst > FIT.typo + MOST_TYPO_COST_OF_FOREIGN) return null;
  const bandAsTyped = bandOf(pairing, entry, terms, { isNative, isElsewhere, respacing });
  // A part of another region's name, or the mere start of any product's, is no better a guess than a slip of a generic one.
  const isChance = isElsewhere || (entry.regions && terms[0].text.length <= LONGEST_CHANCE_START);
  const band = isChance && bandAsTyped === BANDS.prefix && terms.length === 1 ? BANDS.typo : bandAsTyped;
  const language = band === BANDS.typo ? MERIT.languageOfTypo : MERIT.language;
  const merit =
    foodMerit(index, entry.position) +
    (isNative ? language : 0) +
    nameMerit(index, entry, band.floor >= BANDS.reordered.floor) +
    (pairing.startsAlike ? MERIT.sameStart : 0) +
    (pairing.extraWords === 0 ? MERIT.wholeName : -EXTRA_WORD_COST * pairing.extraWords) +
    MERIT.perTypo * (pairing.typos + (respacing && band === BANDS.typo ? SPLIT_COST : 0)) +
    (pairing.inOrder ? 0 : MERIT.otherOrder) +
    (pairing.paired === entry.wordIds.length && pairing.missingLetters === 0 ? MERIT.sameWords : 0) +
    MERIT.distantForm * pairing.distantForms +
    MERIT.perMissingLetter * pairing.missingLetters;
  return { index, entry, band, score: scoreIn(band, merit), typos: pairing.typos, extraWords: pairing.extraWords };
};
