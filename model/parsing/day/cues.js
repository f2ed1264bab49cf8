// The words that say when: "for lunch", "gisteravond", "13:00". Those that stand together are one cue,
// {from, to, slot, timeOfDay, day, clock}, over the text's words.
import { isContent, isExact } from '../lattice/names.js';

const KINDS = ['slot', 'timeOfDay', 'day', 'clock'];
const IN_DAY_ORDER = ['breakfast', 'lunch', 'dinner'];
const OPENS_A_FOOD = ['one', 'number', 'with', 'and', 'size', 'shop'];
const NO_LISTING = { is: {} };

export const comesBefore = (slot, other) =>
  IN_DAY_ORDER.slice(0, Math.max(0, IN_DAY_ORDER.indexOf(other))).includes(slot);

/** How well a word parts two meals. */
const partingOf = ({ type, text }, is) => {
  if (type === 'mark') return { stop: 3, dot: 3, comma: 1.1 }[text] ?? 0;
  return is.then ? 2 : Number(Boolean(is.and || is.plus));
};

/** The tokens and times in order, a listing as one: `{ start, end, text, wordClass, is, parting, isFood, name }`. */
export const wordsOf = ({ tokens, times, cores }) => {
  const names = cores.filter(isExact);
  const words = [];
  for (let from = 0, to; from < tokens.length; from = to) {
    const token = tokens[from];
    const named = names.filter((name) => name.from <= from && from < name.to);
    const listing = token.listings.find(({ isForeign }) => !isForeign || named.length === 0) ?? NO_LISTING;
    to = listing.to ?? from + 1;
    const name = named.find((one) => one.from < from || one.to > to);
    const isFood = token.type === 'emoji' || (listing === NO_LISTING && (isContent(token) || named.length > 0));
    const where = { end: tokens[to - 1].end, name: name && (name.from < from ? 'goes on' : 'opens') };
    words.push({ ...token, ...where, is: listing.is, parting: partingOf(token, listing.is), isFood });
  }
  const clocks = times.map((time) => ({ ...time, is: { clock: time.clock }, parting: 0 }));
  return words.concat(clocks).sort((a, b) => a.start - b.start);
};

/** A breakfast burrito may be eaten at any hour, but in "lunch chicken dinner pasta" the dinner is the next meal. */
const opensMeal = (words, place, sure) => {
  const [before, { is, name }, after] = [words[place - 1], words[place], words[place + 1]];
  const isTaken = (other) =>
    other.is.slot === is.slot || (other.start < words[place].start && comesBefore(is.slot, other.is.slot));
  if (sure.length === 0 || sure.some(isTaken) || !after || after.parting > 0 || after.is.with) return false;
  return name === 'goes on' || !OPENS_A_FOOD.includes(before?.wordClass);
};

const saidAt = (words, place, sure) => {
  const { is, name } = words[place];
  const before = words[place - 1];
  // "Chili from last night" is eaten today.
  const isOrigin = words[place - 2]?.isFood && !before.is.at && (before.is.from || (before.is.of && is.day));
  if (before?.is.without || isOrigin || (name && !opensMeal(words, place, sure))) return [];
  return KINDS.filter((kind) => is[kind]).map((kind) => [kind, is[kind]]);
};

export const slotOf = (cue) => cue.slot ?? cue.timeOfDay ?? null;

/** Whether two cues can be of one meal: "a snack this morning". */
export const agree = (one, other) =>
  KINDS.every((kind) => !one[kind] || !other[kind] || one[kind] === other[kind]) &&
  !comesBefore(slotOf(one), slotOf(other));

export const cuesOf = (words) => {
  const sure = words.filter(({ is, name }) => is.slot && !name);
  const cues = [];
  words.forEach((word, place) => {
    const last = cues.at(-1);
    // "Comí" is "I ate", but after a breakfast it is "I had lunch".
    const isLunch =
      word.is.lunched && last?.slot === 'breakfast' && words.slice(last.to, place).some(({ isFood }) => isFood);
    const said = isLunch ? [['timeOfDay', 'lunch']] : saidAt(words, place, sure);
    if (said.length === 0) return;
    const cue = { from: place, to: place + 1, ...Object.fromEntries(said) };
    const closesFood = last && words.slice(0, last.from).findLast((one) => one.isFood || one.parting > 0)?.isFood;
    const isApart = (one) => one.isFood || (one.parting > 0 && closesFood);
    if (!last || !agree(last, cue) || words.slice(last.to, place).some(isApart)) cues.push(cue);
    else Object.assign(last, cue, { from: last.from });
  });
  return cues;
};
