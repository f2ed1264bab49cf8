// A few words to the one food that they name. The parser reads them, and the pantry knows a cook's senses.
import { isOfSort } from '../../../foods/facts.js';
import { BANDS } from '../../../foods/match/scores.js';
import { isLinkingWord } from '../../../foods/match/words/grammar.js';
import { LANGUAGES } from '../../../foods/names.js';
import { LANGUAGE_FILES } from '../../../parsing/languages/index.js';
import { readMeal } from '../../../parsing/learned.js';
import { pantryNamesIn } from './pantry.js';

/** The tokens as they were typed and where they stood, with spaces for all else. */
const textOfOnly = (tokens, text) =>
  tokens.reduce((kept, { start, end }, place) => {
    const joins = place > 0 && tokens[place - 1].end === start - 1 && "-'’".includes(text[start - 1]);
    return (joins ? kept + text[start - 1] : kept.padEnd(start)) + text.slice(start, end);
  }, '');

export const typedWords = (tokens, text) => textOfOnly(tokens, text).replace(/\s+/g, ' ').trim();

const parsedNames = (tokens, text, { foods, lang, links, insideRecipeId }) => {
  if (tokens.length === 0) return [];
  const { items, context, doubtOf } = readMeal(textOfOnly(tokens, text), { foods, lang, links, insideRecipeId });
  const among = (read) =>
    tokens.filter(
      ({ start, end, text: word }) => !isLinkingWord(word) && read.some((one) => one.start < end && start < one.end),
    );
  return items
    .flatMap((item) => [item, ...item.contents, ...item.repeats])
    .filter(({ span }) => span.food)
    .map((item) => {
      const { food, core, isPersonal } = item.span;
      // Words around the name count only where they made it another food, as those of a diet do.
      const { from, to } = core?.food.id === food.id ? core : item.span;
      return {
        food,
        used: among(context.tokens.slice(from, to)),
        isPersonal,
        isUnsure: doubtOf(item).isUnsure,
        isLocal: Boolean(core?.match.entry.regions),
        isExact: core?.food.id === food.id && core.match.band.floor >= BANDS.foreignPlural.floor,
      };
    })
    .filter(({ used }) => used.length > 0);
};

const startOf = ({ used }) => used[0].start;
const endOf = ({ used }) => used.at(-1).end;
const covers = (one, other) => other.used.every((token) => one.used.includes(token));

/** Whether a word can be the point of a name, as "fresh", "large" and "slices" cannot. */
export const isTelling = (token) => {
  const { within, own, text, type } = token;
  const isState = within.dried || within.ground || within.tinned || within.drained || within.onBone || within.zest;
  const isGrammar = own.size || own.whole || own.cooked || own.uncooked || own.the || own.one || isLinkingWord(text);
  return type === 'word' && !(within.preparation || within.qualities || isState || isGrammar);
};

const tellingAmong = (words) => words.filter((token) => isTelling(token) && !token.own.unit);
const headWordOf = (words, lang) => tellingAmong(words).at(LANGUAGE_FILES[lang].headFirst ? 0 : -1);

/** The parser may take the telling word for a description of another, as in "tart apples". It then gets it alone. */
const namesOfHead = (words, found, parse, lang) => {
  const { headFirst } = LANGUAGE_FILES[lang];
  const telling = tellingAmong(words);
  const hasHead = ({ used }) => used.includes(headWordOf(words, lang));
  if (words.length < 2 || found.some(hasHead)) return [];
  return [2, 1]
    .flatMap((count) => parse(headFirst ? telling.slice(0, count) : telling.slice(-count)))
    .filter((name) => name.isExact && !name.isLocal && hasHead(name))
    .filter(({ food }) => !found.some((name) => name.isExact && name.food.group === food.group));
};

