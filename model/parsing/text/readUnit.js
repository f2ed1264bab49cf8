import { UNITS } from '../../foods/units.js';
import { listingsAt } from './phrasebook.js';
import { tokenize } from './tokens.js';

const listedIn = (text) => {
  const tokens = tokenize(text);
  return tokens.flatMap((_, index) => Object.values(listingsAt(tokens, index)[0]?.byLanguage ?? {}));
};

/**
 * Our unit for one as a person or a language model writes it ("Tablespoons", "fl. oz", "large slice"), or null.
 * Units that are a multiple of ours, such as mg or the Dutch ons, give null: the quantity would be wrong with them.
 */
export const readUnit = (text) => {
  if (typeof text !== 'string') return null;
  if (UNITS.includes(text) && text !== 'medium') return text;
  const listed = listedIn(text);
  const unit = listed.find((is) => is.unit)?.unit;
  if (unit) return unit.factor === 1 ? unit.unit : null;
  const size = listed.find((is) => is.size)?.size;
  if (size) return size === 'medium' ? 'piece' : size;
  return listed.some((is) => is.whole) ? 'whole' : null;
};
