// What words and foods mean to a cook, where that differs from a diary: tools/catalogue/curation/pantry.
import pantry from '../../../../assets/catalogue/pantry.json' with { type: 'json' };
import { remembering } from '../../../basics/memo.js';
import { baseForms } from '../../../foods/match/words/grammar.js';
import { WATER, gramsPerUnit, listedGrams, reweighed, withPortionsFirst } from '../../../foods/portions.js';
import { countsInName } from '../words/index.js';

const portionsOf = (grams = {}) => Object.keys(grams).map((unit) => ({ unit, grams: grams[unit] }));

/** A Map from a first word to the names that start with it. */
const namesOf = remembering((lang) => {
  const byFirstWord = new Map();
  for (const [names, id, portions] of pantry.names[lang]) {
    for (const words of names.split(';').map((name) => name.split(' '))) {
      byFirstWord.set(words[0], [...(byFirstWord.get(words[0]) ?? []), { words, id, portions }]);
    }
  }
  return byFirstWord;
});

/** `{ used, food, portions }` for each pantry name among these tokens, those that are spelt as typed first. */
export const pantryNamesIn = (tokens, lang, foods) => {
  const words = tokens.filter(({ text }) => countsInName(text, lang));
  const forms = words.map(({ text }) => [text, ...baseForms(text, lang)]);
  return words.flatMap((_, from) =>
    forms[from]
      .flatMap((form) => namesOf(lang).get(form) ?? [])
      .filter((name) => name.words.every((word, place) => forms[from + place]?.includes(word)))
      .map((name) => ({
        used: words.slice(from, from + name.words.length),
        food: foods.byId(name.id),
        portions: portionsOf(name.portions),
      })),
  );
};

/** `{ twins, drained, edible, portions }`, each of which may be missing. */
export const kitchenFacts = (food) => pantry.foods[food.id] ?? {};

const ML_PER_CUP = gramsPerUnit(WATER, 'cup');

/** A cook's bag or jar is of family size, so one of under half its sort's is taken for a single helping. */
const familyPacks = (food) =>
  portionsOf(pantry.foods[`sort:${food.sort}`]?.portions).filter(
    ({ unit, grams }) => listedGrams(food, unit) < grams / 2,
  );

/** The food with the weights that a cook means: of the name that it went by, else its own, else its sort's. */
export const withKitchenPortions = (food, ofName = []) => {
  const portions = reweighed(reweighed(food.portions, familyPacks(food)), portionsOf(kitchenFacts(food).portions));
  const cup = listedGrams({ portions }, 'cup');
  // "250 ml flour" is a cup of it.
  const inKitchen = { ...food, portions, density: food.density ?? (cup && cup / ML_PER_CUP) };
  return ofName.length > 0 ? withPortionsFirst(inKitchen, ofName) : inKitchen;
};
