import { LIMITS } from '../basics/vocabulary.js';
import { wordsKey } from '../foods/text.js';

const ROOM_FOR_NUMBER = 4;

const nameKey = (name) => wordsKey(name) || name.trim();

/** The one of `named` whose name differs from this one in no more than case, accents and punctuation. */
export const namesakeOf = (name, named) => named.find((other) => nameKey(other.name) === nameKey(name));

/** Cut after the last whole word that fits, or within the first if that alone is too long. */
const shortened = (name, length) => {
  if (name.length <= length) return name;
  const lastSpace = name.lastIndexOf(' ', length);
  const kept = lastSpace > 0 ? name.slice(0, lastSpace) : [...name.slice(0, length + 1)].slice(0, -1).join('');
  return kept.replace(/[\s,;:(–-]+$/, '') || kept;
};

/** The name, shortened to fit and numbered if it is in use. */
export const freeName = (wanted, named) => {
  const stem = shortened(wanted.trim(), LIMITS.name - ROOM_FOR_NUMBER);
  let name = stem;
  for (let number = 2; namesakeOf(name, named); number++) name = `${stem} ${number}`;
  return name;
};
