import { useCallback, useMemo } from 'react';
import { blankMonthDays, hasRecords } from '../model/diary/monthDays.js';
import { rhythmOf } from '../model/diary/rhythm.js';
import { loadMonth } from '../model/storage/month.js';
import { onDiaryChange } from './diary.js';
import { saveSettings, useSettings, useWeekStart } from './settings.js';
import { useToday } from './today.js';
import { useStored } from './useStored.js';

// Remembering a lens is a write. Keeping the last month spares that a second read and a second drawing.
let lastLoaded = null;

onDiaryChange((tables) => {
  if ([...tables].some((table) => table !== 'Settings')) lastLoaded = null;
});

const loadUnlessKept = async (session, month) => {
  if (lastLoaded?.month !== month) lastLoaded = await loadMonth(session, month);
  return lastLoaded;
};

/** `{ month, days, rhythm, empty }`. The month before stays, whole, until the `wanted` one is read. */
export const useMonthView = (wanted) => {
  const today = useToday();
  const weekStart = useWeekStart();
  const stored = useStored(useCallback((session) => loadUnlessKept(session, wanted), [wanted]));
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

/** Shows the lens at once, and then remembers it. */
export const chooseLens = (monthLens) => {
  useSettings.setState({ monthLens });
  saveSettings({ monthLens });
};
