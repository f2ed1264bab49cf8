// Cuts run-together words into tokens of their own. The lattice still offers the whole word, so a cut is only a guess.
import { isPlainSlip } from '../../foods/match/mentions.js';
import { looseSplits, splitCompound } from '../../foods/match/words/compounds.js';
import { isLinkingWord } from '../../foods/match/words/grammar.js';
import { foodCountWith } from '../../foods/match/words/terms.js';
import { words } from '../../foods/text.js';
import { LANGUAGE_FILES } from '../languages/index.js';
import { isListed } from './phrasebook.js';

const HUMP = /([a-z\u00df-\u00ff])([A-Z\u00c0-\u00de])|([A-Z])([A-Z][a-z]{2})/g;
const SHORTEST_COMPOUND = 5;
const SHORTEST_TELLING_PART = 4;

export const isIndexed = (text, indexes) => indexes.some((index) => index.formIds(text).length > 0);

const isLong = (part) => part.length >= SHORTEST_TELLING_PART || isLinkingWord(part);

const partsOf = (text, indexes, lang) => {
  const [spaced] = indexes.flatMap((index) => index.spacingsOf(text));
  if (spaced || text.length < SHORTEST_COMPOUND) return spaced;
  const foodCount = (part) => foodCountWith(indexes, part);
  const parts = splitCompound(text, (part) => foodCount(part) || Number(isListed(part) || isIndexed(part, indexes)));
  if (parts && isLinkingWord(parts.at(-1))) return null;
  if (parts?.every(isLong)) return parts;
  // Short or unknown parts turn up by chance in any long word. Only Dutch and English make such words freely.
  if (LANGUAGE_FILES[lang]?.headFirst || isPlainSlip(indexes[0], text)) return null;
  // The last part of a compound says what it is.
  return parts?.filter((part) => !isLong(part)).length <= 1 || (lang === 'nl' && parts?.length === 2)
    ? parts
    : looseSplits(text, foodCount).findLast((halves) => halves.every((half) => half.length > 2));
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

export const withWordsCut = (tokens, text, { indexes, lang, isKnown }) => {
  const isUnknown = (token) => token.type === 'word' && !isKnown(token.text);
  const cutting = (glue, partsIn) => (token) => {
    const parts = isUnknown(token) && partsIn(token);
    return parts?.length > 1 ? cut(token, parts, glue) : token;
  };
  const humpsIn = ({ start, end }) => {
    const typed = text.slice(start, end);
    return typed.search(HUMP) < 0 ? null : words(typed.replace(HUMP, '$1$3 $2$4'));
  };
  // Initials take their plural on the last letter: "g&ts".
  const asInitial = (token, place) =>
    tokens[place - 1]?.text === '&' && /^.s$/.test(token.text) && isUnknown(token)
      ? { ...token, text: token.text[0] }
      : token;
  return tokens
    .map(asInitial)
    .flatMap(cutting('hump', humpsIn))
    .flatMap(cutting('compound', (token) => partsOf(token.text, indexes, lang)));
};
