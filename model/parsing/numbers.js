// Reads a number from terms, in digits or words. Each reader gives {value, end} or null.

const roleAt = (terms, index, role) => terms[index]?.is[role];

/** Whether `value` can be added to what was said so far: "thirty" + "three", "soixante" + "treize". */
const fitsAfter = (total, value) =>
  total === 0 ||
  (total % 100 === 0 && value < 100) ||
  (total % 100 >= 20 && value < (total % 20 ? 10 : 20) && total % 10 === 0);

const spokenValue = (term) => (term && !term.isDigits ? (term.is.number ?? (term.is.one ? 1 : undefined)) : undefined);

/** The next part of a spoken number, which may follow "and": "treinta y uno", "a hundred and fifty". */
const nextPart = (terms, index, total) => {
  const joined = roleAt(terms, index, 'and') && total >= 20;
  const at = joined ? index + 1 : index;
  const value =
    joined && terms[at]?.is.number < 10 && !terms[at].isFraction ? terms[at].is.number : spokenValue(terms[at]);
  // An article can end a large number, as in "vingt et un", but not in "twenty and a half".
  if (value === undefined || (terms[at].is.one && (total < 20 || roleAt(terms, at + 1, 'fraction')))) return null;
  return fitsAfter(total, value) ? { value, end: at + 1 } : null;
};

const readCardinal = (terms, start) => {
  const first = terms[start];
  let value = first?.is.number ?? first?.is.multiplier;
  if (value === undefined) return null;
  let end = start + 1;
  let isSpoken = !first.isDigits;
  let scale = first.is.multiplier ?? 1;
  for (;;) {
    const multiplier = roleAt(terms, end, 'multiplier');
    const part = isSpoken && nextPart(terms, end, value);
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
export const readAddedFraction = (terms, start) => {
  if (!roleAt(terms, start, 'and')) return null;
  const at = roleAt(terms, start + 1, 'one') ? start + 2 : start + 1;
  if (terms[at]?.isFraction) return { value: terms[at].is.number, end: at + 1 };
  const parts = roleAt(terms, at, 'fraction');
  return parts ? { value: 1 / parts, end: at + 1 } : null;
};

/** "Point five", "coma cinco". */
export const readDecimals = (terms, start) => {
  const digits = roleAt(terms, start, 'point') ? readCardinal(terms, start + 1) : null;
  return digits && { value: digits.value / 10 ** String(digits.value).length, end: digits.end };
};

const withFraction = (terms, { value, end }) => {
  const at = terms[end]?.text === '-' ? end + 1 : end;
  if (terms[at]?.isFraction && Number.isInteger(value)) return { value: value + terms[at].is.number, end: at + 1 };
  const parts = roleAt(terms, end, 'fraction');
  if (parts) return { value: value / parts, end: end + 1 };
  const added = readDecimals(terms, end) ?? readAddedFraction(terms, end);
  return added ? { value: value + added.value, end: added.end } : { value, end };
};

const readSingle = (terms, start) => {
  const parts = roleAt(terms, start, 'fraction');
  if (parts) return { value: 1 / parts, end: start + 1 };
  if (roleAt(terms, start, 'one')) {
    const added = readDecimals(terms, start + 1) ?? readAddedFraction(terms, start + 1);
    if (added) return { value: 1 + added.value, end: added.end };
    return readCardinal(terms, start + 1) || roleAt(terms, start + 1, 'fraction')
      ? readSingle(terms, start + 1)
      : { value: 1, end: start + 1, isArticle: true };
  }
  const cardinal = readCardinal(terms, start);
  return cardinal ? withFraction(terms, cardinal) : readDecimals(terms, start);
};

/** A number, or the middle of a range such as "2-3". `isArticle` marks a bare "a". */
export const readNumber = (terms, start) => {
  const low = readSingle(terms, start);
  if (!low) return null;
  const high = (terms[low.end]?.text === '-' || roleAt(terms, low.end, 'range')) && readSingle(terms, low.end + 1);
  const isRange = high && !high.isArticle && high.value > low.value && high.value <= low.value * 4;
  return isRange ? { value: (low.value + high.value) / 2, end: high.end } : low;
};
