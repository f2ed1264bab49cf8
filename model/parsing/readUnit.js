import { UNITS } from '../foods/units.js';
import { phrasesAt } from './phrasebook.js';
import { tokenize } from './tokens.js';

const rolesIn = (text) => {
  const tokens = tokenize(text);
  return tokens.flatMap((_, index) => Object.values(phrasesAt(tokens, index)[0]?.roles ?? {}));
};

/**
 * Our unit for one as a person or a language model writes it ("Tablespoons", "fl. oz", "large slice"), or null.
 * Units that are a multiple of ours, such as mg or the Dutch ons, give null: the quantity would be wrong with them.
 */
export const readUnit = (text) => {
  if (typeof text !== 'string') return null;
  if (UNITS.includes(text)) return text;
  const roles = rolesIn(text);
  const unit = roles.find((role) => role.unit)?.unit;
  if (unit) return unit.factor === 1 ? unit.unit : null;
  const size = roles.find((role) => role.size)?.size;
  if (size) return size === 'medium' ? 'piece' : size;
  return roles.some((role) => role.whole) ? 'whole' : null;
};
