// Which words of a line name its ingredient: those of its first alternative, without amounts or remarks.
import { isLinkingWord } from '../../../foods/match/words/grammar.js';
import { LANGUAGE_FILES } from '../../../parsing/languages/index.js';
import { isTelling, linkWords, typedWords } from './link.js';
import { isMark } from './tokens.js';

const LONGEST_KIND = 2;
const MOST_CLAUSES_TRIED = 4;

/** `{ tokens, after }` for each stretch between signs, amounts and "or". Those in brackets go last. */
const clausesOf = (tokens, amounts) => {
  const levels = [[{ tokens: [] }], [{ tokens: [] }]];
  for (const token of tokens.slice(amounts[0]?.opens ? amounts[0].from : 0)) {
    const clauses = levels[Math.min(token.depth, 1)];
    const amount = amounts.find(({ from, to }) => from <= token.place && token.place < to);
    const leadsToAmount = (token.own.range || token.own.times) && amounts.some(({ from }) => from === token.place + 1);
    // A unit may be a part of the name: "feuilles de brick".
    if (amount?.opens && token.type === 'word') clauses.at(-1).tokens.push({ ...token, isOfAmount: true });
    else if (
      amount ||
      leadsToAmount ||
      isMark(token) ||
      token.own.or ||
      token.is.plus ||
      (token.own.and && token.opens.remarks)
    )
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

/** Later words that may complete a name: those of "chicken or vegetable stock" and of "sugar, brown". */
const completions = (later, lang) => {
  const other = later.find(({ after }) => after?.own.or || after?.sign === '/');
  if (other?.tokens[0].depth === 0) {
    const words = LANGUAGE_FILES[lang].headFirst
      ? []
      : other.tokens.filter(({ start }) => start < endOfName(other.tokens));
    return words.slice(1).map((_, place) => words.slice(place + 1));
  }
  const isKind = ({ within, own, depth }) => depth === 0 && !within.preparation && !within.remarks && !own.cooked;
  return later[0]?.tokens.length <= LONGEST_KIND && later[0].tokens.every(isKind) ? [later[0].tokens] : [];
};

const completedName = (tokens, later, text, options) => {
  for (const more of endOfName(tokens) < Infinity ? [] : completions(later, options.lang)) {
    const joined = [...tokens, ...more];
    const link = linkWords(joined, Infinity, text, options);
    const isOneName = link && [tokens.at(-1), more[0]].every((token) => link.used.includes(token));
    if (isOneName && !link.isUnsure && !link.food.ingredients) return { link, tokens: joined };
  }
  return null;
};

/** `{ label, link, tokens }`: the name as typed, what `linkWords` made of it, and the words of its clause. */
export const nameOfLine = ({ text, tokens }, amounts, options) => {
  const clauses = clausesOf(tokens, amounts);
  const tried = [];
  let described = [];
  for (const [place, clause] of clauses.entries()) {
    // "White or brown rice" is white rice.
    const replacesQuality =
      clause.after?.own.or &&
      described.some(({ within }) => within.qualities) &&
      clause.tokens.slice(1).some((token) => namesSomething(token) && token.start < endOfName(clause.tokens));
    const words = [...described, ...clause.tokens.slice(replacesQuality ? 1 : 0)].sort(
      (one, other) => one.start - other.start,
    );
    // The words of "boneless, skinless" and "kippen- of" wait for their food.
    const waits = !clause.tokens.some(namesSomething);
    described = waits ? words : [];
    if (waits || text.startsWith('- ', words.at(-1).end)) continue;
    const completed = completedName(words, clauses.slice(place + 1), text, options);
    const end = endOfName(words);
    tried.push(completed ?? { tokens: words, link: linkWords(words, end, text, options) });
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
