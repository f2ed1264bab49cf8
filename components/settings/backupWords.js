import { plural, t } from '@lingui/core/macro';
import { formatDate, formatNumber } from '../../model/basics/format.js';
import { entriesText, rangeOfDays } from '../../viewmodel/language/phrases.js';

/** Takes a date or a stamp. */
export const shortDate = (moment) => formatDate(moment.slice(0, 10), 'd MMM yyyy');

/** A line of a backup's overview. */
export const tableName = (table) =>
  ({
    Meal: t`Meals`,
    WaterEntry: t`Water`,
    ActivityEntry: t`Activities`,
    SleepEntry: t`Sleep`,
    MoodEntry: t`Mood and energy`,
    StepsEntry: t`Steps`,
    DayStatus: t`Marked days`,
    Recipe: t`Recipes`,
    OwnFood: t`Own foods`,
    SavedActivity: t`Regular activities`,
  })[table];

/** "412 entries, 7 Dec 2026 to 6 Jan 2027" */
export const contentsText = ({ entries, first, last }) => {
  if (entries === 0) return t`no entries`;
  return [
    entriesText(entries),
    first === last ? shortDate(first) : rangeOfDays(shortDate(first), shortDate(last)),
  ].join(', ');
};

/** What becomes of a backup's damaged unfinished entries; null when it has none. */
export const draftsText = ({ repaired, leftOut }) => {
  const sentences = [
    repaired > 0 &&
      plural(repaired, {
        one: '# damaged unfinished entry will be repaired.',
        other: '# damaged unfinished entries will be repaired.',
      }),
    leftOut > 0 &&
      plural(leftOut, {
        one: '# damaged unfinished entry will be left out.',
        other: '# damaged unfinished entries will be left out.',
      }),
  ];
  return sentences.some(Boolean) ? [...sentences.filter(Boolean), t`All that was saved is whole.`].join(' ') : null;
};

export const eraseText = (entries) => {
  const shown = formatNumber(entries);
  return plural(entries, {
    one: `This deletes ${shown} entry, with your recipes, own foods, settings and unsent feedback, from this device. It cannot be undone. Backups that you saved elsewhere stay.`,
    other: `This deletes ${shown} entries, with your recipes, own foods, settings and unsent feedback, from this device. It cannot be undone. Backups that you saved elsewhere stay.`,
  });
};

/** What a restore would plainly lose, so that an empty or old file cannot pass unnoticed; otherwise null. */
export const lossText = (file, present) => {
  const fewer = present.entries - file.entries;
  const shown = formatNumber(fewer);
  if (file.entries === 0 && fewer > 0) {
    return plural(fewer, {
      one: `This backup has no entries. Restoring it deletes the ${shown} entry in your diary.`,
      other: `This backup has no entries. Restoring it deletes the ${shown} entries in your diary.`,
    });
  }
  if (present.entries > 0 && file.last < present.last) {
    const date = shortDate(file.last);
    return t`This backup ends on ${date}. Restoring it deletes what you logged since.`;
  }
  if (fewer > 0) {
    return plural(fewer, {
      one: `This backup has ${shown} entry fewer than your diary.`,
      other: `This backup has ${shown} entries fewer than your diary.`,
    });
  }
  const short = present.counts.filter(({ count }, kind) => count > file.counts[kind].count);
  if (short.length === 0) return null;
  const kinds = short.map(({ table }) => tableName(table).toLowerCase()).join(', ');
  return t`This backup holds less than your diary: ${kinds}.`;
};
