import { monthOf, monthsOfYear, yearOf } from '../../model/diary/calendar.js';
import { lensFigure, soFar } from '../../model/diary/month/lensFigures.js';
import { loadMonthFigures, prepareMonthFigures } from '../../model/storage/month.js';
import { readDiary } from '../common/diary.js';
import { useFormat } from '../common/format.js';
import { diaryQuery } from '../common/queries.js';
import { useToday } from '../common/today.js';
import { useReadAhead, useStored } from '../common/useStored.js';

export const figuresQuery = (months) =>
  diaryQuery(['monthFigures', months], (session) => loadMonthFigures(session, months), { savedOnly: true });

export const yearQuery = (year) => figuresQuery(monthsOfYear(year));

/** Read ahead, so that each year of a restored or upgraded diary is worked out before it is opened. */
export const PREPARE_YEARS = {
  queryKey: ['yearsPrepared'],
  queryFn: () => prepareMonthFigures(readDiary),
  meta: { savedOnly: true },
};

/**
 * `{ year, isRead, months }`, each month with its days' `figures` so far and its own `figure` in the lens.
 * The year before stays, whole, until the `wanted` one is read.
 */
export const useYearView = (wanted, lens) => {
  const today = useToday();
  const format = useFormat();
  const stored = useStored(yearQuery(wanted));
  useReadAhead([wanted - 1, wanted + 1].map(yearQuery));
  const months = (stored ?? monthsOfYear(wanted).map((month) => ({ month, figures: [] }))).map(({ month, figures }) => {
    const past = soFar(figures, today);
    return { month, toCome: month > monthOf(today), figures: past, figure: lensFigure(lens, past, format) };
  });
  return { year: yearOf(months[0].month), isRead: stored != null, months };
};
