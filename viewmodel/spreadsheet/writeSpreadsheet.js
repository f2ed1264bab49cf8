import { BYTE_ORDER_MARK, csvLines } from '../../model/basics/csv.js';
import { pageThroughDays } from '../../model/storage/periods.js';
import { loadTags } from '../../model/storage/tags.js';
import { withTagNames } from '../find/tagWords.js';
import { columnTitle } from './columns.js';
import { dayLayout } from './dayLayout.js';
import { entryLayout } from './entryLayout.js';

const LAYOUTS = { days: dayLayout, entries: entryLayout };

/**
 * Hands the CSV of `loadLoggedDates`'s dates to `write`, in pieces. `units` are the person's settings, and `notation`
 * is the phone's `{ decimalMark, region }`.
 */
export const writeSpreadsheet = async (session, { dates, layout, units, notation }, write, onProgress = () => {}) => {
  const { columns, rowsOf } = LAYOUTS[layout](units, withTagNames(await loadTags(session)));
  const titles = Object.fromEntries(columns.map((column) => [column.key, columnTitle(column)]));
  await write(BYTE_ORDER_MARK + csvLines(columns, [titles], notation));
  await pageThroughDays(session, dates, async (days, shareDone) => {
    await write(csvLines(columns, days.flatMap(rowsOf), notation));
    onProgress(shareDone);
  });
};
