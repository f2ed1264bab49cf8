// Two small tables that point at foods.
import { readCurationFile, splitList } from './curationFiles.js';

/** `{ id: the id of the food that took its place }` */
export const readRetired = ({ folder, report }, entries) => {
  const ids = new Set(entries.map(({ id }) => id));
  const rows = readCurationFile(folder, 'retired.psv', ['id', 'successor'], report);
  for (const { id, successor, place } of rows) {
    if (ids.has(id)) report(place, `${id} is retired, and an id keeps its meaning`);
    if (!ids.has(successor)) report(place, `${successor} is not a catalogue food`);
  }
  return Object.fromEntries(rows.map(({ id, successor }) => [id, successor]));
};

/** `{ emoji: food id }` */
export const readEmoji = ({ folder, report, idOf }) =>
  Object.fromEntries(
    readCurationFile(folder, 'emoji.psv', ['emoji', 'food'], report).flatMap(({ emoji, food, place }) => {
      if (!idOf(food)) report(place, `unknown food "${food}"`);
      return splitList(emoji).map((sign) => [sign, idOf(food)]);
    }),
  );
