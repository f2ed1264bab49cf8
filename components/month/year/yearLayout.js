// A column is a month: its initial in the `HEAD`, a `ROW` for each date, and its figure in the `FOOT`.

export const HEAD = 20;
export const ROW = 14;
export const FOOT = 22;

export const DAYS_HEIGHT = 31 * ROW;
export const YEAR_HEIGHT = HEAD + DAYS_HEIGHT + FOOT;

/** The dates' numbers stand before the columns. */
export const MARGIN = { left: 20, right: 4 };
