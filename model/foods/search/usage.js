// What a person logs often, as an index sees it. Nothing is worked out until a search needs it.
import { words } from '../text.js';
import { once } from './memo.js';

const MOST_FAVOURITES = 100;

// The index holds no food ids, so a food is looked up by its English name.
const positionOf = (index, food) =>
  words(food.nameEn)
    .map(index.wordId)
    .flatMap((wordId) => (wordId < 0 ? [] : index.anchoredAt(wordId)))
    .map(index.positionOfEntry)
    .find((position) => index.foodAt(position) === food);

/**
 * The index plus `timesLogged()`, a Map from position to count, and `favouriteNames()`, the name entries of the most
 * logged foods. `usage` maps food ids to counts, and `byId` knows the foods of this index.
 */
export const withUsage = (index, usage, byId) => {
  const timesLogged = once(() => {
    const counts = new Map();
    usage.forEach((times, foodId) => {
      const food = byId(foodId);
      const position = food ? positionOf(index, food) : undefined;
      if (position !== undefined) counts.set(position, times);
    });
    return counts;
  });
  const favouriteNames = once(() =>
    [...timesLogged()]
      .sort(([, a], [, b]) => b - a)
      .slice(0, MOST_FAVOURITES)
      .flatMap(([position]) => index.entriesOf(position).filter((id) => id < index.nameCount))
      .map(index.entry),
  );
  return { ...index, timesLogged, favouriteNames };
};
