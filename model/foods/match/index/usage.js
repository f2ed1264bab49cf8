// What a person logs often, as an index sees it. Nothing is worked out until a search needs it.
import { once } from '../../../basics/memo.js';

const MOST_FAVOURITES = 100;

/**
 * The index plus `timesLogged()`, a Map from position to count, and `favouriteNames()`, the name entries of the most
 * logged foods. `usage` maps food ids to counts, and `positionOf(id)` knows the foods of this index.
 */
export const withUsage = (index, usage, positionOf) => {
  const timesLogged = once(() => {
    const counts = new Map();
    usage.forEach((times, foodId) => {
      const position = positionOf(foodId);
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
