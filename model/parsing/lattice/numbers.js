// Reads a number from the pieces of an amount, in digits or words. Each reader gives {value, end} or null.

const listedAt = (pieces, index, kind) => pieces[index]?.is[kind];

/** Whether `value` can be added to what was said so far: "thirty" + "three", "soixante" + "treize". */
const fitsAfter = (total, value) =>
  total === 0 ||
  (total % 100 === 0 && value < 100) ||
  (total % 100 >= 20 && value < (total % 20 ? 10 : 20) && total % 10 === 0);

const spokenValue = (piece) =>
  piece && !piece.isDigits ? (piece.is.number ?? (piece.is.one ? 1 : undefined)) : undefined;

/** The next part of a spoken number, which may follow "and": "treinta y uno", "a hundred and fifty". */
const nextPart = (pieces, index, total) => {
  const joined = listedAt(pieces, index, 'and') && total >= 20;
  const at = joined ? index + 1 : index;
  const value =
    joined && pieces[at]?.is.number < 10 && !pieces[at].isFraction ? pieces[at].is.number : spokenValue(pieces[at]);
  // An article can end a large number, as in "vingt et un", but not in "twenty and a half".
  if (value === undefined || (pieces[at].is.one && (total < 20 || listedAt(pieces, at + 1, 'fraction')))) return null;
  return fitsAfter(total, value) ? { value, end: at + 1 } : null;
};

const readCardinal = (pieces, start) => {
  const first = pieces[start];
  let value = first?.is.number ?? first?.is.multiplier;
  if (value === undefined) return null;
  let end = start + 1;
  let isSpoken = !first.isDigits;
  let scale = first.is.multiplier ?? 1;
  for (;;) {
    const multiplier = listedAt(pieces, end, 'multiplier');
    const part = isSpoken && nextPart(pieces, end, value);
    if (multiplier && multiplier !== scale && value < 1000) {
      value *= multiplier;
      scale = multiplier;
      isSpoken = true;
      end += 1;
    } else if (part) {
      value += part.value;
      end = part.end;
    } else {
      return { value, end };
    }
  }
};

/** "and a half", "y medio", "et demi" or "and 1/2". */
export const readAddedFraction = (pieces, start) => {
  if (!listedAt(pieces, start, 'and')) return null;
  const at = listedAt(pieces, start + 1, 'one') ? start + 2 : start + 1;
  if (pieces[at]?.isFraction) return { value: pieces[at].is.number, end: at + 1 };
  const parts = listedAt(pieces, at, 'fraction');
  return parts ? { value: 1 / parts, end: at + 1 } : null;
};

/** "Point five", "coma cinco". */
const readDecimals = (pieces, start) => {
  const digits = listedAt(pieces, start, 'point') ? readCardinal(pieces, start + 1) : null;
  return digits && { value: digits.value / 10 ** String(digits.value).length, end: digits.end };
};

const withFraction = (pieces, { value, end }) => {
  const at = listedAt(pieces, end, 'dash') ? end + 1 : end;
  if (pieces[at]?.isFraction && Number.isInteger(value)) return { value: value + pieces[at].is.number, end: at + 1 };
  const parts = listedAt(pieces, end, 'fraction');
  if (parts) return { value: value / parts, end: end + 1 };
  const added = readDecimals(pieces, end) ?? readAddedFraction(pieces, end);
  return added ? { value: value + added.value, end: added.end } : { value, end };
};

const readSingle = (pieces, start) => {
  const parts = listedAt(pieces, start, 'fraction');
  if (parts) return { value: 1 / parts, end: start + 1 };
  if (listedAt(pieces, start, 'one')) {
    const added = readDecimals(pieces, start + 1) ?? readAddedFraction(pieces, start + 1);
    if (added) return { value: 1 + added.value, end: added.end };
    return readCardinal(pieces, start + 1) || listedAt(pieces, start + 1, 'fraction')
      ? readSingle(pieces, start + 1)
      : { value: 1, end: start + 1, isArticle: true };
  }
  const cardinal = readCardinal(pieces, start);
  return cardinal ? withFraction(pieces, cardinal) : readDecimals(pieces, start);
};

/** A number, or the middle of a range such as "2-3". `isArticle` marks a bare "a". */
export const readNumber = (pieces, start) => {
  const low = readSingle(pieces, start);
  if (!low) return null;
  const high =
    (listedAt(pieces, low.end, 'dash') || listedAt(pieces, low.end, 'range')) && readSingle(pieces, low.end + 1);
  const isRange = high && !high.isArticle && high.value > low.value && high.value <= low.value * 4;
  return isRange ? { value: (low.value + high.value) / 2, end: high.end } : low;
};
