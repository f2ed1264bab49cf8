// What the catalogue knows about one typed word. Facts are kept for as long as the `foods` object lives.
import { LANGUAGES, namesIn } from '../foods/names.js';
import { words } from '../foods/text.js';
import { phrasesAt } from './phrasebook.js';
import { tokenize } from './tokens.js';

const MOST_REMEMBERED = 5000;
const factsByLexicon = new WeakMap();

const lookUp = (lexicon, word) => {
  const forms = [...new Set(lexicon.forms(word).flatMap(lexicon.forms))];
  const isName = forms.length > 0 && lexicon.isNameWord(word);
  const ownNames = isName ? lexicon.namesWithin([word]).filter((name) => name.words.length === 1) : [];
  return {
    /** The indexed words that it can stand for. Empty for a word that no food uses. */
    forms,
    /** Part of some food's name, not only of a table's description. */
    isName,
    /** A whole name by itself, like "egg" and unlike "greek". */
    isFood: ownNames.length > 0,
    /** Spelt exactly as that name, not as its plural or singular. */
    isExactFood: ownNames.some((name) => name.words[0] === word),
    /** The food group of that name. */
    group: ownNames.length > 0 ? lexicon.foodAt(ownNames[0].position).group : null,
    foodLanguages: ownNames.map(({ lang }) => lang),
    isOwnFood: ownNames.some((name) => lexicon.isOwn(name.position)),
    languages: isName ? LANGUAGES.filter((lang) => lexicon.isNameWord(word, lang)) : [],
    rarity: lexicon.rarity(word),
  };
};

export const wordFacts = (lexicon, word) => {
  if (!factsByLexicon.has(lexicon)) factsByLexicon.set(lexicon, new Map());
  const known = factsByLexicon.get(lexicon);
  if (!known.has(word)) {
    if (known.size >= MOST_REMEMBERED) known.clear();
    known.set(word, lookUp(lexicon, word));
  }
  return known.get(word);
};

const ingredientWordsByFood = new WeakMap();

/** The words in the shown names of a dish's ingredients. */
export const ingredientWords = (food, foods) => {
  if (!ingredientWordsByFood.has(food)) {
    const parts = (food.ingredients ?? []).map(({ foodId }) => foods.byId(foodId)).filter(Boolean);
    const names = parts.flatMap((part) => LANGUAGES.map((lang) => namesIn(part, lang)[0] ?? ''));
    ingredientWordsByFood.set(food, new Set(names.flatMap(words)));
  }
  return ingredientWordsByFood.get(food);
};

const alteredByFood = new WeakMap();

/** Whether the food's shown name says that it is a diet, dried or fried sort. */
export const isAlteredFood = (food) => {
  if (!alteredByFood.has(food)) {
    const tokens = tokenize(food.nameEn);
    alteredByFood.set(
      food,
      tokens.some((_, index) => phrasesAt(tokens, index)[0]?.roles.en?.alteration),
    );
  }
  return alteredByFood.get(food);
};
