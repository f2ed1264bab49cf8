// "7 up" and "cheese burger" become the one word that the catalogue has.
import { headKind, rolesOfWord } from './phrasebook.js';
import { wordFacts } from './wordFacts.js';

const SHORTEST_HALF = 3;

const factsOf = (word, lexicon) => (lexicon.forms(word).length > 0 ? wordFacts(lexicon, word) : null);

const makeOneWord = ([earlier, first, second, later], { lexicon, lang }) => {
  if (!first || first.type === 'mark' || second.type === 'mark') return false;
  const is = rolesOfWord(first.text, lang);
  // "A 1" is no A1 sauce, and "1 cup cake flour" holds no cupcake.
  if (is.one || (is.unit && earlier?.type === 'number')) return false;
  if (first.type !== second.type) return Boolean(factsOf(first.text + second.text, lexicon)?.isName);
  const halves = [first.text, second.text];
  if (first.type === 'number' || halves.some((half) => half.length < SHORTEST_HALF || lexicon.isLinkingWord(half)))
    return false;
  const whole = factsOf(halves.join(''), lexicon);
  if (!whole?.languages.includes(lang)) return false;
  // The Dutch list "kip rijst" is not the "kiprijst" of one dish's longer name.
  const isList = !whole.isFood && halves.every((half) => factsOf(half, lexicon)?.isFood);
  if (isList && !headKind(second.text, lang) && earlier?.type !== 'word') return false;
  const around = [earlier, first, second, later].filter(Boolean).map(({ text }) => text);
  const hasHalves = ({ words }) =>
    words.some((word, place) => word === first.text && lexicon.forms(second.text).includes(words[place + 1]));
  return !lexicon.namesWithin(around).some(hasHalves);
};

export const joinSplitWords = (tokens, context) => {
  const joined = [];
  for (const [index, token] of tokens.entries()) {
    if (makeOneWord([joined[joined.length - 2], joined[joined.length - 1], token, tokens[index + 1]], context)) {
      const first = joined.pop();
      joined.push({ type: 'word', text: first.text + token.text, start: first.start, end: token.end });
    } else {
      joined.push(token);
    }
  }
  return joined;
};
