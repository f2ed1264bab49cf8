import { monthOf } from '../../model/diary/calendar.js';
import { PREPARE_WORD_INDEX } from '../find/wordIndex.js';
import { insightsQuery } from '../insights/insights.js';
import { journalQuery } from '../journal/journal.js';
import { ACTIVITY, MOOD, REGULARS, SLEEP, STEPS, WATER, lastMinutesQuery } from '../loggers/loggers.js';
import { monthQuery } from '../month/month.js';
import { PREPARE_YEARS } from '../month/year.js';
import { pastMealsQuery } from '../recipes/pastMeals.js';
import { openingQuery } from '../loggers/useOpenedEntry.js';
import { useReadAhead } from '../common/useStored.js';

/** Reads what the screens that are one tap from Home open with, the cheapest first. */
export const useReadAheadFromHome = (date, today) =>
  useReadAhead([
    ...[WATER, ACTIVITY, SLEEP, MOOD, STEPS].map((logger) => openingQuery(logger, { date })),
    REGULARS,
    ...[ACTIVITY, SLEEP].map(lastMinutesQuery),
    insightsQuery('day', today),
    pastMealsQuery(),
    journalQuery(),
    monthQuery(monthOf(date)),
    PREPARE_WORD_INDEX,
    PREPARE_YEARS,
  ]);
