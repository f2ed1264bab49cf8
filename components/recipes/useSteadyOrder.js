import { useState } from 'react';
import { signatureOf } from '../../model/meals/mealRows.js';

export const pastMealKey = ({ meal }) => signatureOf(meal.items);

/**
 * A meal that is logged again becomes the latest, and its row would leave for the top from under the finger.
 * After `hold()` the rows keep their places until the search changes.
 */
export const useSteadyOrder = (rows, query) => {
  const [held, setHeld] = useState(null);
  if (held && held.query !== query) setHeld(null);
  const ordered =
    held && rows
      ? rows
          .map((row, place) => ({ row, place: held.places.get(pastMealKey(row)) ?? held.places.size + place }))
          .sort((one, other) => one.place - other.place)
          .map(({ row }) => row)
      : rows;
  const hold = () => setHeld({ query, places: new Map(ordered.map((row, place) => [pastMealKey(row), place])) });
  return { ordered, hold };
};
