// Words that stand for an earlier meal: "same as yesterday", "Monday's dinner", "dinner same as lunch".
import { changesIn } from './changes.js';
import { slotOf } from './cues.js';
import { isOtherDay, readEarlierDay, TODAY } from './days.js';
import { hasFood } from './words.js';

const says = (words, kind) => words.some(({ is }) => is[kind]);

const repeating = (cue, words, slot, day) => {
  const changes = changesIn(words);
  return { cue, words, changes, repeats: { slot, ...readEarlierDay(day), ...changes.amount } };
};

/** "Lunch: yesterday's dinner" and "yesterday's dinner for lunch" name two slots, and one meal. */
const borrowed = (one, other) => {
  if (!other || !slotOf(one.cue) || !slotOf(other.cue) || says(one.words, 'nothing')) return null;
  const words = [...one.words, ...other.words];
  const day = one.cue.day ?? other.cue.day;
  const slots = words.flatMap(({ is }, place) => (is.slot || is.timeOfDay ? place : []));
  const between = words.slice(slots[0], slots.at(-1) + 1);
  if (hasFood(words, 0, slots.at(-1)) || between.some(({ parting }) => parting > 0)) return null;
  if ((one.cue.day && other.cue.day) || (!day && !says(words, 'same')) || !changesIn(words).isJoined) return null;
  const isSourceLast =
    other.cue.day || between.at(-2)?.is.day || between.some(({ is, sign }) => is.same || sign === ':');
  const [target, source] = isSourceLast ? [one.cue, other.cue] : [other.cue, one.cue];
  return repeating({ slot: slotOf(target) }, words, slotOf(source), day ?? TODAY);
};

/** With a food after it, "yesterday's dinner" only dates the meal. "Same as yesterday plus an apple" adds to it. */
const repeatsEarlier = ({ cue, words }) => {
  if (!isOtherDay(cue.day) || says(words, 'nothing')) return false;
  const { amount, addsFood, isJoined } = changesIn(words);
  if (!isJoined) return false;
  if (says(words, 'same')) return true;
  if (Object.keys(amount).length === 0) return !addsFood && (says(words, 'like') || Boolean(slotOf(cue)));
  // "Half of yesterday's dinner" is a share of it, but "hier soir des restes" is what was eaten then.
  const day = words.findIndex(({ is }) => is.day);
  return Boolean(slotOf(cue)) && (says(words.slice(0, day), 'of') || (words[day].isPossessive && !addsFood));
};

const withRepeat = (stretch) => {
  const { cue, words } = stretch;
  const undated = { ...cue, day: undefined };
  if (repeatsEarlier(stretch)) {
    // What is left of a dinner may be eaten at any meal.
    const eaten = says(words, 'leftovers') ? { ...undated, slot: undefined, timeOfDay: undefined } : undated;
    return repeating(words[0].is.slot || words[0].is.timeOfDay ? undated : eaten, words, slotOf(cue), cue.day);
  }
  // "Pizza, same as yesterday" and "yesterday's leftovers" are eaten today.
  const beforeDay = words.slice(0, words.findIndex(({ is }) => is.day) + 1);
  const isCompared = cue.stance === 'closing' ? says(words, 'same') : says(beforeDay, 'same') && !hasFood(beforeDay);
  const isLeftOver = says(words, 'leftovers') && (says(beforeDay, 'leftovers') || beforeDay.at(-1)?.isPossessive);
  return isCompared || (isLeftOver && !slotOf(cue) && !hasFood(words)) ? { cue: undated, words } : stretch;
};

/** A stretch that repeats a meal gains `repeats` and its `changes`. */
export const withRepeats = (stretches) => {
  const all = [];
  for (let place = 0; place < stretches.length; place++) {
    const pair = borrowed(stretches[place], stretches[place + 1]);
    all.push(pair ?? withRepeat(stretches[place]));
    if (pair) place += 1;
  }
  return all;
};
