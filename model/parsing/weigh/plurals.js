import { isPluralWord } from '../lattice/spanFeatures.js';

/** Whether the word that heads a food's span is in the plural. */
export const isPlural = (span, context) => {
  const { from, to } = span.core ?? span;
  return isPluralWord(context.tokens[context.order === 'first' ? from : to - 1].text, context);
};
