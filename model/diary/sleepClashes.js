import { sumKnown } from '../nutrition/totals.js';

const MS_PER_MINUTE = 60000;
// Shorter sleep without times may well be a nap beside the night.
const NIGHT_MINUTES = 4 * 60;

export const DAY_MINUTES = 24 * 60;

/** A bedtime that still waits for its wake time. */
export const isOpenNight = ({ bedtime, wakeTime, minutes }) => bedtime != null && (wakeTime ?? minutes) == null;

/** `[from, until]` in milliseconds, where the entry tells both. */
const spanOf = ({ bedtime, wakeTime, minutes }) => {
  if (bedtime && wakeTime) return [Date.parse(bedtime), Date.parse(wakeTime)];
  if (minutes == null || !(bedtime ?? wakeTime)) return null;
  const from = Date.parse(bedtime ?? wakeTime) - (bedtime ? 0 : minutes * MS_PER_MINUTE);
  return [from, from + minutes * MS_PER_MINUTE];
};

const mayBeNight = ({ minutes, bedtime, wakeTime }) =>
  minutes == null ? (bedtime ?? wakeTime) != null : minutes >= NIGHT_MINUTES;

const overlaps = (one, other) => {
  const [mine, theirs] = [spanOf(one), spanOf(other)];
  if (mine && theirs) return mine[0] < theirs[1] && theirs[0] < mine[1];
  return one.date === other.date && mayBeNight(one) && mayBeNight(other);
};

export const sameSleep = (one, other) =>
  ['date', 'minutes', 'bedtime', 'wakeTime'].every((field) => one[field] === other[field]);

/**
 * The entries among `nearby` that `entry` overlaps, `certain` where their times prove it, and the minutes that its day
 * would hold with them `kept` or `replaced`.
 */
export const sleepClashes = (entry, nearby) => {
  const others = nearby.filter(({ id }) => id !== entry.id);
  const overlapping = others.filter((other) => overlaps(entry, other));
  const dayWith = (entries) =>
    sumKnown([entry, ...entries].map(({ date, minutes }) => (date === entry.date ? minutes : null)));
  return {
    overlapping,
    certain: spanOf(entry) != null && overlapping.some(spanOf),
    minutes: { kept: dayWith(others), replaced: dayWith(others.filter((other) => !overlapping.includes(other))) },
  };
};
