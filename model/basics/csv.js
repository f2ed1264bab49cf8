import Papa from 'papaparse';

/** Without it Excel reads accents in the computer's own code page. */
export const BYTE_ORDER_MARK = Papa.BYTE_ORDER_MARK;

const NEWLINE = '\r\n';
// Papa Parse's own pattern misses text of several lines, a sign after a space, and the full-width signs.
const STARTS_LIKE_FORMULA = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;
// LibreOffice may split at all three at once.
const ANY_SEPARATOR = /[,;\t]/;
// Also in French, where a phone writes a decimal comma.
const SWISS = { separator: ';', decimalMark: '.' };
const REGION_MARKS = { CH: SWISS, LI: SWISS };

/** Excel splits at the region's list separator, and does not look at the file. */
const marksIn = ({ decimalMark, region }) =>
  REGION_MARKS[region] ?? { separator: decimalMark === ',' ? ';' : ',', decimalMark };

/** A spreadsheet would make a date of the note "7/10". */
const keptAsText = (text) => (/\d/.test(text) && !/\p{L}/u.test(text) ? `'${text}` : text);

const cellText = (value, { decimals, typed, convert = Number }, decimalMark) => {
  if (value == null) return null;
  if (typeof value === 'number') return String(Number(convert(value).toFixed(decimals))).replace('.', decimalMark);
  return typed ? keptAsText(value) : value;
};

/**
 * Whole lines for these rows. A column has the `key` of its cell in a row. One of figures may have `decimals`, and
 * `convert` for another unit than the stored one. One that holds the person's own words is `typed`.
 */
export const csvLines = (columns, rows, notation) => {
  const { separator, decimalMark } = marksIn(notation);
  const cells = rows.map((row) => columns.map((column) => cellText(row[column.key], column, decimalMark)));
  const quotes = (text) => ANY_SEPARATOR.test(text);
  return (
    Papa.unparse(cells, { delimiter: separator, newline: NEWLINE, escapeFormulae: STARTS_LIKE_FORMULA, quotes }) +
    NEWLINE
  );
};
