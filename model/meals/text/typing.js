import { LANGUAGES, namesIn } from '../../foods/names.js';
import { words, wordsKey } from '../../foods/text.js';

// Half a word reads as one odd food after another. So what is still being typed is left unread, and no row flickers.

const IN_WORD = /[\p{L}\p{M}\p{N}'’]/u;
const ENDS_PHRASE = /[,;:.!?)\n]/;
const ENDS_SENTENCE = /[.;!]\s*$/;
const SHORTEST_NAME = 3;

/** How many characters at the end of `text` are as they were `before`. */
export const unchangedTail = (before, text) => {
  const shortest = Math.min(before.length, text.length);
  let [head, tail] = [0, 0];
  while (head < shortest && before[head] === text[head]) head += 1;
  while (tail < shortest - head && before.at(-1 - tail) === text.at(-1 - tail)) tail += 1;
  return tail;
};

/** Where one key has left the cursor. Null after pasting or dictating, which bring whole words. */
export const cursorAfterKey = (before, text) => {
  const [shorter, longer] = before.length < text.length ? [before, text] : [text, before];
  const tail = unchangedTail(before, text);
  const isOneKey = longer.length === shorter.length + 1 && longer.startsWith(shorter.slice(0, shorter.length - tail));
  return isOneKey ? text.length - tail : null;
};

const wordAt = (text, cursor) => {
  let [start, end] = [cursor, cursor];
  while (IN_WORD.test(text[start - 1] ?? '')) start -= 1;
  while (start < cursor && IN_WORD.test(text[end] ?? '')) end += 1;
  return { start, end };
};

const endsAName = (word, food) =>
  word.length >= SHORTEST_NAME &&
  LANGUAGES.flatMap((lang) => namesIn(food, lang)).some((name) => {
    const last = words(name).at(-1);
    return [last, `${last}s`, `${last}es`].includes(word);
  });

/** True when all that has changed since the text was `read` is this word. */
const isOnlyChange = (text, { start, end }, read) => {
  const [head, tail] = [text.slice(0, start), text.slice(end)];
  const isAround = read.length >= head.length + tail.length && read.startsWith(head) && read.endsWith(tail);
  return isAround && [...read.slice(start, read.length - tail.length)].every((letter) => IN_WORD.test(letter));
};

/** "2 slices of" is no unknown food while its food is still to come. A row that shows already stays. */
const withoutOpenPhrase = (text, cursor, read, parse) => {
  const last = parse(text).phrases.findLast(({ end }) => end <= cursor);
  const isNew = last && !parse(read).phrases.some(({ key }) => key === last.key);
  const isOpen = isNew && !last.food && !ENDS_PHRASE.test(text.slice(last.end, cursor));
  return isOpen ? withoutOpenPhrase(text.slice(0, last.start) + text.slice(cursor), last.start, read, parse) : text;
};

/** The meal at the cursor, if it repeats another and did not when the text was `read`. */
const newRepeatAt = (text, cursor, read, parse) => {
  const count = (typed) => parse(typed).meals.filter(({ repeats }) => repeats).length;
  const meal = parse(text).meals.findLast(({ start }) => start <= cursor);
  return meal?.repeats && count(text) > count(read) ? meal : null;
};

/** "Yesterday breakfast" repeats that meal only if no food is to come. */
const mayBeHeading = ({ slot, repeats }) => slot != null && slot === repeats.slot;

const withoutOpenWords = (text, cursor, read, parse) => {
  const ready = withoutOpenPhrase(text, cursor, read, parse);
  const end = cursor - (text.length - ready.length);
  const repeat = newRepeatAt(ready, end, read, parse);
  return repeat && mayBeHeading(repeat) && !ENDS_SENTENCE.test(ready.slice(0, end)) ? read : ready;
};

/** What of `text` is ready to be read, with the cursor there. `read` is what was read last. */
export const readyText = (text, cursor, read, parse) => {
  if (cursor == null) return text;
  const { start, end } = wordAt(text, cursor);
  const word = wordsKey(text.slice(start, end));
  if (/^\d*$/.test(word)) return withoutOpenWords(text, end, read, parse);
  const food = parse(text).phrases.find((phrase) => phrase.end === end)?.food;
  if (food && endsAName(word.split(' ').at(-1), food)) return text;
  const repeat = newRepeatAt(text, cursor, read, parse);
  if (repeat && !mayBeHeading(repeat)) return text;
  if (isOnlyChange(text, { start, end }, read)) return read;
  return withoutOpenWords(text.slice(0, start) + text.slice(end), start, read, parse);
};
