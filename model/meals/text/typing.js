// Where a text was edited, and the word that is being typed there.

const IN_WORD = /[\p{L}\p{M}\p{N}'’]/u;

/** How many characters at the end of `text` are as they were `before`. */
export const unchangedTail = (before, text) => {
  const shortest = Math.min(before.length, text.length);
  let [head, tail] = [0, 0];
  while (head < shortest && before[head] === text[head]) head += 1;
  while (tail < shortest - head && before.at(-1 - tail) === text.at(-1 - tail)) tail += 1;
  return tail;
};

/** `{ start, end }` of the word that one key has just changed. Null between words, and after pasting or dictating. */
export const wordBeingTyped = (before, text) => {
  const cursor = text.length - unchangedTail(before, text);
  if (Math.abs(text.length - before.length) > 1 || !IN_WORD.test(text[cursor - 1] ?? '')) return null;
  let [start, end] = [cursor, cursor];
  while (IN_WORD.test(text[start - 1] ?? '')) start -= 1;
  while (IN_WORD.test(text[end] ?? '')) end += 1;
  return { start, end };
};

/** The text with the word as it stood when it was last `read`, or else without the word. */
export const withWordHeld = (text, { start, end }, read) => {
  const [head, tail] = [text.slice(0, start), text.slice(end)];
  const isAround = read.length >= head.length + tail.length && read.startsWith(head) && read.endsWith(tail);
  const earlier = read.slice(head.length, read.length - tail.length);
  return isAround && [...earlier].every((letter) => IN_WORD.test(letter)) ? read : head + tail;
};
