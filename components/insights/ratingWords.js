import { UNKNOWN, countOf, details, formatDate } from '../../model/basics/format.js';
import { PARTS_OF_DAY } from '../../model/basics/vocabulary.js';

export const meanText = (ratings) => ratings?.mean.toFixed(1) ?? UNKNOWN;

/** "range 2 to 4 · 2 entries" */
export const spreadText = (ratings) =>
  ratings &&
  details(
    ratings.min < ratings.max && `range ${ratings.min} to ${ratings.max}`,
    countOf(ratings.count, 'entry', 'entries'),
  );

const pointText = ({ ratings, entries }) =>
  spreadText(ratings) ?? (entries.length > 0 && countOf(entries.length, 'note'));

// A chart's point also has a `key`, a `short` label for its column, a full `name`, and a `detail`.

export const dayPoints = ({ byDay }) =>
  byDay.map((point) => ({
    ...point,
    key: point.date,
    short: formatDate(point.date, 'EEE'),
    name: formatDate(point.date, 'EEEE d MMMM'),
    detail: pointText(point),
  }));

/** The four parts always, and unassigned entries beside them when there are any. */
export const partPoints = ({ byPart, byDay }) =>
  byPart
    .filter(({ part, entries }) => part != null || entries.length > 0)
    .map((point) => ({
      ...point,
      key: point.part ?? 'unassigned',
      short: PARTS_OF_DAY[point.part] ?? 'Not set',
      name: PARTS_OF_DAY[point.part] ?? 'No part of day',
      detail: details(
        pointText(point),
        byDay.length > 1 && point.ratings && countOf(point.ratings.recordedDays, 'day'),
      ),
    }));
