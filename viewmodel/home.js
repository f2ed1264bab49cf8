import { monthOf } from '../model/diary/calendar.js';
import { insightsQuery } from './insights.js';
import { journalQuery } from './journal.js';
import { ACTIVITY, MOOD, REGULARS, SLEEP, STEPS, WATER } from './loggers.js';
import { monthQuery } from './month.js';
import { pastMealsQuery } from './pastMeals.js';
import { openingQuery } from './useOpenedEntry.js';
import { useReadAhead } from './useStored.js';

/** Reads what the screens that are one tap from Home open with, the cheapest first. */
export const useReadAheadFromHome = (date, today) =>
  useReadAhead([
    ...[WATER, ACTIVITY, SLEEP, MOOD, STEPS].map((logger) => openingQuery(logger, { date })),
    REGULARS,
    insightsQuery('day', today),
    pastMealsQuery(),
    journalQuery(),
    monthQuery(monthOf(date)),
  ]);
