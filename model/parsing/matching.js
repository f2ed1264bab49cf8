// Which food a stretch of terms names: finds the names worth scoring, and picks the best.
import { mustBeNamed, placeIn, scoreName } from './nameScore.js';
import { isFoodTerm, isWord } from './terms.js';

const FOODS_TRIED = 24;

/** Words this rare, together, point at a few foods only. */
const TELLING_RARITY = 6.5;

/** The most popular foods that use all of these words, in a name or in their table's description. */
const foodsWithAll = (terms, lexicon) => {
  const [fewest, ...others] = terms.map(({ word }) => lexicon.foodsWith(word)).sort((a, b) => a.size - b.size);
  const found = [];
  for (const position of fewest ?? []) {
    if (others.every((positions) => positions.has(position)) && found.push(position) === FOODS_TRIED) break;
  }
  return found;
};

/** A table's description starts with what the food is, so the part of that start which was typed serves as a name. */
const typedStart = (description, terms, lexicon) => {
  const isTyped = (word) => terms.some((term) => term.facts?.forms.includes(word));
  const end = description.words.findIndex((word) => !isTyped(word) && !lexicon.isLinkingWord(word));
  const words = description.words.slice(0, end < 0 ? undefined : end).filter(isTyped);
  return words.length > 1 ? [{ position: description.position, lang: 'en', words, isDescription: true }] : [];
};

export const namesOfFoods = (positions, terms, lexicon) =>
  positions.flatMap((position) => {
    const entries = lexicon.entriesOf(position);
    const description = entries.find(({ lang }) => lang === 'hidden');
    const names = entries.filter(({ lang }) => lang !== 'hidden');
    return description ? [...names, ...typedStart(description, terms, lexicon)] : names;
  });

/** The names that are made of these terms' words alone. */
export const namesWithin = (terms, { lexicon }) =>
  lexicon.namesWithin(terms.filter((term) => term.facts?.isName).map(({ word }) => word));

const holdsAll = (nameWords, terms) => {
  for (let index = 0; index < terms.length; index += 1) {
    if (placeIn(nameWords, terms[index]) < 0) return false;
  }
  return true;
};

export const bestOfNames = (names, terms, context, head = null) => {
  // Most names fail on a typed food that they lack, and this is the cheap way to see it.
  const required = head ? [] : terms.filter(mustBeNamed);
  let best = null;
  for (const name of names) {
    if (!holdsAll(name.words, required)) continue;
    const match = scoreName(name, terms, context, head);
    if (match && (!best || match.score > best.score)) best = match;
  }
  return best;
};

/** Rare words that one table description has together stand for its food. One alone, like "grandma's", does not. */
const matchByDescription = (terms, known, { lexicon }) => {
  const rarity = known.reduce((sum, { facts }) => sum + facts.rarity, 0);
  const isTelling = known.length > 1 && rarity >= TELLING_RARITY && known.some(({ facts }) => !facts.isName);
  const [position] = isTelling ? foodsWithAll(known, lexicon) : [];
  if (position === undefined) return null;
  const leftOver = terms.filter((term) => isFoodTerm(term) && !known.includes(term));
  const [name] = lexicon.entriesOf(position);
  return { name, score: 0.3 * known.length - 0.4, named: [], leftOver, isComplete: false };
};

/** The best food for all of these terms, or null. `within` holds the names made of their words. */
export const matchTerms = (terms, within, context) => {
  const best = bestOfNames(within, terms, context);
  const isSettled = best?.leftOver.every(({ facts }) => facts.forms.length === 0);
  if (isSettled || terms.some(({ kind }) => kind === 'joiner')) return best;

  const known = terms.filter((term) => isFoodTerm(term) && term.facts.forms.length > 0);
  const hard = known.filter(isWord);
  if (hard.length === 0) return best;
  const groups = known.filter((term) => !isWord(term)).map((soft) => [...hard, soft]);
  if (!best || hard.length > 1) groups.push(hard);
  const positions = new Set(groups.flatMap((group) => foodsWithAll(group, context.lexicon)));
  const longer = bestOfNames(namesOfFoods([...positions], terms, context.lexicon), terms, context);
  if (longer && (!best || longer.score > best.score)) return longer;
  return best ?? matchByDescription(terms, hard, context);
};
