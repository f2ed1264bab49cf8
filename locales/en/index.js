import { enUS } from 'date-fns/locale/en-US';

const MONTH_FIRST = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS'];

const monthFirst = (pattern) =>
  pattern
    .replace(/d (M+)/, '$1 d')
    .replace('E M', 'E, M')
    .replace('d y', 'd, y');

export default {
  messages: {},
  dateWords: enUS,
  datePattern: (pattern, region) => (MONTH_FIRST.includes(region) ? monthFirst(pattern) : pattern),
};
