// The foods that a head may become with another food as its modifier. They are found by English names and by sorts, so
// that one catalogue name serves every language: cherry with yoghurt gives "fruit yoghurt", as does "yogur de cereza".
import { sortFacts } from '../../foods/facts.js';
import { remembering } from '../../basics/memo.js';
import { namesJoining } from '../../foods/match/mentions.js';
import { namesIn } from '../../foods/names.js';

const NAMES_TRIED = 3;
const MOST_VARIETIES = 2;

const findVarieties = (head, modifier, { catalogue, indexes: [index] }) => {
  const [headNames, modifierNames] = [head, modifier].map((food) => namesIn(food, 'en').slice(0, NAMES_TRIED));
  const withSort = (names, food) => [...names, ...sortFacts(food, catalogue).words];
  const hasBread = head.group === 'bread' || modifier.group === 'bread';
  const found = namesJoining(index, withSort(headNames, head), withSort(modifierNames, modifier))
    .filter(({ entry }) => !entry.regions)
    // "Fruit toast" has raisins in it, and no banana on it.
    .filter((joined) => !hasBread || (joined.head < headNames.length && joined.modifier < modifierNames.length))
    .map((joined) => {
      const [isHeadBySort, isModifierBySort] = [
        joined.head >= headNames.length,
        joined.modifier >= modifierNames.length,
      ];
      const { food } = index.named(joined.entry);
      const staysHead = food.sort === head.sort || joined.endsInHead;
      const how = `${isHeadBySort ? 'sort' : 'name'}+${isModifierBySort ? 'sort' : 'name'}${staysHead ? '' : ' turned'}`;
      return { food, how, distance: 4 * !staysHead + isHeadBySort + 1.5 * isModifierBySort + joined.modifier / 10 };
    })
    .filter(({ food }) => food.id !== head.id && food.id !== modifier.id)
    .sort((a, b) => a.distance - b.distance || b.food.popularity - a.food.popularity);
  return found
    .filter(({ food }, place) => found.findIndex((other) => other.food === food) === place)
    .slice(0, MOST_VARIETIES);
};

const findPrepared = (head, word, { indexes: [index] }) =>
  namesJoining(index, namesIn(head, 'en').slice(0, NAMES_TRIED), [word])
    .map(({ entry }) => ({ food: index.named(entry).food, how: 'prepared' }))
    .filter(({ food }) => food.id !== head.id)
    .slice(0, 1);

const memos = new WeakMap();

/** Only the catalogue's foods have varieties. */
const remembered = (head, key, { catalogue }, find) => {
  if (!memos.has(catalogue))
    memos.set(
      catalogue,
      remembering(() => ({})),
    );
  return catalogue.byId(head.id) ? (memos.get(catalogue)(`${head.id} ${key}`).found ??= find()) : [];
};

/** `[{ food, how }]`, nearest first. */
export const varietiesOf = (head, modifier, foods) =>
  foods.catalogue.byId(modifier.id)
    ? remembered(head, modifier.id, foods, () => findVarieties(head, modifier, foods))
    : [];

/** The same for a word such as "tinned", where the head was typed by a name that the word does not go with. */
export const preparedAs = (head, word, foods) => remembered(head, word, foods, () => findPrepared(head, word, foods));
