// Finds the indexed words that a misspelt word may stand for.
import { distance } from 'fastest-levenshtein';
import { isNeighbourSlip } from './keyboard.js';
import { letterSet } from '../index/layout.js';
import { skeletonOf, soundCode, soundOf } from './sounds.js';

/** A slip of this cost or less is nearly always what it looks like. */
export const PLAIN_SLIP_COST = 0.9;

const SHORTEST_WORD = 3;
const LONGEST_WORD = 30;
const SHORTEST_UNFINISHED_WORD = 5;
const UNFINISHED_COST = 0.6;
const CONTEXT_ALLOWANCE = 0.35;
const MOST_CORRECTIONS = 12;
const DIGIT = /\d/;

/** Edit distance in which two swapped letters are one typo. */
export const typoCount = (typed, word) => {
  const edits = distance(typed, word);
  if (edits < 2) return edits;
  for (let place = 0; place + 1 < typed.length; place++) {
    const [first, second] = [typed[place], typed[place + 1]];
    const at = word.indexOf(second + first, place - edits + 1);
    if (first === second || at < 0 || at >= place + edits) continue;
    const swapped = typed.slice(0, place) + second + first + typed.slice(place + 2);
    if (distance(swapped, word) + 1 < edits) return edits - 1;
  }
  return edits;
};

const isWithin = (short, long) => {
  let found = 0;
  for (let place = 0; place < long.length; place++) if (long[place] === short[found]) found++;
  return found === short.length;
};

// Not all slips are as likely: spelling by ear, dropping a letter and swapping two are the common ones.
const slipCost = (typed, word, typos) => {
  const sound = soundOf(word);
  if (sound === typed.sound) return 0.4 + 0.15 * typos;
  const isDropped = isWithin(typed.text, word);
  const start = word[0] === typed.text[0] || sound[0] === typed.sound[0] ? 0 : 0.35;
  const costs = [typos + start, 0.5 + distance(sound, typed.sound) + start];
  if (typos === 1 && isNeighbourSlip(typed.text, word)) costs.push(0.85 + start / 3);
  if (isDropped) costs.push(0.7 * typos + start);
  if (typed.text.length === word.length && letterSet(typed.text) === letterSet(word))
    costs.push(0.75 * typos + start / 2);
  if (skeletonOf(sound) === typed.skeleton) {
    costs.push(isDropped ? 0.5 + 0.15 * typos : 0.45 + 0.3 * typos + 0.15 * distance(sound, typed.sound));
  }
  return Math.min(...costs);
};

const greatestCost = (length) => {
  if (length <= 3) return 0.85;
  if (length <= 4) return 1.05;
  if (length <= 6) return 1.55;
  return length <= 8 ? 2 : 2.5;
};

const withoutLowestBit = (bits) => bits & (bits - 1);

// Comparing sets of letters rules out nearly every word before any edit distance is computed.
const similarWords = (index, typed, mostTypos) => {
  const { vocabulary } = index;
  const sets = index.letterSets();
  const letters = letterSet(typed);
  const { from, to } = index.prefixRange(typed[0]);
  const ids = [];
  for (let id = 0, count = sets.length; id < count; id++) {
    let differing = sets[id] ^ letters;
    differing &= differing - 1;
    differing &= differing - 1;
    if (differing !== 0 && (id < from || id >= to || mostTypos < 2 || withoutLowestBit(differing) !== 0)) continue;
    if (Math.abs(vocabulary[id].length - typed.length) <= Math.min(mostTypos, 2)) ids.push(id);
  }
  return ids;
};

const unfinishedWords = (index, typed) => {
  const sets = index.letterSets();
  const letters = letterSet(typed);
  const { from, to } = index.prefixRange(typed[0]);
  const found = [];
  let start = '';
  let isClose = false;
  for (let id = from; id < to; id++) {
    const word = index.vocabulary[id];
    if (word.length <= typed.length || withoutLowestBit(letters & ~sets[id]) !== 0) continue;
    if (start === '' || !word.startsWith(start)) {
      start = word.slice(0, typed.length + 1);
      isClose =
        distance(typed, start) <= 3 &&
        [0, 1, 2].some((cut) => typoCount(typed, start.slice(0, start.length - cut)) <= 1);
    }
    if (isClose) found.push({ id, cost: 1 + UNFINISHED_COST });
  }
  return found.sort((a, b) => index.bestEntryWith(a.id) - index.bestEntryWith(b.id));
};

/**
 * [{id, cost}], cheapest first; an ordinary typo costs 1. With `unfinished`, the word may also be the misspelt start
 * of a longer one. With `inContext`, other words will confirm the choice, so less likely slips are offered too.
 */
export const corrections = (index, typed, { unfinished = false, inContext = false } = {}) => {
  if (typed.length < SHORTEST_WORD || typed.length > LONGEST_WORD || DIGIT.test(typed)) return [];
  const mostTypos = typed.length <= 4 ? 1 : typed.length <= 7 ? 2 : 3;
  const sound = soundOf(typed);
  const heard = { text: typed, sound, skeleton: skeletonOf(sound) };
  const soundAlikes = new Set(index.wordsWithSound(soundCode(sound)));
  const found = [];
  for (const id of new Set([...soundAlikes, ...similarWords(index, typed, mostTypos)])) {
    const word = index.vocabulary[id];
    const allowed = soundAlikes.has(id) ? Math.ceil(word.length / 2) : mostTypos;
    if (word === typed || word.length < SHORTEST_WORD || distance(typed, word) > allowed + 1) continue;
    const typos = typoCount(typed, word);
    const cost = typos > allowed ? Infinity : slipCost(heard, word, typos);
    if (cost <= greatestCost(typed.length) + (inContext ? CONTEXT_ALLOWANCE : 0)) found.push({ id, cost });
  }
  if (unfinished && typed.length >= SHORTEST_UNFINISHED_WORD) {
    const whole = new Set(found.map(({ id }) => id));
    found.push(
      ...unfinishedWords(index, typed)
        .filter(({ id }) => !whole.has(id))
        .slice(0, MOST_CORRECTIONS),
    );
  }
  return found
    .sort((a, b) => a.cost - b.cost || index.bestEntryWith(a.id) - index.bestEntryWith(b.id))
    .slice(0, MOST_CORRECTIONS);
};
