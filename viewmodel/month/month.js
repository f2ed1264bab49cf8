import { useMemo } from 'react';
import { shiftMonth, yearOf } from '../../model/diary/calendar.js';
import { soFar } from '../../model/diary/month/lensFigures.js';
import { blankMonthDays, hasRecords } from '../../model/diary/month/monthDays.js';
import { loadMonth } from '../../model/storage/month.js';
import { diaryQuery } from '../common/queries.js';
import { useToday } from '../common/today.js';
import { useReadAhead, useStored } from '../common/useStored.js';
import { WORD_INDEX } from '../find/wordIndex.js';
import { figuresQuery, yearQuery } from './year.js';

export const monthQuery = (month) =>
  diaryQuery(['month', month], (session) => loadMonth(session, month), { savedOnly: true });

/** `{ month, days, daysSoFar, isRead, empty }`. The month before stays, whole, until the `wanted` one is read. */
export const useMonthView = (wanted) => {
  const today = useToday();
  const stored = useStored(monthQuery(wanted));
  useReadAhead([
    ...[-1, 1].map((months) => monthQuery(shiftMonth(wanted, months))),
    yearQuery(yearOf(wanted)),
    WORD_INDEX,
  ]);
  const month = stored?.month ?? wanted;
  return useMemo(() => {
    const days = stored?.days ?? blankMonthDays(month);
    const isRead = stored != null;
    return { month, days, daysSoFar: soFar(days, today), isRead, empty: isRead && !days.some(hasRecords) };
  }, [stored, month, today]);
};

/** `{ month, figures }` of the month before this one, or null until it is read. */
export const useMonthBefore = (month) => {
  const before = shiftMonth(month, -1);
  const stored = useStored(figuresQuery([before]))?.[0];
  return before !== month && stored?.month === before ? stored : null;
};
