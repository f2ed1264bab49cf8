import { fold } from '../foods/text.js';
import { summariseDay } from './daySummary.js';
import { timelineOf } from './days.js';
import { isNoteAlone } from './logTypes.js';

// A view of the Journal is `{ show, terms }`: `all`, `mood` or `energy`, and the words that a note must hold.

export const searchTerms = (typed) => fold(typed).split(/\s+/).filter(Boolean);

/** Every term, in any order and also inside a longer word, whatever its case and accents. */
export const noteMatches = (note, terms) => {
  const folded = fold(note ?? '');
  return terms.every((term) => folded.includes(term));
};

// A note alone counts as mood, as it does in a day's summary.
const SHOWN = {
  all: () => true,
  mood: (kind, entry) => kind === 'mood' && (entry.mood != null || isNoteAlone(entry)),
  energy: (kind, entry) => kind === 'mood' && entry.energy != null,
};

/** A day's heading and then its entries, latest first, as rows of `{ key, kind }` with a `summary` or an `entry`. */
export const journalRows = (day, { show, terms }) => [
  { key: day.date, kind: 'day', summary: summariseDay(day) },
  ...timelineOf(day)
    .filter(({ kind, entry }) => SHOWN[show](kind, entry) && noteMatches(entry.note, terms))
    .reverse(),
];
