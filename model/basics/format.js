import { format } from 'date-fns/format';
import { noonOf } from './dates.js';
import { remembering } from './memo.js';

export const UNKNOWN = '—';

export const ML_PER_FL_OZ = 29.5735295625;

const BRITISH = { decimalMark: '.', groupMark: ',', twelveHours: false, datePattern: (pattern) => pattern };

// A calendar writes the same dates again at each change of lens.
const dateWriters = ({ datePattern, dateWords }) =>
  remembering((pattern) => remembering((date) => format(noonOf(date), datePattern(pattern), { locale: dateWords })));

let notation = BRITISH;
let writerOf = dateWriters(notation);

/** How numbers, dates and times are written from now on. `dateWords` is a date-fns locale. */
export const setNotation = (own) => {
  notation = { ...BRITISH, ...own };
  writerOf = dateWriters(notation);
};

export const decimalMark = () => notation.decimalMark;

export const formatNumber = (value, decimals = 0) => {
  if (value == null) return UNKNOWN;
  const [whole, fraction] = String(Number(value.toFixed(decimals))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, notation.groupMark);
  return fraction ? `${grouped}${notation.decimalMark}${fraction}` : grouped;
};

/** Always with its decimal, so that an average does not read as a rating. */
export const formatMean = (mean) => mean?.toFixed(1).replace('.', notation.decimalMark) ?? UNKNOWN;

export const capitalise = (text) => text.replace(/^./u, (first) => first.toUpperCase());

/** Joins the details that are known. */
export const details = (...parts) => parts.filter(Boolean).join(' · ');

export const formatGrams = (grams) => `${formatNumber(grams, grams < 10 ? 1 : 0)} g`;

export const waterParts = (ml, waterUnit) =>
  waterUnit === 'oz' ? [formatNumber(ml == null ? null : ml / ML_PER_FL_OZ, 1), 'fl oz'] : [formatNumber(ml), 'ml'];

export const formatWater = (ml, waterUnit) => waterParts(ml, waterUnit).join(' ');

/** `pattern` is date-fns's, in the order weekday, day, month, year. The language and region rearrange it. */
export const formatDate = (date, pattern) => writerOf(pattern)(date);

/** 'HH:mm' as the phone's own clock shows it. */
export const formatClock = (clock) => {
  if (clock == null || !notation.twelveHours) return clock;
  const [hour, minute] = clock.split(':').map(Number);
  return format(new Date(2001, 0, 15, hour, minute), 'h:mm\u00a0a', { locale: notation.dateWords });
};

/** "Wed 6 January", with the year unless it is this one. */
export const formatDay = (date, today) =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMMM' : 'EEE d MMMM yyyy');
