import { useState } from 'react';
import { datesFrom, firstOfWeek, shiftDate } from '../../model/basics/dates.js';
import { dayInsights, weekInsights } from '../../model/diary/insights.js';
import { loadDay, loadDays } from '../../model/storage/days.js';
import { diaryQuery } from '../common/queries.js';
import { useWeekStart } from '../settings/settings.js';
import { useToday } from '../common/today.js';
import { useReadAhead, useStored } from '../common/useStored.js';

const DAYS_IN = { day: 1, week: 7 };

const LOADERS = {
  day: async (session, date) => dayInsights(await loadDay(session, date)),
  week: async (session, first) => weekInsights(await loadDays(session, datesFrom(first, DAYS_IN.week))),
};

export const insightsQuery = (span, first) =>
  diaryQuery(
    ['insights', span, first],
    async (session) => ({ span, first, insights: await LOADERS[span](session, first) }),
    { savedOnly: true },
  );

/** The day or week (`span`) around a date. `shown` is `{ span, first, insights }`, and lags until the new one is read. */
export const useInsights = () => {
  const today = useToday();
  const weekStart = useWeekStart();
  const [span, setSpan] = useState('day');
  // Null follows today, also across midnight.
  const [picked, setPicked] = useState(null);
  const date = picked != null && picked < today ? picked : today;
  const first = span === 'week' ? firstOfWeek(date, weekStart) : date;
  const shown = useStored(insightsQuery(span, first));
  useReadAhead([
    insightsQuery(span, shiftDate(first, -DAYS_IN[span])),
    span === 'day' ? insightsQuery('week', firstOfWeek(date, weekStart)) : insightsQuery('day', date),
    insightsQuery(span, shiftDate(first, DAYS_IN[span])),
  ]);
  const step = (direction) => {
    const next = shiftDate(date, direction * DAYS_IN[span]);
    setPicked(next < today ? next : null);
  };
  // The heading stays with the figures under it.
  const period = shown ?? { span, first };
  const last = shiftDate(period.first, DAYS_IN[period.span] - 1);
  const heading = { span: period.span, first: period.first, last, isCurrent: last >= today };
  return { span, setSpan, date, heading, shown, step, showToday: () => setPicked(null) };
};
