import { t } from '@lingui/core/macro';
import { clockOf } from '../../model/basics/dates.js';
import { details, formatClock } from '../../model/basics/format.js';
import { TRACKS } from '../../model/basics/vocabulary.js';
import { isPartial } from '../../model/diary/logTypes.js';
import { tagsText } from '../../viewmodel/find/tagWords.js';
import { formatDuration, formatMinutes, stepsText } from '../../viewmodel/language/phrases.js';
import { intensityName, logTypeName, partOfDayName, ratingWord } from '../../viewmodel/language/vocabulary.js';
import { activityName } from '../../viewmodel/loggers/activityNames.js';

const shownClock = (stamp) => stamp && formatClock(clockOf(stamp));

const sleepWindow = (entry) => {
  const [bedtime, wakeTime] = [entry.bedtime, entry.wakeTime].map(shownClock);
  if (bedtime && wakeTime) return t`${bedtime} to ${wakeTime}`;
  return bedtime ? t`From ${bedtime}` : wakeTime && t`Until ${wakeTime}`;
};

/** "Mood: Good · Energy: Low" */
export const ratingsText = (ratings) => {
  const [mood, energy] = TRACKS.map((track) => ratings[track] && ratingWord(track, ratings[track]));
  return details(mood && t`Mood: ${mood}`, energy && t`Energy: ${energy}`);
};

const WORDS = {
  water: ({ ml }, format) => {
    const amount = format.water(ml);
    return { category: 'water', title: t`Water, ${amount}`, facts: [] };
  },
  activity: ({ type, minutes, intensity, kcalOut }, format) => {
    const energy = format.energy(kcalOut);
    return {
      category: 'activity',
      title: [type ? activityName(type) : logTypeName('activity'), minutes && formatMinutes(minutes)]
        .filter(Boolean)
        .join(', '),
      facts: [intensityName(intensity) ?? (kcalOut != null && t`Counted as moderate`), energy && t`${energy} out`],
    };
  },
  sleep: ({ minutes, quality, ...window }) => {
    const duration = formatDuration(minutes);
    return {
      category: 'sleep',
      title: minutes == null ? logTypeName('sleep') : t`Sleep, ${duration}`,
      facts: [sleepWindow(window), quality && t`Quality ${quality} of 5`],
    };
  },
  mood: ({ mood, energy, partOfDay }) => ({
    category: mood == null && energy != null ? 'energy' : 'mood',
    title: ratingsText({ mood, energy }) || logTypeName('mood'),
    facts: [
      partOfDayName(partOfDay),
      mood && !energy && t`energy not recorded`,
      energy && !mood && t`mood not recorded`,
    ],
  }),
  steps: ({ steps }) => ({ category: 'steps', title: stepsText(steps), facts: [] }),
};

const BRIEF_NOTE_LENGTH = 140;

export const shortened = (note) => {
  const letters = [...note.replace(/\s+/g, ' ')];
  return letters.length > BRIEF_NOTE_LENGTH
    ? `${letters.slice(0, BRIEF_NOTE_LENGTH).join('').trimEnd()}…`
    : letters.join('');
};

/** How any entry but a meal reads in a list. With `brief`, a long note is shortened. `tags` are all there are. */
export const entryWords = (kind, entry, format, brief = false, tags = []) => {
  const { category, title, facts } = WORDS[kind](entry, format);
  const summary = details(shownClock(entry.time), ...facts, isPartial(kind, entry) && t`Partial`);
  return {
    category,
    title,
    detail: [summary, tagsText(tags, entry.tagIds ?? []), brief && entry.note ? shortened(entry.note) : entry.note]
      .filter(Boolean)
      .join('\n'),
  };
};
