// The stages from text to items, which parseMeal and linkLabel share.
import { listedGrams } from '../foods/portions.js';
import { readAmounts } from './amounts.js';
import { isSentence, setAside } from './asides.js';
import { joinFillings } from './fillings.js';
import { markFixedNames } from './fixedNames.js';
import { readItems } from './items.js';
import { detectLanguage } from './language.js';
import { joinModifiers } from './modifiers.js';
import { applyNegations } from './negation.js';
import { readPieces } from './pieces.js';
import { readTerms } from './terms.js';
import { tokenize } from './tokens.js';

const SURE_TYPO_COST = 0.8;

/** "2 lime wedges" and "a whole pizza" state their unit among the food's words. */
const takeUnitsFromNames = (items, { foodOf }) =>
  items.map((item) => {
    const isListed = (unit) => listedGrams(foodOf(item), unit) !== null;
    const unitOf = (term) => {
      const isInName = item.match?.named.includes(term);
      if (term.is.whole) return !isInName && isListed('whole') ? 'whole' : null;
      return term.is.namedUnit && (isListed(term.is.namedUnit) || !isInName) ? term.is.namedUnit : null;
    };
    const unit = item.amount && !item.amount.unit ? item.terms.map(unitOf).find(Boolean) : null;
    return unit ? { ...item, amount: { ...item.amount, unit } } : item;
  });

export const readText = (typed, { foods, lang }) => {
  const text = typed.normalize('NFC');
  const { lexicon } = foods;
  const tokens = tokenize(text);
  const foodOf = ({ match }) => (match ? lexicon.foodAt(match.name.position) : null);
  const context = { text, foods, lexicon, foodOf, lang: detectLanguage(tokens, lexicon, lang) };
  const terms = readTerms(markFixedNames(tokens, context), context);
  context.isSentence = isSentence(terms);
  const pieces = readPieces(readAmounts(terms), context);
  const { items, loneAmount } = readItems(pieces);
  const stages = [applyNegations, joinModifiers, setAside, joinFillings, takeUnitsFromNames];
  return { context, terms, pieces, loneAmount, items: stages.reduce((found, stage) => stage(found, context), items) };
};

/** Whether a link rests on a guess: part of the name, a far typo, or words that the food does not account for. */
export const isUnsure = ({ match }) =>
  Boolean(match) &&
  (!match.isComplete ||
    match.leftOver.some((term) => term.kind === 'word' || term.is.alteration) ||
    match.named.some(({ typoCost }) => typoCost > SURE_TYPO_COST));
