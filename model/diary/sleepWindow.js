import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { clockOf, shiftDate } from '../basics/dates.js';
import { problem } from '../basics/problems.js';
import { restamp } from './forms/when.js';
import { LIMITS, PART_OF_DAY_STARTS } from '../basics/vocabulary.js';

export const SLEEP_TOO_LONG = problem('sleepTooLong', { hours: LIMITS.sleepMinutes / 60 });

const isUnchanged = ({ date, bedtime, wakeTime }, entry) =>
  entry?.date === date && clockOf(entry.bedtime) === bedtime && clockOf(entry.wakeTime) === wakeTime;

const stampsOf = ({ date, bedtime, wakeTime }, entry) => {
  const dayBefore = wakeTime == null ? bedtime >= PART_OF_DAY_STARTS.evening : bedtime > wakeTime;
  return {
    bedtime: restamp(dayBefore ? shiftDate(date, -1) : date, bedtime, entry?.bedtime ?? entry?.wakeTime),
    wakeTime: restamp(date, wakeTime, entry?.wakeTime ?? entry?.bedtime),
  };
};

const problemWith = (times, minutes) => {
  if (times.bedtime === times.wakeTime) return problem('sameSleepTimes');
  if (minutes < 1) return problem('clocksChanged');
  return minutes > LIMITS.sleepMinutes ? SLEEP_TOO_LONG : null;
};

/**
 * Turns the wake `date` and two optional clocks into stamps. With both there are `minutes`, the time that really
 * passed, or a `problem`. Times that are those of the stored `entry` are never worked out again.
 */
export const sleepWindow = (times, entry = null) => {
  const kept = isUnchanged(times, entry);
  const { bedtime, wakeTime } = kept ? entry : stampsOf(times, entry);
  if (bedtime == null || wakeTime == null) return { bedtime, wakeTime, minutes: null, problem: null };
  if (kept && entry.minutes != null) return { bedtime, wakeTime, minutes: entry.minutes, problem: null };
  const minutes = differenceInMinutes(parseISO(wakeTime), parseISO(bedtime));
  const found = problemWith(times, minutes);
  return { bedtime, wakeTime, minutes: found ? null : minutes, problem: found };
};
