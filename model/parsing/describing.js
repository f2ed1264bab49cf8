// Some words describe the food after them only because of their neighbours: the "lemon" of "lemon flavoured water",
// the "dairy" of "non-dairy", the "breakfast" of "a breakfast tart". This makes them soft words.
import { foodTerm, isFoodTerm, isWord } from './terms.js';

const NO_FACTS = { forms: [], languages: [], foodLanguages: [], rarity: 0 };

const isHyphenated = (text, term) => text[term.start - 1] === '-' && /\S/.test(text[term.start - 2] ?? ' ');

const describedTerm = (terms, index, context) => {
  const [before, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if (isWord(term) && before?.is.denies) return { ...term, kind: 'soft', facts: NO_FACTS };
  if (isWord(term) && next?.is.suffix && isFoodTerm(terms[index + 2])) return { ...term, kind: 'soft', wasWord: true };
  if (term.kind !== 'chatter' || term.text.includes(' ')) return term;
  const isKindOfFood = term.is.slot && isWord(next) && before && before.kind !== 'chatter' && before.kind !== 'mark';
  const isInWord = isHyphenated(context.text, term) && isFoodTerm(before);
  return isKindOfFood || isInWord ? foodTerm('soft', term, context, term.is) : term;
};

export const markDescribing = (terms, context) => terms.map((_, index) => describedTerm(terms, index, context));
