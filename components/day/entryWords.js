import { clockOf } from '../../model/basics/dates.js';
import { countOf, details, formatDuration } from '../../model/basics/format.js';
import { INTENSITIES, PARTS_OF_DAY, ratingWord } from '../../model/basics/vocabulary.js';
import { isPartial } from '../../model/diary/logTypes.js';

const sleepWindow = ({ bedtime, wakeTime }) =>
  bedtime && wakeTime
    ? `${clockOf(bedtime)} to ${clockOf(wakeTime)}`
    : (bedtime && `From ${clockOf(bedtime)}`) || (wakeTime && `Until ${clockOf(wakeTime)}`);

const WORDS = {
  water: (entry, format) => ({
    category: 'water',
    title: `Water, ${format.water(entry.ml)}`,
    facts: [],
  }),
  activity: (entry, format) => ({
    category: 'activity',
    title: [entry.type ?? 'Activity', entry.minutes && `${entry.minutes} min`].filter(Boolean).join(', '),
    facts: [
      INTENSITIES[entry.intensity] ?? (entry.kcalOut != null && 'Counted as moderate'),
      format.energy(entry.kcalOut, 'out'),
    ],
  }),
  sleep: (entry) => ({
    category: 'sleep',
    title: entry.minutes == null ? 'Sleep' : `Sleep, ${formatDuration(entry.minutes)}`,
    facts: [sleepWindow(entry), entry.quality && `Quality ${entry.quality} of 5`],
  }),
  mood: ({ mood, energy, partOfDay }) => ({
    category: mood == null && energy != null ? 'energy' : 'mood',
    title:
      details(mood && `Mood: ${ratingWord('mood', mood)}`, energy && `Energy: ${ratingWord('energy', energy)}`) ||
      'Mood and energy',
    facts: [PARTS_OF_DAY[partOfDay], mood && !energy && 'energy not recorded', energy && !mood && 'mood not recorded'],
  }),
  steps: (entry) => ({ category: 'steps', title: countOf(entry.steps, 'step'), facts: [] }),
};

const BRIEF_NOTE_LENGTH = 140;

const shortened = (note) => {
  const letters = [...note.replace(/\s+/g, ' ')];
  return letters.length > BRIEF_NOTE_LENGTH
    ? `${letters.slice(0, BRIEF_NOTE_LENGTH).join('').trimEnd()}…`
    : letters.join('');
};

/** How any entry but a meal reads in a list. With `brief`, a long note is shortened. */
export const entryWords = (kind, entry, format, brief = false) => {
  const { category, title, facts } = WORDS[kind](entry, format);
  const summary = details(clockOf(entry.time), ...facts, isPartial(kind, entry) && 'Partial');
  return {
    category,
    title,
    detail: [summary, brief && entry.note ? shortened(entry.note) : entry.note].filter(Boolean).join('\n'),
  };
};
