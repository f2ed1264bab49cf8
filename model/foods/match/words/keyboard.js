// A thumb that misses its key hits one beside it. The rows are QWERTY's, and AZERTY's where they differ.
const ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', 'aze', 'qs', 'lm', 'wx'];

const areNeighbours = (a, b) => ROWS.some((row) => row.includes(a + b) || row.includes(b + a));

/** For two words that are one edit apart: whether a neighbouring key was hit, instead of a letter or as well. */
export const isNeighbourSlip = (typed, word) => {
  let place = 0;
  while (place < word.length && typed[place] === word[place]) place++;
  if (typed.length === word.length) return areNeighbours(typed[place], word[place]);
  const beside = [typed[place - 1], typed[place + 1]];
  return typed.length > word.length && beside.some((letter) => letter && areNeighbours(typed[place], letter));
};
