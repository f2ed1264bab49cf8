/** The published titles of the food tables, by a food's `source.table`. They are the same in every language. */
export const TABLE_TITLES = {
  fndds: 'USDA FNDDS 2021-2023',
  ciqual: 'Anses Ciqual 2025',
  cofid: 'McCance and Widdowson’s CoFID 2021',
  sr28: 'USDA Standard Reference 28',
  swiss: 'Swiss Food Composition Database',
};
