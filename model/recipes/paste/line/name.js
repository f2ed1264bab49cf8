// Which words of a line name its ingredient: those of its first alternative, without amounts or remarks.
import { isLinkingWord } from '../../../foods/match/words/grammar.js';
import { LANGUAGE_FILES } from '../../../parsing/languages/index.js';
import { isTelling, linkWords, typedWords } from './link.js';
import { isMark } from './tokens.js';

const MOST_CLAUSES_TRIED = 4;

/** `{ tokens, after }` for each stretch between signs, amounts and "or". Those in brackets go last. */
const clausesOf = (tokens, amounts) => {
  const levels = [[{ tokens: [] }], [{ tokens: [] }]];
  for (const token of tokens.slice(amounts[0]?.opens ? amounts[0].from : 0)) {
    const clauses = levels[Math.min(token.depth, 1)];
    const amount = amounts.find(({ from, to }) => from <= token.place && token.place < to);
    // A unit may be a part of the name: "feuilles de brick".
    if (amount?.opens && token.type === 'word') clauses.at(-1).tokens.push({ ...token, isOfAmount: true });
    else if (amount || isMark(token) || token.own.or || token.is.plus || (token.own.and && token.opens.remarks))
      clauses.push({ tokens: [], after: token });
    else clauses.at(-1).tokens.push(token);
  }
  return levels.flat().filter((clause) => clause.tokens.length > 0);
};

const namesSomething = (token) => !token.isOfAmount && isTelling(token);

/** Where the words about the food give way to a remark or to what comes with it. */
const endOfName = (tokens) => {
  const first = tokens.findIndex(namesSomething);
  const turn = tokens.find(
    ({ opens, text }, place) => place > first && (opens.remarks || opens.company || text === '&'),
  );
  return turn?.start ?? Infinity;
};

const labelOf = (tokens, link, text) => {
  const end = endOfName(tokens);
  const isInName = (token) => link && link.used[0].start <= token.start && token.end <= link.used.at(-1).end;
  const isPlain = (token) => token.start < end && !token.isOfAmount && !token.within.preparation && !token.own.size;
  const kept = tokens.filter((token) => isInName(token) || isPlain(token));
  const isWord = ({ text: word }) => !isLinkingWord(word);
  return typedWords(kept.slice(kept.findIndex(isWord), kept.findLastIndex(isWord) + 1), text);
};

/** "Chicken or vegetable stock" is chicken stock. */
const withSharedHead = (tokens, later, text, options) => {
  const other = later.find(({ after }) => after?.own.or || after?.sign === '/');
  if (!other || other.tokens[0].depth > 0 || LANGUAGE_FILES[options.lang].headFirst || endOfName(tokens) < Infinity)
    return null;
  const words = other.tokens.filter(({ start }) => start < endOfName(other.tokens));
  for (let from = 1; from < words.length; from++) {
    const joined = [...tokens, ...words.slice(from)];
    const link = linkWords(joined, Infinity, text, options);
    if (link && !link.isUnsure && [tokens.at(-1), words[from]].every((token) => link.used.includes(token)))
      return { link, tokens: joined };
  }
  return null;
};

/** `{ label, link, tokens }`: the name as typed, what `linkWords` made of it, and the words of its clause. */
export const nameOfLine = ({ text, tokens }, amounts, options) => {
  const clauses = clausesOf(tokens, amounts);
  const tried = [];
  let described = [];
  for (const [place, clause] of clauses.entries()) {
    const words = [...described, ...clause.tokens].sort((one, other) => one.start - other.start);
    // The words of "boneless, skinless" and "kippen- of" wait for their food.
    const waits = !clause.tokens.some(namesSomething);
    described = waits ? words : [];
    if (waits || text.startsWith('- ', words.at(-1).end)) continue;
    const shared = withSharedHead(words, clauses.slice(place + 1), text, options);
    const end = endOfName(words);
    tried.push(shared ?? { tokens: words, link: linkWords(words, end, text, options) });
    if (!tried.at(-1).link && end < Infinity)
      tried.push({ tokens: words, link: linkWords(words, Infinity, text, options) });
    if (tried.at(-1).link || tried.length === MOST_CLAUSES_TRIED) break;
  }
  if (tried.length === 0) {
    // Nothing but a unit or a quality is left in "4 cloves" and "3 jaunes".
    const words = described.map((token) => ({ ...token, isOfAmount: false }));
    tried.push({ tokens: words, link: linkWords(words, Infinity, text, options) });
  }
  const chosen = tried.find(({ link }) => link) ?? tried[0];
  const link = chosen.link && { ...chosen.link, isUnsure: chosen.link.isUnsure || chosen !== tried[0] };
  return { label: labelOf(tried[0].tokens, tried[0].link, text), link, tokens: chosen.tokens };
};
