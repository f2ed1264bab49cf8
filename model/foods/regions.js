/** The countries whose own words and portions the catalogue knows. */
export const REGIONS = ['GB', 'IE', 'US', 'NL', 'BE', 'ES', 'MX', 'FR'];

/** Some regions as one number. Any other country has no bit, and so gets what holds everywhere. */
export const regionBits = (regions) =>
  REGIONS.reduce((bits, region, place) => (regions.includes(region) ? bits | (1 << place) : bits), 0);