/** Of names that stand side by side, the one that the others describe: "chicken stock", "bouillon de poulet". */
const headOf = (names, lang) => {
  const telling = names.filter(({ used }) => used.some((token) => isTelling(token) && !token.own.unit));
  const isBetter = LANGUAGE_FILES[lang].headFirst
    ? (name, best) => startOf(name) < startOf(best)
    : (name, best) => endOf(name) > endOf(best) || (endOf(name) === endOf(best) && !name.portions && !best.portions);
  const rivals = telling.length > 0 ? telling : names;
  const head = rivals.reduce((best, name) => (isBetter(name, best) ? name : best));
  const isOpen = rivals.some(
    ({ used, food }) => food.sort !== head.food.sort && !used.some((token) => head.used.includes(token)),
  );
  return { ...head, isUnsure: Boolean(head.isUnsure) || isOpen };
};

/** A recipe seldom asks for a whole dish, so one that is only loosely named is the last resort. */
const isLooseDish = ({ food, isExact, isLocal }, { catalogue }) =>
  food.ingredients
    ? !isExact || isLocal
    : !isExact && ['portioned', 'made'].every((trait) => isOfSort(food, trait, catalogue));

/** The parser's names for these words. It may keep silent where the pantry has an answer. */
const likelyNames = (words, end, parse, fromPantry, { foods, lang }) => {
  const beforeEnd = words.filter(({ start }) => start < end);
  // "Tuna in oil" is one name, but "tomatoes with juice" is no tomato juice.
  const crossesEnd = (name) => name.isExact && endOf(name) > end && !name.used.at(-1).within.juice;
  const read = [...parse(beforeEnd), ...(beforeEnd.length < words.length ? parse(words).filter(crossesEnd) : [])];
  const likely = read.filter((name) => !isLooseDish(name, foods));
  const withHead = [...likely, ...namesOfHead(beforeEnd, [...likely, ...fromPantry], parse, lang)];
  return withHead.length + fromPantry.length > 0 ? withHead : read;
};

/** A name gives way to a longer one around it, and the parser's to the pantry's for the same words. */
const longestOf = (fromPantry, parsed) => {
  const yields = (name) =>
    fromPantry.some((other) => covers(other, name) || (name.isUnsure && !name.isExact && covers(name, other)));
  const all = [...fromPantry, ...parsed.filter((name) => !yields(name))];
  return all.filter((name) => !all.some((other) => other.used.length > name.used.length && covers(other, name)));
};

/** `{ food, used, isUnsure, isPersonal, portions }` or null. `used` are the tokens that name it; it starts before `end`. */
export const linkWords = (tokens, end, text, options) => {
  const { foods, lang } = options;
  const plain = tokens.filter((token) => !token.within.preparation && !token.within.zest && !token.isOfAmount);
  const isWanted = (name) => startOf(name) < end && name.used.some((token) => !token.isOfAmount);
  const parsedIn = (some) => parsedNames(some, text, options).filter(isWanted);
  const pantryIn = (one) => [tokens, plain].flatMap((some) => pantryNamesIn(some, one, foods)).filter(isWanted);

  const ownPantry = pantryIn(lang);
  const whole = longestOf(ownPantry, []).find((name) => covers(name, { used: plain }));
  if (whole) return whole;

  const parsed = likelyNames(plain, end, parsedIn, ownPantry, options);
  const isSure = parsed.some(({ isUnsure }) => !isUnsure);
  const fromPantry = ownPantry.length > 0 || isSure ? ownPantry : LANGUAGES.flatMap(pantryIn);
  const personal = parsed.find(({ isPersonal }) => isPersonal);
  if (personal && fromPantry.every((name) => covers(personal, name))) return personal;

  const longest = longestOf(fromPantry, parsed);
  if (longest.length === 0) return null;
  const head = headOf(longest, lang);
  const headWord = headWordOf(
    plain.filter(({ start }) => start < end),
    lang,
  );
  const missesHead = fromPantry.some(({ used }) => used === head.used) && headWord && !head.used.includes(headWord);
  return missesHead ? { ...head, isUnsure: true } : head;
};
