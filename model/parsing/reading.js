// The stages from text to items, which parseMeal and linkLabel share.

import { readAmounts } from './amounts.js';
import { isSentence, setAside } from './asides.js';
import { markDescribing } from './describing.js';
import { joinFillings } from './fillings.js';
import { markFixedNames } from './fixedNames.js';
import { readItems } from './items.js';
import { detectLanguage } from './language.js';
import { joinModifiers } from './modifiers.js';
import { readNamedAmounts } from './namedAmounts.js';
import { SURE_TYPO_COST } from './nameScore.js';
import { applyNegations } from './negation.js';
import { readPieces } from './pieces.js';
import { shareWeights } from './sharedWeights.js';
import { joinSplitWords } from './splitWords.js';
import { readTerms } from './terms.js';
import { tokenize } from './tokens.js';
import { joinVarieties } from './varieties.js';

export const readText = (typed, { foods, lang }) => {
  const text = typed.normalize('NFC');
  const { lexicon } = foods;
  const tokens = tokenize(text);
  const foodOf = ({ match }) => (match ? lexicon.foodAt(match.name.position) : null);
  const context = { text, foods, lexicon, foodOf, lang: detectLanguage(tokens, lexicon, lang) };
  const terms = [joinSplitWords, markFixedNames, readTerms, markDescribing].reduce(
    (read, stage) => stage(read, context),
    tokens,
  );
  context.isSentence = isSentence(terms);
  const pieces = readPieces(readAmounts(terms), context);
  const { items, loneAmount } = readItems(pieces);
  const stages = [applyNegations, joinVarieties, joinModifiers, setAside, joinFillings, readNamedAmounts, shareWeights];
  return { context, terms, pieces, loneAmount, items: stages.reduce((found, stage) => stage(found, context), items) };
};

/** Whether a link rests on a guess: part of the name, a far typo, or words that the food does not account for. */
export const isUnsure = ({ match }) =>
  Boolean(match) &&
  (!match.isComplete ||
    match.leftOver.some((term) => term.kind === 'word' || term.is.alteration || term.wasWord) ||
    match.named.some(({ typoCost }) => typoCost > SURE_TYPO_COST));
