import { countOf, formatDate } from '../../model/basics/format.js';

/** Takes a date or a stamp. */
export const shortDate = (moment) => formatDate(moment.slice(0, 10), 'd MMM yyyy');

export const entriesText = (entries) => countOf(entries, 'entry', 'entries');

/** "412 entries, 7 Dec 2026 to 6 Jan 2027" */
export const contentsText = ({ entries, first, last }) =>
  entries === 0 ? 'no entries' : `${entriesText(entries)}, ${[...new Set([first, last])].map(shortDate).join(' to ')}`;

/** What becomes of a backup's damaged unfinished entries; null when it has none. */
export const draftsText = ({ repaired, leftOut }) => {
  const drafts = (count) => countOf(count, 'damaged unfinished entry', 'damaged unfinished entries');
  const sentences = [
    repaired > 0 && `${drafts(repaired)} will be repaired.`,
    leftOut > 0 && `${drafts(leftOut)} will be left out.`,
  ];
  return sentences.some(Boolean) ? [...sentences.filter(Boolean), 'All that was saved is whole.'].join(' ') : null;
};

/** What a restore would plainly lose, so that an empty or old file cannot pass unnoticed; otherwise null. */
export const lossText = (file, present) => {
  if (file.entries === 0 && present.entries > 0) {
    return `This backup has no entries. Restoring it deletes the ${entriesText(present.entries)} in your diary.`;
  }
  if (present.entries > 0 && file.last < present.last) {
    return `This backup ends on ${shortDate(file.last)}. Restoring it deletes what you logged since.`;
  }
  const fewer = present.entries - file.entries;
  if (fewer > 0) return `This backup has ${entriesText(fewer)} fewer than your diary.`;
  const short = present.counts.filter(({ count }, kind) => count > file.counts[kind].count);
  if (short.length === 0) return null;
  return `This backup holds less than your diary: ${short.map(({ label }) => label.toLowerCase()).join(', ')}.`;
};
