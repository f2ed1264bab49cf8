const NUMBER = /(?:\d+[ -])?\d+[/⁄]\d+|(?:\d+ ?)?[¼½¾⅓⅔⅛⅜⅝⅞]|\d+(?:[.,]\d+)?/g;
const NO_AMOUNT_AFTER = /^[ -]?(?:%|°|["”]|cm\b|mm\b|inch)/;
const NO_AMOUNT_BEFORE = /[€$£a-z]$/i;
const METRIC_AFTER = /^ ?(?:k?g\b|gr\b|gram|[mcd]?l\b)/i;
const IN_THOUSANDS = /^[1-9]\d?[.,]\d00$/;
const RANGE_BETWEEN = /^ ?(?:[-–]|[a-zà]{1,3}) ?$/;
const FRACTIONS = {
  '⅛': 1 / 8,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '⅝': 5 / 8,
  '¾': 3 / 4,
  '⅞': 7 / 8,
};
const FEWEST_WITHOUT_DECIMALS = 20;

/** At most two decimals, since "1.125 g" might be read as over a thousand. */
export const writeNumber = (value, lang) => String(Number(value.toFixed(2))).replace('.', lang === 'en' ? '.' : ',');

const valueOf = (typed) => {
  const spaced = typed.replace(/[¼-¾⅓-⅞]/, (sign) => ` ${sign.normalize('NFKD')}`);
  if (!/[/⁄]/.test(spaced)) return Number(typed.replace(/[.,]/, IN_THOUSANDS.test(typed) ? '' : '.'));
  const [bottom, top, whole = 0] = spaced.match(/\d+/g).map(Number).reverse();
  return whole + top / bottom;
};

const cooksNumber = (value, isMetric, lang) => {
  if (value >= FEWEST_WITHOUT_DECIMALS) return String(Math.round(value));
  const whole = Math.floor(value);
  const sign = !isMetric && Object.keys(FRACTIONS).find((one) => Math.abs(value - whole - FRACTIONS[one]) < 0.005);
  return sign ? `${whole || ''}${sign}` : writeNumber(Number(value.toPrecision(isMetric ? 3 : 2)), lang);
};

/**
 * The ways in which a line might ask for `factor` times as much: with all its numbers scaled, as "1 cup (120 g)"
 * needs; with the first alone, as "2 (14 oz) cans" does; or with a count in front, for "pinch of salt".
 */
export const scaledLines = (line, factor, lang) => {
  if (factor === 1) return [line];
  const scaled = (isFirstOnly) => {
    let lastEnd = null;
    return line.replace(NUMBER, (typed, start) => {
      const after = line.slice(start + typed.length);
      const isLater =
        lastEnd !== null && !(RANGE_BETWEEN.test(line.slice(lastEnd, start)) && !/x/.test(line.slice(lastEnd, start)));
      if (NO_AMOUNT_AFTER.test(after) || NO_AMOUNT_BEFORE.test(line.slice(0, start)) || (isFirstOnly && isLater))
        return typed;
      lastEnd = start + typed.length;
      return cooksNumber(valueOf(typed) * factor, METRIC_AFTER.test(after), lang);
    });
  };
  return [...new Set([scaled(false), scaled(true), `${cooksNumber(factor, false, lang)} × ${line}`])];
};
