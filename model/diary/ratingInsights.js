import { meanKnown, sumKnown } from '../nutrition/totals.js';
import { summariseRatings } from './daySummary.js';
import { PART_OF_DAY_CODES } from '../basics/vocabulary.js';
import { isNoteAlone } from './logTypes.js';

// Everything here reads one track, mood or energy, and never looks at the other's value.

/** The mean of the recorded days' means, so that one busy day does not outweigh the others. Null without a rating. */
const overDays = (entriesByDay, track) => {
  const recorded = entriesByDay.map((entries) => summariseRatings(entries, track)).filter(Boolean);
  if (recorded.length === 0) return null;
  return {
    mean: meanKnown(recorded.map((day) => day.mean)),
    min: Math.min(...recorded.map((day) => day.min)),
    max: Math.max(...recorded.map((day) => day.max)),
    count: sumKnown(recorded.map((day) => day.count)),
    recordedDays: recorded.length,
  };
};

/** A point of a chart. Its entries are those that it rests on, and any notes that stand alone beside them. */
const pointOf = (entriesByDay, track) => ({
  ratings: overDays(entriesByDay, track),
  entries: entriesByDay.flat().filter((entry) => entry[track] != null || isNoteAlone(entry)),
});

/** One track over some days: as a whole, by day, and by part of day, where the part null holds unassigned entries. */
export const periodRatings = (days, track) => {
  const entriesByDay = days.map((day) => day.moods);
  const within = (part) => entriesByDay.map((entries) => entries.filter((entry) => entry.partOfDay === part));
  return {
    ratings: overDays(entriesByDay, track),
    byDay: days.map((day) => ({ date: day.date, ...pointOf([day.moods], track) })),
    byPart: [...PART_OF_DAY_CODES, null].map((part) => ({ part, ...pointOf(within(part), track) })),
  };
};
