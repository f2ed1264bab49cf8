import { words } from '../../foods/text.js';
import { LANGUAGE_FILES } from '../languages/index.js';
import { listedAs } from './phrasebook.js';

const MOST_DAYS_AGO = 31;

/** Each language's words before and after the count. */
const WORDINGS = Object.values(LANGUAGE_FILES)
  .flatMap(({ daysAgo }) => daysAgo.split(','))
  .map((wording) => wording.split('#').map((part) => words(part)));

const standAt = (tokens, from, wanted) => wanted.every((word, step) => tokens[from + step]?.text === word);

const countAt = (tokens, place) => {
  const { is } = listedAs(tokens, place);
  return tokens[place]?.value ?? is.number ?? (is.one ? 1 : null);
};

/** `{ day, length }` where "3 days ago" starts at this token, or null. `day` is as in the language files' `days`. */
export const daysAgoAt = (tokens, from) => {
  const wording = WORDINGS.find(
    ([before, after]) => standAt(tokens, from, before) && standAt(tokens, from + before.length + 1, after),
  );
  const count = wording && countAt(tokens, from + wording[0].length);
  if (!Number.isInteger(count) || count < 1 || count > MOST_DAYS_AGO) return null;
  return { day: String(-count), length: wording.flat().length + 1 };
};
