import { journalRows, noteMatches } from '../diary/journal.js';
import { loadDays } from './days.js';
import { DAY_TABLES } from './monthDigests.js';
import { TABLES } from './tables.js';

const JOURNAL_PAGE_DAYS = 7;

const NOTE_BATCH_DAYS = 250;
const AFTER_EVERY_DATE = '9999-99-99';

/** The tables behind each view, with the condition on their rows. model/diary/journal.js picks the same entries. */
const SOURCES = {
  all: DAY_TABLES,
  mood: { MoodEntry: "(mood IS NOT NULL OR (energy IS NULL AND (note IS NOT NULL OR tagIds <> '[]')))" },
  energy: { MoodEntry: 'energy IS NOT NULL' },
};

/** Each table's date index gives its own latest dates, so the cost follows `count` and not the diary's length. */
const entryDates = async (session, sources, before, count) => {
  const latest = sources.map(
    ([table, condition]) => `SELECT date FROM (
      SELECT DISTINCT date FROM ${table} WHERE ${condition} AND date < ? ORDER BY date DESC LIMIT ${count})`,
  );
  const rows = await session.query(
    `${latest.join(' UNION ')} ORDER BY date DESC LIMIT ${count}`,
    sources.map(() => before),
  );
  return rows.map((row) => row.date);
};

/**
 * `[date, notes]` for the latest days with a note that may match. SQLite ignores case in ASCII only, so it rules out
 * plain notes itself, and hands over every note with another character (more bytes than letters) to be folded.
 */
const candidateNotes = async (session, [table, condition], terms, before) => {
  const longest = terms.reduce((best, term) => (term.length > best.length ? term : best));
  const [{ days }] = await session.query(
    `SELECT json_group_array(json_array(date, json(notes))) AS days FROM (
      SELECT date, json_group_array(note) AS notes FROM ${table}
      WHERE ${condition} AND date < ? AND (note LIKE ? OR length(CAST(note AS BLOB)) > length(note))
      GROUP BY date ORDER BY date DESC LIMIT ${NOTE_BATCH_DAYS})`,
    [before, `%${longest.replace(/[^a-z0-9]/g, '_')}%`],
  );
  return JSON.parse(days);
};

/** Reads back in time only until it has `count` dates. */
const matchingDates = async (session, source, terms, before, count) => {
  const batch = await candidateNotes(session, source, terms, before);
  const dates = batch.filter(([, notes]) => notes.some((note) => noteMatches(note, terms))).map(([date]) => date);
  if (dates.length >= count || batch.length < NOTE_BATCH_DAYS) return dates;
  return [...dates, ...(await matchingDates(session, source, terms, batch.at(-1)[0], count - dates.length))];
};

const journalDates = async (session, { show, terms }, before, count) => {
  const sources = Object.entries(SOURCES[show]);
  if (terms.length === 0) return entryDates(session, sources, before, count);
  const dates = [];
  for (const source of sources.filter(([table]) => 'note' in TABLES[table].schema.shape)) {
    dates.push(...(await matchingDates(session, source, terms, before, count)));
  }
  return [...new Set(dates)].sort().reverse().slice(0, count);
};

/** The rows of the view's latest days before a date. `next` is `before` for the following page, or null at the end. */
export const loadJournalPage = async (session, view, before = AFTER_EVERY_DATE) => {
  const found = await journalDates(session, view, before, JOURNAL_PAGE_DAYS + 1);
  const dates = found.slice(0, JOURNAL_PAGE_DAYS);
  const days = await loadDays(session, dates);
  return {
    rows: days.flatMap((day) => journalRows(day, view)),
    next: found.length > dates.length ? dates.at(-1) : null,
  };
};
