// Cuts run-together words into tokens of their own. The lattice still offers the whole word, so a cut is only a guess.
import { looseSplits, splitCompound } from '../../foods/match/words/compounds.js';
import { foodCountWith } from '../../foods/match/words/terms.js';
import { words } from '../../foods/text.js';
import { isListed } from './phrasebook.js';

const HUMP = /([a-z\u00df-\u00ff])([A-Z\u00c0-\u00de])|([A-Z])([A-Z][a-z]{2})/g;
const SHORTEST_COMPOUND = 5;

export const isIndexed = (text, indexes) => indexes.some((index) => index.formIds(text).length > 0);

const partsOf = (text, indexes) => {
  if (text.length < SHORTEST_COMPOUND) return null;
  const foodCount = (part) => foodCountWith(indexes, part);
  const known = (part) => foodCount(part) || Number(isListed(part));
  // The last part of a Dutch compound says what it is.
  return (
    indexes.flatMap((index) => index.spacingsOf(text))[0] ??
    splitCompound(text, known) ??
    looseSplits(text, foodCount).at(-1)
  );
};

/** Each part but the first has `glue`, which says how it was found: 'hump' in "SpagBol", or else 'compound'. */
const cut = (token, parts, glue) => {
  let from = 0;
  return parts.map((text, place) => {
    const at = Math.max(from, token.text.indexOf(text, from));
    from = at + text.length;
    const start = Math.min(token.start + at, token.end - 1);
    const end = place === parts.length - 1 ? token.end : Math.min(token.start + from, token.end);
    return { type: 'word', text, start, end, glue: place > 0 ? glue : token.glue };
  });
};

export const withWordsCut = (tokens, text, indexes, isKnown) => {
  const isUnknown = (token) => token.type === 'word' && !isKnown(token.text);
  const cutting = (glue, partsIn) => (token) => {
    const parts = isUnknown(token) && partsIn(token);
    return parts?.length > 1 ? cut(token, parts, glue) : token;
  };
  const humpsIn = ({ start, end }) => {
    const typed = text.slice(start, end);
    return typed.search(HUMP) < 0 ? null : words(typed.replace(HUMP, '$1$3 $2$4'));
  };
  return tokens.flatMap(cutting('hump', humpsIn)).flatMap(cutting('compound', (token) => partsOf(token.text, indexes)));
};
