import { plural, t } from '@lingui/core/macro';
import { shiftDate } from '../../model/basics/dates.js';
import { capitalise, formatDate } from '../../model/basics/format.js';

const A_SUNDAY = '2023-01-01';

/** As it stands within a sentence. */
export const monthName = (month, pattern = 'MMMM yyyy') => formatDate(`${month}-01`, pattern);

export const monthTitle = (month, pattern) => capitalise(monthName(month, pattern));

export const weekdayName = (weekday, pattern = 'EEEE') => capitalise(formatDate(shiftDate(A_SUNDAY, weekday), pattern));

/** "Tuesday 6 April" */
export const dateTitle = (date) => capitalise(formatDate(date, 'EEEE d MMMM'));

export const countDays = (count) => plural(count, { one: '# day', other: '# days' });

/** Of a month or a year. */
export const stillToCome = (period) => t`${period} is still to come.`;
