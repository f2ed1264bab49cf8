// Tokens to terms: {kind, text, start, end, is}. `is` holds the roles from the language files, and `kind` is one of
//   word     may name a food            soft     describes one, and need not match ("fresh")
//   link     "of", "the"                joiner   "and", "with", "made of", "on"
//   without  a negation                 grammar  a number, unit or size
//   chatter  says nothing about food    mark     punctuation
// Words and soft words also have `word` (the spelling to look up) and its `facts`.
import { hasNonFoodEnding, hasOwnRole, phrasesAt, rolesOfWord } from './phrasebook.js';
import { bestCorrection, respell } from './spelling.js';
import { wordFacts } from './wordFacts.js';

const NO_ROLES = {};
const NON_ASCII = /[\u00c0-\uffff]/;
const JOINERS = ['and', 'with', 'madeOf', 'on'];
const AMOUNT_ROLES = ['number', 'multiplier', 'fraction', 'one', 'unit', 'size', 'times'];

export const isWord = (term) => term?.kind === 'word';
export const isFoodTerm = (term) => term?.facts !== undefined;

export const joinerOf = (is) => JOINERS.find((role) => is[role]) ?? null;

export const isDescribing = (is) =>
  Boolean(is.descriptor || is.alteration || is.praise || is.whole || is.suffix || is.denies);

const kindOf = (is) => {
  if (is.without) return 'without';
  if (joinerOf(is)) return 'joiner';
  if (isDescribing(is)) return 'soft';
  if (AMOUNT_ROLES.some((role) => is[role] !== undefined)) return 'grammar';
  if (is.of || is.the) return 'link';
  return is.point || is.percent || is.part ? 'word' : 'chatter';
};

export const foodTerm = (kind, { text, start, end }, { lexicon }, is = NO_ROLES, word = text) => ({
  kind,
  text,
  start,
  end,
  is,
  word,
  facts: wordFacts(lexicon, word),
});

/** The longest listed phrase at a token. A food beats another language's grammar: "quince" is no fifteen in English. */
const readPhrase = (tokens, index, { text, lexicon, lang }) => {
  const token = tokens[index];
  for (const { end, roles } of phrasesAt(tokens, index)) {
    const own = roles[lang];
    // The English "on a" of "on a bun" is not the French one.
    if (end > index + 1 && !own && hasOwnRole(token.text, lang)) continue;
    if (end > index + 1) return { end, is: own ?? Object.values(roles)[0] };
    const facts = wordFacts(lexicon, token.text);
    // "Thé" with its accent, or a "the" that nothing follows, is tea in any language.
    const isLoneArticle =
      own?.the && (NON_ASCII.test(text.slice(token.start, token.end)) || (tokens[end]?.type ?? 'mark') === 'mark');
    if (facts.isOwnFood || (facts.isFood && (!own || isLoneArticle))) return null;
    return { end, is: own ?? Object.values(roles)[0] };
  }
  return null;
};

const correctedTerm = (token, { text, cost }, context) => {
  const kind = isDescribing(rolesOfWord(text, context.lang)) ? 'soft' : 'word';
  return { ...foodTerm(kind, token, context, NO_ROLES, text), typoCost: cost };
};

const partTerms = (token, parts, context) => {
  let from = 0;
  return parts.map((part, place) => {
    const at = token.text.indexOf(part, from);
    from = at + part.length;
    const start = Math.min(token.start + at, token.end - 1);
    const end = place === parts.length - 1 ? token.end : Math.min(token.start + from, token.end);
    const is = rolesOfWord(part, context.lang);
    const isJoiner = joinerOf(is) && place > 0 && place < parts.length - 1;
    if (isJoiner) return { kind: 'joiner', text: part, start, end, is };
    const term = foodTerm(isDescribing(is) ? 'soft' : 'word', { text: part, start, end }, context);
    const correction = !term.facts.isName && isWord(term) && bestCorrection(part, context);
    // Two parts make a compound, and more make a list.
    return {
      ...(correction ? correctedTerm(term, correction, context) : term),
      isGlued: place === 1 && parts.length === 2,
    };
  });
};

const wordTerms = (token, context) => {
  const term = foodTerm('word', token, context);
  // "Whipped" and "enriched" describe a food without being listed, as long as some food is described so.
  const isDescription = !term.facts.isFood && term.facts.forms.length > 0 && hasNonFoodEnding(token.text, context.lang);
  if (isDescription && !token.text.endsWith('ing')) return [{ ...term, kind: 'soft' }];
  const respelt = term.facts.isName ? null : respell(token.text, context);
  if (!respelt) return [term];
  if (respelt.parts) return partTerms(token, respelt.parts, context);
  return [correctedTerm(token, respelt.correction, context)];
};

/** Grammar inside a fixed name keeps only the roles that help to match the name. */
const nameTerm = (token, context) => {
  const is = rolesOfWord(token.text, context.lang);
  if (token.text === ',') return { ...token, kind: 'link', is: NO_ROLES };
  const isLinking = token.text === '&' || context.lexicon.isLinkingWord(token.text);
  if (isLinking) return joinerOf(is) ? { ...token, kind: 'joiner', is } : { ...token, kind: 'link', is: { of: true } };
  return foodTerm('word', token, context, is.unit ? { namedUnit: is.unit.unit } : NO_ROLES);
};

const numberTerm = ({ text, start, end, value, asThousands, isFraction }) => ({
  ...{ kind: 'grammar', text, start, end, is: { number: value } },
  ...{ isDigits: true, asThousands, isFraction },
});

/** One step of reading: the terms that start at a token, and the index of the next token. */
const readAt = (tokens, index, context) => {
  const token = tokens[index];
  const one = (term) => ({ terms: [term], end: index + 1 });
  if (token.isName) return one(nameTerm(token, context));
  if (token.type === 'mark') return one({ ...token, kind: 'mark', is: NO_ROLES });
  if (token.isPercent) return one(foodTerm('soft', token, context));
  if (token.type === 'number') {
    const next = readPhrase(tokens, index + 1, context);
    if (!next?.is.percent) return one(numberTerm(token));
    return { terms: [foodTerm('soft', { ...token, end: tokens[next.end - 1].end }, context)], end: next.end };
  }
  const phrase = readPhrase(tokens, index, context);
  if (!phrase) return { terms: wordTerms(token, context), end: index + 1 };

  const { is, end } = phrase;
  const kind = kindOf(is);
  const phraseTokens = tokens.slice(index, end).filter(({ type }) => type === 'word');
  if (kind === 'soft' || kind === 'word')
    return { terms: phraseTokens.map((part) => foodTerm(kind, part, context, is)), end };
  const text = phraseTokens.map((part) => part.text).join(' ');
  return { terms: [{ kind, text, start: token.start, end: tokens[end - 1].end, is }], end };
};

export const readTerms = (tokens, context) => {
  const terms = [];
  for (let index = 0; index < tokens.length;) {
    const step = readAt(tokens, index, context);
    terms.push(...step.terms);
    index = step.end;
  }
  return terms;
};
