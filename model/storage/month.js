import { datesOfMonth } from '../diary/calendar.js';
import { FIGURE_RULES } from '../diary/month/dayFigures.js';
import { monthDayOf } from '../diary/month/monthDays.js';
import { loadDays } from './days.js';
import { loadDigests, makeMissingDigests } from './monthDigests.js';

/** `{ month, days }`, from one statement however long the diary is. */
export const loadMonth = async (session, month) => ({
  month,
  days: (await loadDays(session, datesOfMonth(month))).map(monthDayOf),
});

// A year of entries is too much to read at a tap, so the figures of a month's days are kept until it changes.
const FIGURES_DIGEST = {
  kind: `figures ${FIGURE_RULES}`,
  make: async (session, month) => (await loadMonth(session, month)).days.map(({ figures }) => figures),
};

export const prepareMonthFigures = (read) => makeMissingDigests(read, FIGURES_DIGEST);

/** `{ month, figures }` for each of `months`. One that holds nothing has no figures. */
export const loadMonthFigures = async (session, months) => {
  const kept = await loadDigests(session, FIGURES_DIGEST, months);
  return months.map((month) => ({ month, figures: kept.get(month) ?? [] }));
};
