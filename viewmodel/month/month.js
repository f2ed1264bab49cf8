import { useMemo } from 'react';
import { shiftMonth } from '../../model/diary/calendar.js';
import { blankMonthDays, hasRecords } from '../../model/diary/monthDays.js';
import { rhythmOf } from '../../model/diary/rhythm.js';
import { loadMonth } from '../../model/storage/month.js';
import { diaryQuery } from '../common/queries.js';
import { showAndSaveSettings, useSettings, useWeekStart } from '../settings/settings.js';
import { useToday } from '../common/today.js';
import { useReadAhead, useStored } from '../common/useStored.js';

export const monthQuery = (month) =>
  diaryQuery(['month', month], (session) => loadMonth(session, month), { savedOnly: true });

/** `{ month, days, rhythm, empty }`. The month before stays, whole, until the `wanted` one is read. */
export const useMonthView = (wanted) => {
  const today = useToday();
  const weekStart = useWeekStart();
  const stored = useStored(monthQuery(wanted));
  useReadAhead([-1, 1].map((months) => monthQuery(shiftMonth(wanted, months))));
  const month = stored?.month ?? wanted;
  return useMemo(() => {
    const days = stored?.days ?? blankMonthDays(month);
    const recorded = days.some(hasRecords);
    const begun = days[0].date <= today;
    return {
      month,
      days,
      rhythm: recorded && begun ? rhythmOf(days, today, weekStart) : null,
      empty: stored != null && !recorded,
    };
  }, [stored, month, today, weekStart]);
};

export const useMonthLens = () => useSettings((settings) => settings.monthLens);

export const chooseLens = (monthLens) => showAndSaveSettings({ monthLens });
