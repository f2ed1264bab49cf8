/** Between them, these use every part of the parser, in each language. */
export const WARM_UP_TEXTS = [
  '',
  'tea',
  '2 slices of bread with ham',
  'boterham met kaas',
  'pan con tomate',
  'un café au laitt',
];
