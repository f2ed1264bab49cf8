import { createHash } from 'node:crypto';

/** Random choices that depend on `seed`, a text, alone. */
export const chanceFrom = (seed) => {
  let draws = 0;
  const bytes = () => createHash('sha256').update(`${seed} ${draws++}`).digest();
  const fraction = () => bytes().readUInt32BE() / 2 ** 32;
  const between = (low, high) => low + Math.floor(fraction() * (high - low + 1));
  const twoDigits = (number) => String(number).padStart(2, '0');
  return {
    between,
    happens: (probability) => fraction() < probability,
    pick: (list) => list[between(0, list.length - 1)],
    /** Mostly from the start of the list, as habits are. */
    favour: (list) => list[Math.floor(fraction() ** 2.5 * list.length)],
    clock: (firstHour, lastHour) => `${twoDigits(between(firstHour, lastHour))}:${twoDigits(between(0, 59))}`,
    newId: () =>
      bytes()
        .toString('hex', 0, 15)
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
};
